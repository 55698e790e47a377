export type UploadProgressListener = (sentRatio: number) => void;

/** Sends `request` with `body` through XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendWithProgress(
  request: Request,
  body: FormData,
  onProgress: UploadProgressListener,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const rejectUpload = () => reject(new TypeError(`Upload to ${request.url} was interrupted`));
    if (request.signal?.aborted) {
      rejectUpload();
      return;
    }
    xhr.open(request.method, request.url);
    request.headers.forEach((value: string, name: string) => {
      // XMLHttpRequest sets Content-Type with its own multipart boundary.
      if (name !== 'content-type') {
        xhr.setRequestHeader(name, value);
      }
    });
    xhr.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
    xhr.onerror = rejectUpload;
    xhr.onabort = rejectUpload;
    request.signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}
