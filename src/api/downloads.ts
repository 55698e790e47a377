import type { ThunkDependencies } from '@/state/store';

import { generatedApi } from './generated';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** `path` is relative to the API's base, such as `/documents/1/pdf`. */
export type Download = { path: string; fileName: string; params?: Record<string, string> };

function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const { useShareDownloadMutation } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    shareDownload: build.mutation<null, Download>({
      async queryFn({ path, fileName, params }, { extra }, _options, baseQuery) {
        const responseHandler = (response: Response) => (response.ok ? response.blob() : response.json());
        const { data, error } = await baseQuery({ url: path, params, responseHandler, timeout: DOWNLOAD_TIMEOUT_MS });
        if (error) {
          return { error };
        }
        const blob = data as Blob;
        const file = { fileName, mimeType: blob.type.replace(/;.*/, ''), base64: await readAsBase64(blob) };
        await (extra as ThunkDependencies).deviceServices.shareFile(file);
        return { data: null };
      },
    }),
  }),
});
