import { use } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayStateContext } from './OverlayContext';
import { ToastMessage } from './ToastMessage';

/**
 * Draws the toast and the confirmation. The app's root and every sheet have a host, and only the topmost one draws,
 * because a native modal covers the views outside it and iOS presents a second modal only from inside the first.
 */
export function OverlayHost({ sheetId }: { sheetId?: string }) {
  const { toast, confirmation, sheetIds } = use(OverlayStateContext);
  if (sheetIds[sheetIds.length - 1] !== sheetId) {
    return null;
  }
  return (
    <>
      {toast && <ToastMessage toast={toast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
