import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MatrixColumn } from '@/api';
import { Column, Divider, SplitRow, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { spacing } from '@/theme';

export function OtherAllergens({ columns }: { columns: MatrixColumn[] }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  return (
    <>
      <Divider />
      <Column gap="xs" style={styles.otherAllergens}>
        <Text variant="label" role="heading">
          {t('guests.matrix.alsoContains')}
        </Text>
        {columns.map(({ allergen, dishNames, guestCount }) => (
          <SplitRow key={allergen} gap="none" align="flex-start" accessible>
            <Text variant="badge" color={guestCount > 0 ? 'danger' : 'textSecondary'} style={styles.allergenName}>
              {t(`allergenNames.${allergen}`)}
            </Text>
            <Text variant="caption" color={guestCount > 0 ? 'danger' : 'textSecondary'} fill>
              {joinDetails(formatList(dishNames), guestCount > 0 && t('guests.notes.atRisk', { count: guestCount }))}
            </Text>
          </SplitRow>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  otherAllergens: { paddingVertical: spacing.sm },
  allergenName: { minWidth: '32%', paddingEnd: spacing.sm },
});
