import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonVariant } from '../controls/buttonAppearance';
import { IconButton } from '../controls/IconButton';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';

type MenuButtonProps = Omit<ActionSheetProps, 'onClose'> & { variant?: ButtonVariant };

/** A "More actions" button that opens `actions` in an `ActionSheet`. */
export function MenuButton({ variant, ...sheetProps }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
