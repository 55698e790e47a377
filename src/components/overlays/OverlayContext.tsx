import { createContext, type Dispatch, type ReactNode, type SetStateAction, use, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { runAfterDismissal } from './dismissal';

export type Toast = { message: string; isError: boolean };
type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
export type Confirmation = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

type OverlayState = {
  toast: Toast | null;
  confirmation: Confirmation | null;
  /** The open sheets, outermost first. */
  sheetIds: string[];
};

type OverlayActions = {
  showToast: (message: string, options?: { isError?: boolean }) => void;
  hideToast: () => void;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  setSheetIds: Dispatch<SetStateAction<string[]>>;
};

export const OverlayStateContext = createContext<OverlayState>({ toast: null, confirmation: null, sheetIds: [] });
const OverlayActionsContext = createContext<OverlayActions | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const actions = useMemo<OverlayActions>(
    () => ({
      showToast(message, { isError = false } = {}) {
        setToast({ message, isError });
        AccessibilityInfo.announceForAccessibility(message);
      },
      hideToast: () => setToast(null),
      async confirm(options) {
        Keyboard.dismiss();
        const isConfirmed = await new Promise<boolean>((resolve) => setConfirmation({ ...options, resolve }));
        setConfirmation(null);
        await new Promise<void>(runAfterDismissal);
        return isConfirmed;
      },
      setSheetIds,
    }),
    [],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ toast, confirmation, sheetIds }}>{children}</OverlayStateContext>
    </OverlayActionsContext>
  );
}

/** `showToast` confirms a result. `confirm` asks before a destructive action. */
export function useOverlays(): OverlayActions {
  const actions = use(OverlayActionsContext);
  if (!actions) {
    throw new Error('useOverlays was called outside OverlayProvider');
  }
  return actions;
}
