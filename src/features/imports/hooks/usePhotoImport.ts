import { useEffect, useRef, useState } from 'react';

import { api, type RecipeDraft } from '@/api';
import type { UploadProgressListener } from '@/api/uploadProgress';
import type { PickedFile } from '@/device/DeviceServices';

/** The generated `importRecipePhoto` has no way to pass a progress listener. */
const { useUploadRecipePhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadRecipePhoto: build.mutation<RecipeDraft, { file: PickedFile; onUploadProgress: UploadProgressListener }>({
      query: ({ file, onUploadProgress }) => ({
        url: '/recipes/import-photo',
        method: 'POST',
        body: { file },
        onUploadProgress,
      }),
    }),
  }),
});

type PhotoUpload = { file: PickedFile; sentRatio: number; error?: unknown };

/** A failed `upload` stays in place, so that it can be retried without taking the photo again. */
export function usePhotoImport(onDraft: (draft: RecipeDraft, photoUri: string) => void) {
  const [uploadRecipePhoto] = useUploadRecipePhotoMutation();
  const [upload, setUpload] = useState<PhotoUpload | null>(null);
  const requestRef = useRef<{ abort(): void } | null>(null);
  useEffect(() => () => requestRef.current?.abort(), []);

  async function startUpload(file: PickedFile): Promise<void> {
    setUpload({ file, sentRatio: 0 });
    const request = uploadRecipePhoto({ file, onUploadProgress: (sentRatio) => setUpload({ file, sentRatio }) });
    requestRef.current = request;
    const { data, error } = await request;
    if (data) {
      onDraft(data, file.uri);
    } else if (requestRef.current === request) {
      setUpload({ file, sentRatio: 0, error });
    }
  }

  function cancelUpload(): void {
    requestRef.current?.abort();
    requestRef.current = null;
    setUpload(null);
  }

  return { upload, startUpload, cancelUpload };
}
