import type { AttendanceSession } from '@/core/api/generated/endpoints';
import type { DeviceServices, Position } from '@/core/device/services';

export const POSITION_TIMEOUT_MS = 10_000;

/** Resolves with null when the position fails or takes longer than POSITION_TIMEOUT_MS. */
export function readPosition(location: DeviceServices['location']): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

const labelsByLocationStatus = {
  recorded: 'Location recorded',
  not_recorded: 'Location not recorded',
  erased: 'Location erased after 180 days',
  hidden: undefined,
};

export function describeLocation({ locationStatus }: AttendanceSession) {
  return labelsByLocationStatus[locationStatus];
}

export function formatCoordinates({ lat, lng, accuracyMetres }: AttendanceSession) {
  if (lat === null || lng === null) return undefined;
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracyMetres === null ? '' : ` ± ${Math.round(accuracyMetres)} m`}`;
}
