import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { DeviceServices, Tokens } from '../DeviceServices';

const service = 'com.tureen.app.tokens';

export const tokenStorage: DeviceServices['tokenStorage'] = {
  async load() {
    const credentials = await getGenericPassword({ service });
    return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
  },
  async save(tokens) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('tokens', JSON.stringify(tokens), { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
