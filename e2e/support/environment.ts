import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

export const API_PORT = Number(process.env.E2E_BASE_PORT ?? 8190);
export const PREVIEW_PORT = API_PORT + 1;
export const TOOLS_PORT = API_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const TOOLS_URL = `http://127.0.0.1:${TOOLS_PORT}`;

export const TIME_ZONE = 'Asia/Kolkata';
/** The server's date in every run: a Thursday. */
export const TODAY = '2026-10-15';
/** The server's clock starts here and runs at normal speed. */
export const START_TIME = `${TODAY}T10:24:00+05:30`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
