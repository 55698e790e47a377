import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';

import type { AccountingProvider } from '@/api';
import { Button, Column, EmptyState, IconTile, ListCard, ListRow } from '@/components';

type ProviderListProps = {
  providers: AccountingProvider[];
  onConnect: (provider: AccountingProvider['id']) => unknown;
};

export function ProviderList({ providers, onConnect }: ProviderListProps) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <EmptyState icon={Calculator} title={t('accounting.introTitle')} message={t('accounting.introMessage')} />
      <ListCard>
        {providers.map(({ id, name, isConfigured }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={isConfigured ? undefined : t('accounting.notConfigured')}
            leading={<IconTile icon={Calculator} tone={isConfigured ? 'success' : 'neutral'} />}
            trailing={
              isConfigured && (
                <Button
                  variant="secondary"
                  isSmall
                  label={t('accounting.connect')}
                  accessibilityLabel={t('accounting.connectNamed', { provider: name })}
                  onPress={() => onConnect(id)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Column>
  );
}
