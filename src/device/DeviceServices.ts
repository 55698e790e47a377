import { type ComponentType, createContext, use } from 'react';

export type Direction = 'ltr' | 'rtl';
export type Tokens = { accessToken: string; refreshToken: string };
export type Unsubscribe = () => void;

/** A file that can be appended to `FormData` and displayed from its `uri`. */
export type PickedFile = Blob & { uri: string; name: string };
export type ImageSource = 'camera' | 'gallery';
export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' | 'failed' };

export type DeviceLocale = {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean | null;
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationData = Record<string, string>;
export type LocalNotification = { id: string; title: string; body: string; data: NotificationData };
export type ScheduledNotification = LocalNotification & { timestamp: number };

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  display(notification: LocalNotification): Promise<void>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the notification whose press launched the app. */
  subscribeToPress(listener: (data: NotificationData) => void): Unsubscribe;
}

export type WebPageProps = { url: string; title: string };
/** `onChange` receives a PNG data URI after each stroke. Remount the component to clear it. */
export type SignaturePadProps = { onChange: (dataUri: string) => void; onStrokeStart?: () => void };

/** Everything that needs a native-only library. The entry point passes an implementation to `<App>`. */
export interface DeviceServices {
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  tokenStorage: { load(): Promise<Tokens | null>; save(tokens: Tokens): Promise<void>; clear(): Promise<void> };
  notifications: NotificationService;
  direction: Direction;
  restartWithDirection(direction: Direction): Promise<void>;
  getLocale(): DeviceLocale;
  getDeviceDetails(): { deviceName: string; operatingSystem: string; appVersion: string };
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  pickImage(source: ImageSource): Promise<PickResult>;
  pickSpreadsheet(): Promise<PickResult>;
  shareText(text: string): Promise<void>;
  shareFile(file: { fileName: string; mimeType: string; base64: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  WebPage: ComponentType<WebPageProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) {
    throw new Error('useDeviceServices was called outside DeviceServicesContext');
  }
  return deviceServices;
}
