import type { DeviceServices } from '@/core/device/services';

/** The extra argument of every thunk. */
export type StoreDependencies = { apiUrl: string; services: DeviceServices };
