import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import type { PickedFile, PickResult } from '../DeviceServices';

export async function pickSpreadsheet(): Promise<PickResult> {
  try {
    const [{ uri, name, type }] = await pick({ type: [types.csv, types.xlsx, types.plainText].flat() });
    const file = { uri, name: name ?? 'spreadsheet', type: type ?? 'application/octet-stream' };
    return { status: 'picked', file: file as PickedFile };
  } catch (error) {
    return { status: isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed' };
  }
}
