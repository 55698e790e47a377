import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Text, Touchable } from '@/components';
import { useLocale } from '@/i18n';

import { DocumentThumbnail } from './DocumentThumbnail';

type DocumentCardProps = {
  documentId: string;
  title: string;
  subtitle: string;
  badge: ReactNode;
  amount?: string;
  amountCaption?: string;
  needsSending: boolean;
  onOpen: () => void;
};

/** The document at the top of the Docs tab. */
export function DocumentCard({
  documentId,
  title,
  subtitle,
  badge,
  amount,
  amountCaption,
  needsSending,
  onOpen,
}: DocumentCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <Card gap="lg">
      <Touchable onPress={onOpen}>
        <Row gap="lg">
          <DocumentThumbnail documentId={documentId} />
          <Column gap="xs" fill>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="heading3">{title}</Text>
              {badge}
            </Row>
            <Text color="textSecondary">{subtitle}</Text>
            <Row gap="sm" align="baseline" wrap style={{ rowGap: 0 }}>
              {amount !== undefined && (
                <Text variant="heading2" isNumeric>
                  {formatMoney(amount)}
                </Text>
              )}
              {amountCaption !== undefined && (
                <Text variant="bodySmall" color="textSecondary">
                  {amountCaption}
                </Text>
              )}
            </Row>
          </Column>
        </Row>
      </Touchable>
      <Button
        label={needsSending ? t('billing.review') : t('billing.viewDetails')}
        variant={needsSending ? 'primary' : 'secondary'}
        onPress={onOpen}
      />
    </Card>
  );
}
