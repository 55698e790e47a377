import { useTranslation } from 'react-i18next';

import type { MatrixColumn } from '@/api';
import { Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { MatrixLine } from './MatrixLine';

export function MatrixGuestCountLine({ columns }: { columns: MatrixColumn[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const counts = columns
    .filter(({ guestCount }) => guestCount > 0)
    .flatMap(({ allergen, guestCount }) => [t(`allergenNames.${allergen}`), formatNumber(guestCount)]);
  return (
    <MatrixLine
      columns={columns}
      description={joinDetails(t('guests.matrix.atRisk'), ...counts, counts.length === 0 && formatNumber(0))}
      renderCell={({ guestCount, isInClientNote }) => (
        <Text
          variant={guestCount > 0 ? 'badge' : 'caption'}
          color={guestCount > 0 ? 'danger' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isInClientNote ? t('guests.matrix.atLeast', { minimum: guestCount }) : formatNumber(guestCount)}
        </Text>
      )}
    >
      <Text variant="label">{t('guests.matrix.atRisk')}</Text>
    </MatrixLine>
  );
}
