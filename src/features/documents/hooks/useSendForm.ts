import {
  type DocumentDetail,
  type DocumentSendRequest,
  useSendDocumentMutation,
  useUpdateDocumentNoteMutation,
} from '@/api';
import { useApiForm, useDiscardGuard, useFormValue } from '@/components';
import { enqueueAction } from '@/offline/replay';
import { useAppDispatch } from '@/state/hooks';

import { QUOTE_KINDS } from '../documentKinds';

export function useSendForm(document: DocumentDetail) {
  const { id, contentVersion } = document;
  const dispatch = useAppDispatch();
  const [sendDocument] = useSendDocumentMutation();
  const [updateNote] = useUpdateDocumentNoteMutation();

  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { recipients: document.recipients, note: document.note },
    onSubmit(values) {
      const body: DocumentSendRequest = {
        recipients: values.recipients.map(({ email }) => email),
        note: values.note,
        contentVersion,
        isResend: document.isReleased,
      };
      return QUOTE_KINDS.includes(document.kind)
        ? dispatch(enqueueAction({ targetId: id, url: `/documents/${id}/send`, method: 'POST', body }))
        : sendDocument({ id, documentSendRequest: body }).unwrap();
    },
  });
  const note = useFormValue(form, (values) => values.note.trim());
  useDiscardGuard(hasUnsavedChanges && note !== document.note);

  /** Brings the preview up to date. A failure loses nothing, because the send carries the note too. */
  function saveNote(): void {
    if (!document.isFrozen && note !== document.note) {
      updateNote({ id, documentNoteRequest: { note } });
    }
  }

  return { form, submit, saveNote };
}
