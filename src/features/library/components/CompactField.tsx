import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, FieldErrorText, Icon, Row, Sheet, Text, Touchable } from '@/components';
import { size } from '@/theme';

type CompactFieldProps = { label: string; valueText: string; leading?: ReactNode; children: ReactNode };

/** Shows the value of the enclosing `form.AppField`, and opens `children` in a sheet to edit it. */
export function CompactField({ label, valueText, leading, children }: CompactFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="none">
      <Text variant="caption" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={() => setIsOpen(true)}>
        <Row gap="xs" style={{ minHeight: size.touchTargetMin }}>
          {leading}
          <Text variant="title">{valueText}</Text>
          <Icon icon={ChevronDown} size="badge" />
        </Row>
      </Touchable>
      <FieldErrorText />
      {isOpen && (
        <Sheet
          title={t('library.prepPlan')}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          {children}
        </Sheet>
      )}
    </Column>
  );
}
