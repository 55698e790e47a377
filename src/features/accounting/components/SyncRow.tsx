import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountingSync, useRetryAccountingSyncMutation } from '@/api';
import { Button, Column, ListRow, StatusBadge, Text } from '@/components';
import { joinDetails } from '@/i18n';
import { spacing } from '@/theme';

type SyncRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'onPress'> & {
  sync: AccountingSync;
  amountText?: string | null;
};

export function SyncRow({ sync, amountText, ...rowProps }: SyncRowProps) {
  const { t } = useTranslation();
  const [retrySync] = useRetryAccountingSyncMutation();
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={
          <>
            {Boolean(amountText) && (
              <Text variant="title" isNumeric>
                {amountText}
              </Text>
            )}
            <StatusBadge status={`sync.${sync.status}`} />
          </>
        }
      />
      {sync.status === 'failed' && (
        <Column gap="sm" align="flex-start" style={{ paddingBottom: spacing.md }}>
          <Text variant="bodySmall" color="danger">
            {sync.error}
          </Text>
          <Button
            variant="secondary"
            isSmall
            icon={RefreshCw}
            label={t('accounting.retry')}
            accessibilityLabel={joinDetails(t('accounting.retry'), sync.number ?? sync.clientName)}
            onPress={() => retrySync({ id: sync.id }).unwrap()}
          />
        </Column>
      )}
    </>
  );
}
