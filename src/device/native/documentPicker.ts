import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';

import type { PickedFile, PickResult } from '../DeviceServices';

export async function pickSpreadsheet(): Promise<PickResult> {
  try {
    const [{ uri, name, type }] = await pick({ type: [types.csv, types.xlsx, types.plainText].flat() });
    const fileName = name ?? 'spreadsheet';
    // The picker's `uri` is temporary, and an import can upload the file again after the columns are mapped.
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
    if (copy.status !== 'success') {
      return { status: 'failed' };
    }
    const file = { uri: copy.localUri, name: fileName, type: type ?? 'application/octet-stream' };
    return { status: 'picked', file: file as PickedFile };
  } catch (error) {
    return { status: isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed' };
  }
}
