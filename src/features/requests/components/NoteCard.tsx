import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, type LucideIcon, Row, Text } from '@/components';
import type { Tone } from '@/theme';

type NoteCardProps = { title: string; icon: LucideIcon; note: string; tone?: Tone; children?: ReactNode };

/** Quotes text that someone typed, such as a dietary note or the reason for a decline. */
export function NoteCard({ title, icon, note, tone, children }: NoteCardProps) {
  const { t } = useTranslation();
  return (
    <Card gap="xs" tone={tone}>
      <Row gap="sm">
        <Icon icon={icon} color={tone} size="inline" />
        <Text variant="label" color={tone ?? 'textSecondary'} role="heading">
          {title}
        </Text>
      </Row>
      <Text selectable>{t('requests.detail.quotedNote', { note })}</Text>
      {children}
    </Card>
  );
}
