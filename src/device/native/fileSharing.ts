import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { DeviceServices } from '../DeviceServices';

export const shareFile: DeviceServices['shareFile'] = async ({ fileName, mimeType, base64 }) => {
  const path = `${CachesDirectoryPath}/${fileName.replace(/[/\\:#?%\s]+/g, '-')}`;
  await writeFile(path, base64, 'base64');
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
};
