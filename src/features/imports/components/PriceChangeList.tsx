import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceListReview } from '@/api';
import { ChipRow, QueryList, Text } from '@/components';

import { DishesOverTargetCard } from './DishesOverTargetCard';
import { PriceChangeRow } from './PriceChangeRow';

const STATUSES = ['changed', 'new', 'rejected'] as const;

type PriceChangeListProps = { review: PriceListReview; header: ReactNode; onRefresh: () => Promise<void> };

export function PriceChangeList({
  review: { counts, rows, dishesOverTarget },
  header,
  onRefresh,
}: PriceChangeListProps) {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<(typeof STATUSES)[number]>();
  const status = selectedStatus ?? STATUSES.find((candidate) => counts[candidate] > 0) ?? 'changed';
  const listedRows = rows.map((row, index) => ({ ...row, id: String(index) })).filter((row) => row.status === status);
  const unlistedCount = counts[status] - listedRows.length;
  return (
    <QueryList
      query={{ currentData: listedRows, isFetching: false, refetch: onRefresh }}
      variant="rows"
      header={
        <>
          {header}
          {dishesOverTarget.length > 0 && <DishesOverTargetCard dishes={dishesOverTarget} />}
          <ChipRow
            options={STATUSES.map((value) => ({ value, label: t(`imports.statuses.${value}`), count: counts[value] }))}
            value={status}
            onChange={setSelectedStatus}
          />
        </>
      }
      renderItem={(row) => <PriceChangeRow row={row} />}
      emptyState={<ListNote text={t('imports.noRows')} />}
      footer={
        <>
          {unlistedCount > 0 && <ListNote text={t('imports.unlistedCount', { count: unlistedCount })} />}
          {counts.unchanged > 0 && <ListNote text={t('imports.unchangedCount', { count: counts.unchanged })} />}
        </>
      }
    />
  );
}

function ListNote({ text }: { text: string }) {
  return (
    <Text color="textSecondary" isCentered>
      {text}
    </Text>
  );
}
