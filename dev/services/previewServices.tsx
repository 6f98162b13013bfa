import type { DatePickerProps, DeviceServices, LocationPermission } from '@/core/device/services';
import { getDocumentAsync } from 'expo-document-picker';

import { readSwitch, writeSwitch } from './switches';

function downloadFile(name: string, content: string | Uint8Array, mimeType: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
}

function readLocationPermission() {
  const setting = readSwitch('location') ?? 'granted';
  return (setting === 'slow' ? 'granted' : setting) as LocationPermission;
}

function BrowserDatePicker({ mode, value, minimum, maximum, onChange }: DatePickerProps) {
  return (
    <input
      aria-label={`Pick a ${mode}`}
      type={mode}
      defaultValue={value}
      min={minimum}
      max={maximum}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ font: '18px sans-serif', padding: 16, borderRadius: 14, border: '1px solid gray' }}
    />
  );
}

/** Stand-ins for the phone's services in the browser preview. */
export const previewServices: Omit<DeviceServices, 'push'> = {
  deviceName: 'Browser preview',
  credentialStorage: {
    read: async () => JSON.parse(readSwitch('credentials') ?? 'null'),
    write: async (credentials) => writeSwitch('credentials', JSON.stringify(credentials)),
    clear: async () => writeSwitch('credentials', null),
  },
  biometrics: {
    isAvailable: async () => readSwitch('biometrics') !== 'unavailable',
    authenticate: async () => (readSwitch('biometrics') ?? 'succeed') === 'succeed',
  },
  appSwitcher: { hideContent: async () => undefined, showContent: async () => undefined },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  location: {
    getPermission: async () => readLocationPermission(),
    async requestPermission() {
      if (readLocationPermission() === 'undetermined') writeSwitch('location', 'granted');
      return readLocationPermission();
    },
    getPosition: () =>
      new Promise((resolve) => {
        if (readSwitch('location') !== 'slow') resolve({ lat: 18.5204, lng: 73.8567, accuracyMetres: 12 });
      }),
  },
  connectivity: {
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  haptics: { playTick: () => undefined },
  documents: {
    shareFile: async ({ name, content, mimeType }) => downloadFile(name, content, mimeType),
    sharePdf: async (name, html) => downloadFile(`${name}.html`, html, 'text/html'),
    printHtml: async (html) => downloadFile('print.html', html, 'text/html'),
    deleteCopies: async () => undefined,
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { name: file.name, size: file.size, formPart: file } : null;
    },
  },
  links: {
    openUrl: async (url) => console.info('openUrl', url),
    openSettings: async () => console.info('openSettings'),
  },
  datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
  backgroundSync: { schedule: () => undefined },
  streamFetch: (url, options) => fetch(url, options),
};
