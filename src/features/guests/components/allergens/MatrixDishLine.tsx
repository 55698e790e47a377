import { useTranslation } from 'react-i18next';

import type { AllergenMatrix, MatrixColumn, MatrixRow } from '@/api';
import { Text, useFormatAllergens } from '@/components';
import { joinDetails } from '@/i18n';

import { MatrixLine } from './MatrixLine';
import { type MarkKind, MatrixMark } from './MatrixMark';

function getMarkKind(row: MatrixRow, column: MatrixColumn): MarkKind {
  if (row.allergens.includes(column.allergen)) {
    return column.guestCount > 0 ? 'atRisk' : 'contains';
  }
  return row.allergensVerified ? 'notListed' : 'notVerified';
}

export function MatrixDishLine({ matrix, row }: { matrix: AllergenMatrix; row: MatrixRow }) {
  const { t } = useTranslation();
  const formatAllergens = useFormatAllergens();
  const plateCount = t('guests.plateCount', { count: row.portions });
  const atRiskAllergens = [...matrix.columns, ...matrix.otherColumns]
    .filter((column) => getMarkKind(row, column) === 'atRisk')
    .map(({ allergen }) => allergen);
  const description = joinDetails(
    row.name,
    plateCount,
    row.allergens.length > 0
      ? t('guests.matrix.containsList', { allergens: formatAllergens(row.allergens) })
      : t('guests.matrix.noneListed'),
    atRiskAllergens.length > 0 && t('guests.matrix.atRiskList', { allergens: formatAllergens(atRiskAllergens) }),
    !row.allergensVerified && t('status.flag.notVerified'),
  );
  return (
    <MatrixLine
      columns={matrix.columns}
      description={description}
      renderCell={(column) => <MatrixMark kind={getMarkKind(row, column)} />}
    >
      <Text variant="label">{row.name}</Text>
      <Text variant="caption" color="textSecondary">
        {plateCount}
      </Text>
      {!row.allergensVerified && (
        <Text variant="badge" color="warning">
          {t('status.flag.notVerified')}
        </Text>
      )}
    </MatrixLine>
  );
}
