import { useTranslation } from 'react-i18next';

import type { PackageSummary } from '@/api';
import { Amount, Badge, Column, SplitRow, StatusBadge, Text, Touchable } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { PackageTile } from './PackageTile';

export function PackageRow({ menuPackage, onPress }: { menuPackage: PackageSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <Touchable onPress={onPress}>
      <SplitRow align="flex-start" style={{ paddingVertical: spacing.md }}>
        <PackageTile icon={menuPackage.icon} photo={menuPackage.photo} />
        <Column gap="xxs" align="flex-start" fill>
          <Text variant="heading3">{menuPackage.name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              t('common.dishCount', { count: menuPackage.dishCount }),
              t('library.minGuestCount', { count: menuPackage.minGuests }),
            )}
          </Text>
          {menuPackage.isArchived ? (
            <Badge label={t('library.archived')} />
          ) : (
            <StatusBadge status={menuPackage.published ? 'package.published' : 'package.draft'} />
          )}
        </Column>
        <Column gap="xxs" align="flex-end" style={{ maxWidth: '35%' }}>
          <Amount amount={formatMoney(menuPackage.pricePerHead)} caption={t('library.perHead')} variant="heading3" />
        </Column>
      </SplitRow>
    </Touchable>
  );
}
