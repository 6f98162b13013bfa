import { deviceServices } from '@/core/device/expo/deviceServices';
import { registerApp } from '@/domains/shell/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

registerApp({ apiUrl, services: deviceServices, routes: require.context('./app', true, /\.tsx$/) });
