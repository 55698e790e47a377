import type { DeviceServices, NotificationPermission, PickResult } from '@/device/DeviceServices';

import { BrowserSignaturePad } from './BrowserSignaturePad';

function pickFile(accept: string): Promise<PickResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files![0]!;
      resolve({ status: 'picked', file: Object.assign(file, { uri: URL.createObjectURL(file) }) });
    };
    input.click();
  });
}

async function getPermission(): Promise<NotificationPermission> {
  return localStorage.getItem('notificationPermission') === 'denied' ? 'denied' : 'granted';
}

const defaultDirection = navigator.language.startsWith('ar') ? 'rtl' : 'ltr';

/** Browser stand-ins: local storage for the keychain, the clipboard for sharing, the console for notifications. */
export const browserDeviceServices: DeviceServices = {
  storage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  tokenStorage: {
    load: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
    save: async (tokens) => localStorage.setItem('tokens', JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem('tokens'),
  },
  notifications: {
    getPermission,
    requestPermission: getPermission,
    display: async (notification) => console.info('Notification', notification),
    replaceScheduled: async (notifications) => console.info('Scheduled notifications', notifications),
    subscribeToPress: () => () => {},
  },
  direction: (localStorage.getItem('direction') ?? defaultDirection) === 'rtl' ? 'rtl' : 'ltr',
  async restartWithDirection(direction) {
    localStorage.setItem('direction', direction);
    location.reload();
  },
  getLocale: () => ({
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    firstWeekday: 1,
    uses24HourClock: null,
  }),
  getDeviceDetails: () => ({ deviceName: 'Browser preview', operatingSystem: navigator.platform, appVersion: '1.0.0' }),
  subscribeToConnection(listener) {
    const subscription = new AbortController();
    addEventListener('online', () => listener(true), subscription);
    addEventListener('offline', () => listener(false), subscription);
    listener(navigator.onLine);
    return () => subscription.abort();
  },
  pickImage: () => pickFile('image/*'),
  pickSpreadsheet: () => pickFile('.csv,.xlsx,.txt'),
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ fileName, mimeType, base64 }) {
    Object.assign(document.createElement('a'), {
      download: fileName,
      href: `data:${mimeType};base64,${base64}`,
    }).click();
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void open(url),
  openAppSettings: async () => localStorage.removeItem('notificationPermission'),
  WebPage: ({ url, title }) => <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />,
  SignaturePad: BrowserSignaturePad,
};
