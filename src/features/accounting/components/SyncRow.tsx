import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountingSync, useRetryAccountingSyncMutation } from '@/api';
import { Button, Column, ListRow, Notice, StatusBadge, Text } from '@/components';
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
        <Column style={{ paddingBottom: spacing.md }}>
          <Notice
            tone="danger"
            icon={CircleAlert}
            message={sync.error ?? t('errors.unexpected')}
            action={
              <Button
                variant="plain"
                label={t('accounting.retry')}
                accessibilityLabel={joinDetails(t('accounting.retry'), sync.number ?? sync.clientName)}
                onPress={() => retrySync({ id: sync.id }).unwrap()}
              />
            }
          />
        </Column>
      )}
    </>
  );
}
