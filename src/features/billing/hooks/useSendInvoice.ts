import { useState } from 'react';

import { type DocumentDetail, hasErrorCode, useSendDocumentMutation } from '@/api';
import { invalidateAllQueries } from '@/offline/cacheMiddleware';
import { useAppDispatch } from '@/state/hooks';

export function useSendInvoice(document: DocumentDetail) {
  const dispatch = useAppDispatch();
  const [sendDocument] = useSendDocumentMutation();
  const [recipients, setRecipients] = useState(document.recipients);
  const [isTaxNumberMissing, setIsTaxNumberMissing] = useState(false);

  async function sendInvoice(): Promise<void> {
    const documentSendRequest = {
      recipients: recipients.map(({ email }) => email),
      contentVersion: document.contentVersion,
      isResend: document.isReleased,
    };
    const { error } = await sendDocument({ id: document.id, documentSendRequest });
    if (hasErrorCode(error, 'stale_document')) {
      dispatch(invalidateAllQueries());
    }
    if (hasErrorCode(error, 'tax_reg_no_missing')) {
      setIsTaxNumberMissing(true);
    } else if (error) {
      throw error;
    }
  }

  return { recipients, setRecipients, sendInvoice, isTaxNumberMissing, setIsTaxNumberMissing };
}
