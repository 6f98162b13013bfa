import { TextInput } from 'react-native';

/** An event stream that a test writes to and closes. */
function createFakeStreams() {
  const connections = [];
  async function streamFetch(url, { signal }) {
    const chunks = [];
    let notifyReader = () => undefined;
    const pushChunk = (chunk) => {
      chunks.push(chunk);
      notifyReader();
    };
    const connection = {
      url,
      signal,
      send: (event) =>
        pushChunk({ done: false, value: new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`) }),
      close: () => pushChunk({ done: true }),
    };
    signal.addEventListener('abort', connection.close);
    connections.push(connection);
    async function read() {
      if (chunks.length === 0) await new Promise((resolve) => (notifyReader = resolve));
      return chunks.shift();
    }
    return { status: 200, body: { getReader: () => ({ read }) } };
  }
  return { connections, streamFetch: jest.fn(streamFetch) };
}

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Device services made of Jest mocks, with `streams`, `emitReconnect` and `emitPush` to drive them. */
export function createFakeServices(credentials = null) {
  const { connections, streamFetch } = createFakeStreams();
  const [reconnects, pushMessages] = [createEmitter(), createEmitter()];
  const createAsyncMock = (value) => jest.fn().mockResolvedValue(value);
  return {
    streams: connections,
    emitReconnect: reconnects.emit,
    emitPush: pushMessages.emit,
    deviceName: 'Test phone',
    credentialStorage: {
      read: jest.fn(async () => credentials),
      write: jest.fn(async (value) => void (credentials = value)),
      clear: jest.fn(async () => void (credentials = null)),
    },
    biometrics: { isAvailable: createAsyncMock(true), authenticate: createAsyncMock(true) },
    appSwitcher: { hideContent: createAsyncMock(), showContent: createAsyncMock() },
    clipboard: { copyText: createAsyncMock() },
    location: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      getPosition: createAsyncMock({ lat: 18.52, lng: 73.85, accuracyMetres: 12 }),
    },
    connectivity: { onReconnect: reconnects.subscribe },
    haptics: { playTick: jest.fn() },
    documents: {
      shareFile: createAsyncMock(),
      sharePdf: createAsyncMock(),
      printHtml: createAsyncMock(),
      pickFile: createAsyncMock(null),
      deleteCopies: createAsyncMock(),
    },
    links: { openUrl: createAsyncMock(), openSettings: createAsyncMock() },
    datePicker: {
      presentation: 'dialog',
      Picker: ({ mode, onChange }) => <TextInput aria-label={`Pick a ${mode}`} onChangeText={onChange} />,
    },
    backgroundSync: { schedule: jest.fn() },
    push: { register: createAsyncMock('push-token'), onMessage: pushMessages.subscribe },
    streamFetch,
  };
}
