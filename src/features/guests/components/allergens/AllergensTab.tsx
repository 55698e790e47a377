import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type AllergenMatrix, type DietaryNote, useGetAllergenMatrixQuery, usePagedQuery } from '@/api';
import { Column, ListCard, Notice, QueryBoundary, QueryList, SectionHeader } from '@/components';

import { DIETARY_NOTE_PAGE_SIZE } from './allergenPrefetch';
import { DietaryNoteRow } from './DietaryNoteRow';
import { MatrixCard } from './MatrixCard';

const MAX_NOTES_PER_CARD = 20;

type NoteGroup = { id: string; isMatch: boolean; hasHeading: boolean; notes: DietaryNote[] };

/** Splits `notes` into cards of matches or of other notes, short enough for the list to virtualize. */
function groupNotes(notes: DietaryNote[]): NoteGroup[] {
  const groups: NoteGroup[] = [];
  for (const note of notes) {
    const isMatch = note.severity !== 'review';
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.isMatch === isMatch && lastGroup.notes.length < MAX_NOTES_PER_CARD) {
      lastGroup.notes.push(note);
    } else {
      groups.push({ id: note.id, isMatch, hasHeading: lastGroup?.isMatch !== isMatch, notes: [note] });
    }
  }
  return groups;
}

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
    <QueryBoundary query={matrixQuery}>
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

function NoteGroupCard({ group, matrix }: { group: NoteGroup; matrix: AllergenMatrix }) {
  const { t } = useTranslation();
  const count = matrix.atRiskGuestCount;
  const matchesTitle = count > 0 ? t('guests.notes.atRisk', { count }) : t('guests.matrix.atRisk');
  return (
    <Column gap="sm">
      {group.hasHeading && (
        <SectionHeader
          title={group.isMatch ? matchesTitle : t('guests.notes.toRead', { count: matrix.reviewCount })}
          detail={t(group.isMatch ? 'guests.notes.source' : 'guests.notes.noMatch')}
        />
      )}
      <ListCard tone={group.isMatch ? 'danger' : undefined}>
        {group.notes.map((note) => (
          <DietaryNoteRow key={note.id} note={note} />
        ))}
      </ListCard>
    </Column>
  );
}
