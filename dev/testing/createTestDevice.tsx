import { Pressable, View } from 'react-native';

/** In-memory DeviceServices. Its functions are Jest mocks, and `setConnected` reports a change of connection. */
export function createTestDevice(overrides = {}) {
  const storedItems = new Map();
  const connectionListeners = new Set();
  let storedTokens = null;
  let isConnected = true;
  return {
    storage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
      removeItem: async (key) => storedItems.delete(key),
    },
    tokenStorage: {
      load: async () => storedTokens,
      save: async (tokens) => (storedTokens = tokens),
      clear: async () => (storedTokens = null),
    },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      display: jest.fn(async () => {}),
      replaceScheduled: jest.fn(async () => {}),
      subscribeToPress: jest.fn(() => () => {}),
    },
    direction: 'ltr',
    restartWithDirection: jest.fn(async () => {}),
    getLocale: () => ({ languageTags: ['en-IE'], regionCode: 'IE', firstWeekday: 1, uses24HourClock: true }),
    getDeviceDetails: () => ({ deviceName: 'Test phone', operatingSystem: 'Test OS 1', appVersion: '1.0.0' }),
    subscribeToConnection(listener) {
      connectionListeners.add(listener);
      listener(isConnected);
      return () => connectionListeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      connectionListeners.forEach((listener) => listener(value));
    },
    pickImage: jest.fn(async () => ({ status: 'picked', file: createPickedFile('photo.jpg') })),
    pickSpreadsheet: jest.fn(async () => ({ status: 'picked', file: createPickedFile('list.csv') })),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    WebPage: ({ url, title }) => <View accessible aria-label={title} accessibilityHint={url} />,
    SignaturePad: ({ onChange }) => (
      <Pressable
        role="button"
        aria-label="Draw a test signature"
        onPress={() => onChange('data:image/png;base64,AAAA')}
      />
    ),
    ...overrides,
  };
}

function createPickedFile(name) {
  return Object.assign(new Blob(['content']), { name, uri: `file:///${name}` });
}
