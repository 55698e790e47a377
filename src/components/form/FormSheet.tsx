import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { useConfirmDiscard } from './useDiscardGuard';

type FormSheetProps = Omit<SheetProps, 'shouldClose'> & {
  submit: () => Promise<void>;
  hasUnsavedChanges: boolean;
  submitLabel?: string;
  isDestructive?: boolean;
};

/** A sheet around a `useApiForm`, with its submit button above any other `footer` content. */
export function FormSheet({ submit, hasUnsavedChanges, submitLabel, isDestructive, footer, ...props }: FormSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  return (
    <Sheet
      {...props}
      shouldClose={hasUnsavedChanges ? confirmDiscard : undefined}
      footer={
        <>
          <Button
            label={submitLabel ?? t('common.save')}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={submit}
          />
          {footer}
        </>
      }
    />
  );
}
