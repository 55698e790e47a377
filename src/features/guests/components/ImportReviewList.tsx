import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetGuestSummaryQuery } from '@/api';
import { Column, Notice, QueryList } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import type { GuestImport, ReviewRow } from '../hooks/useGuestImport';
import { GuestRow } from './GuestRow';
import { ReviewRowSheet } from './ReviewRowSheet';

export function ImportReviewList({ eventId, guestImport }: { eventId: string; guestImport: GuestImport }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const summaryQuery = useGetGuestSummaryQuery({ id: eventId });
  const [editedRow, setEditedRow] = useState<ReviewRow | null>(null);
  const meals = summaryQuery.currentData?.meals ?? [];
  const columns = formatList(guestImport.ignoredHeadings);
  return (
    <>
      <QueryList
        variant="rows"
        query={{ ...summaryQuery, currentData: guestImport.rows }}
        header={columns !== '' && <Notice tone="info" icon={Info} message={t('guests.import.ignored', { columns })} />}
        emptyState={{ icon: Users, title: t('guests.emptyTitle') }}
        renderItem={(row) => (
          <>
            <GuestRow guest={row} meals={meals} onPress={guestImport.isSaving ? undefined : () => setEditedRow(row)} />
            <RowMessages row={row} />
          </>
        )}
      />
      {editedRow && (
        <ReviewRowSheet row={editedRow} meals={meals} guestImport={guestImport} onClose={() => setEditedRow(null)} />
      )}
    </>
  );
}

function RowMessages({ row }: { row: ReviewRow }) {
  const { t } = useTranslation();
  const formatMessage = (message: string) => t('guests.import.rowMessage', { row: row.rowNumber, message });
  if (!row.error && row.warnings.length === 0 && !row.guestId) {
    return null;
  }
  return (
    <Column gap="xs" style={{ paddingBottom: spacing.md }}>
      {row.error !== '' && <Notice tone="danger" icon={CircleAlert} message={formatMessage(row.error)} />}
      {row.warnings.map((warning) => (
        <Notice key={warning} tone="warning" icon={Info} message={formatMessage(warning)} />
      ))}
      {row.guestId && <Notice tone="info" icon={Users} message={t('guests.import.existing')} />}
    </Column>
  );
}
