import type { DietaryNote } from '@/api';

const MAX_NOTES_PER_CARD = 20;

export type NoteGroup = { id: string; isMatch: boolean; hasHeading: boolean; notes: DietaryNote[] };

/** Splits `notes` into cards of matches or of other notes, short enough for the list to virtualize. */
export function groupNotes(notes: DietaryNote[]): NoteGroup[] {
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
