import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAllergenMatrixQuery, usePagedQuery } from '@/api';
import { Notice, QueryBoundary, QueryList } from '@/components';

import { DIETARY_NOTE_PAGE_SIZE } from './allergenPrefetch';
import { MatrixCard } from './MatrixCard';
import { MatrixSkeleton } from './MatrixSkeleton';
import { NoteGroupCard } from './NoteGroupCard';
import { groupNotes } from './noteGroups';

export function AllergensTab({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const matrixQuery = useGetAllergenMatrixQuery({ id: eventId });
  const notesQuery = usePagedQuery('listDietaryNotes', { id: eventId, pageSize: DIETARY_NOTE_PAGE_SIZE });
  const notes = notesQuery.currentData;
  const groupsQuery = {
    ...notesQuery,
    currentData: useMemo(() => notes && groupNotes(notes), [notes]),
    error: notesQuery.error ?? matrixQuery.error,
    refetch: () => Promise.all([matrixQuery.refetch(), notesQuery.refetch()]),
  };
  return (
    <QueryBoundary query={matrixQuery} skeleton={<MatrixSkeleton />}>
      {(matrix) => (
        <QueryList
          query={groupsQuery}
          header={
            <>
              {matrix.rows.some((row) => !row.allergensVerified) && (
                <Notice tone="warning" icon={CircleAlert} message={t('guests.matrix.unverifiedNotice')} />
              )}
              <MatrixCard eventId={eventId} matrix={matrix} />
            </>
          }
          emptyState={{
            icon: MessageSquareText,
            title: t('guests.notes.emptyTitle'),
            message: t('guests.notes.emptyMessage'),
          }}
          renderItem={(group) => <NoteGroupCard group={group} matrix={matrix} />}
        />
      )}
    </QueryBoundary>
  );
}
