import type { AnyFormApi } from '@tanstack/react-form';

const uploadsByFormStore = new WeakMap<object, Promise<unknown>>();

/** Makes the submission of `form` wait for `upload`, which sets one of its values. */
export function registerUpload(form: AnyFormApi, upload: Promise<void>): Promise<void> {
  uploadsByFormStore.set(form.store, Promise.all([waitForUploads(form), upload]));
  return upload;
}

export async function waitForUploads(form: AnyFormApi): Promise<void> {
  await uploadsByFormStore.get(form.store);
}
