import { useTranslation } from 'react-i18next';

import type { AllergenMatrix } from '@/api';
import { Column, ListCard, SectionHeader } from '@/components';

import { DietaryNoteRow } from './DietaryNoteRow';
import type { NoteGroup } from './noteGroups';

export function NoteGroupCard({ group, matrix }: { group: NoteGroup; matrix: AllergenMatrix }) {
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
