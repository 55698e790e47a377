import { createMMKV } from 'react-native-mmkv';

import type { DeviceServices } from '../DeviceServices';

const mmkv = createMMKV();

export const storage: DeviceServices['storage'] = {
  getItem: async (key) => mmkv.getString(key) ?? null,
  setItem: async (key, value) => mmkv.set(key, value),
  removeItem: async (key) => {
    mmkv.remove(key);
  },
};
