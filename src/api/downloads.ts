import type { ThunkDependencies } from '@/state/store';

import { generatedApi } from './generated';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** `path` is relative to the API's base, such as `/documents/1/pdf`. */
export type Download = { path: string; fileName: string; params?: Record<string, string> };
type FileContent = { mimeType: string; base64: string };

function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The type comes from the header, because a response's blob has none on Android. */
async function readFile(response: Response): Promise<FileContent> {
  const contentType = response.headers.get('Content-Type') ?? 'application/octet-stream';
  return { mimeType: contentType.replace(/;.*/, ''), base64: await readAsBase64(await response.blob()) };
}

export const { useShareDownloadMutation } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    shareDownload: build.mutation<null, Download>({
      async queryFn({ path, fileName, params }, { extra }, _options, baseQuery) {
        const responseHandler = (response: Response) => (response.ok ? readFile(response) : response.json());
        const { data, error } = await baseQuery({ url: path, params, responseHandler, timeout: DOWNLOAD_TIMEOUT_MS });
        if (error) {
          return { error };
        }
        await (extra as ThunkDependencies).deviceServices.shareFile({ fileName, ...(data as FileContent) });
        return { data: null };
      },
    }),
  }),
});
