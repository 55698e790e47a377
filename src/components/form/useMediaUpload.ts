import { useState } from 'react';

import { isRefusal, type MediaFile, type MediaUploadRequest, useUploadMediaMutation } from '@/api';
import type { PickedFile } from '@/device/DeviceServices';

const RETRY_DELAYS_MS = [500, 1000, 2000];

type Upload = { file: PickedFile; error?: unknown };

/** Uploads with three retries. After the last failure `upload` keeps the file and the error, for a manual retry. */
export function useMediaUpload(purpose: MediaUploadRequest['purpose'], onUploaded: (mediaFile: MediaFile) => void) {
  const [uploadMedia] = useUploadMediaMutation();
  const [upload, setUpload] = useState<Upload | null>(null);

  async function startUpload(file: PickedFile): Promise<void> {
    setUpload({ file });
    const sendFile = () => uploadMedia({ mediaUploadRequest: { file, purpose } });
    let result = await sendFile();
    for (const delayMs of RETRY_DELAYS_MS) {
      if (result.error && !isRefusal(result.error)) {
        await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
        result = await sendFile();
      }
    }
    setUpload(result.error ? { file, error: result.error } : null);
    if (result.data) {
      onUploaded(result.data);
    }
  }

  return { upload, startUpload };
}
