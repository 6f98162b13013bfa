import type { ComponentType } from 'react';

export type Credentials = { token: string; accountId: string };

/** `blocked` means that only the system settings can grant the permission. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Position = { lat: number; lng: number; accuracyMetres: number | null };

type SharedFile = {
  name: string;
  content: string | Uint8Array;
  mimeType: 'text/csv' | 'text/plain' | 'application/zip';
};

/** `formPart` is what `FormData.append` takes to upload the file. */
export type PickedFile = { name: string; size: number | null; formPart: Blob };

export type DatePickerProps = {
  mode: 'date' | 'time';
  /** YYYY-MM-DD for a date and HH:mm for a time, as are `minimum` and `maximum`. */
  value: string;
  minimum?: string;
  maximum?: string;
  onChange: (value: string) => void;
  onCancel: () => void;
};

/** Either a stored notification to fetch, or a message that carries its own text. */
export type PushMessage = { notificationId: string } | { title: string; body: string; route?: string };

type Unsubscribe = () => void;

export interface PushService {
  /** Returns this installation's token for the server to store. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface DeviceServices {
  /** Names this phone in the account's list of signed-in devices. */
  deviceName: string | undefined;
  credentialStorage: {
    read(): Promise<Credentials | null>;
    write(credentials: Credentials): Promise<void>;
    clear(): Promise<void>;
  };
  biometrics: {
    isAvailable(): Promise<boolean>;
    authenticate(prompt: string): Promise<boolean>;
  };
  /** Controls whether the system's list of recent apps shows the last screen. */
  appSwitcher: {
    hideContent(): Promise<void>;
    showContent(): Promise<void>;
  };
  clipboard: { copyText(text: string): Promise<void> };
  location: {
    getPermission(): Promise<LocationPermission>;
    requestPermission(): Promise<LocationPermission>;
    /** Has no timeout of its own, and rejects when location services are off. */
    getPosition(): Promise<Position>;
  };
  connectivity: { onReconnect(listener: () => void): Unsubscribe };
  haptics: { playTick(): void };
  documents: {
    shareFile(file: SharedFile): Promise<void>;
    /** `name` has no extension. */
    sharePdf(name: string, html: string): Promise<void>;
    printHtml(html: string): Promise<void>;
    /** Resolves with null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Deletes the app's copies of shared and picked files, which hold personal data. */
    deleteCopies(): Promise<void>;
  };
  links: {
    openUrl(url: string): Promise<void>;
    openSettings(): Promise<void>;
  };
  /** A `dialog` picker shows its own window and reports one value; an `inline` one reports each change. */
  datePicker: { presentation: 'dialog' | 'inline'; Picker: ComponentType<DatePickerProps> };
  /** `schedule` must be called while the entry file loads, so the system can run `task` with no UI. */
  backgroundSync: { schedule(task: () => Promise<void>): void };
  push: PushService;
  /** A fetch whose response body is readable as it arrives. */
  streamFetch(
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<Pick<Response, 'status' | 'body'>>;
}
