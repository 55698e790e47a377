import { useState } from 'react';

import { type GuestDraft, type GuestListReview, isApiError, useImportGuestsMutation } from '@/api';

import { type GuestValues, pickGuestValues } from '../components/GuestFields';

/** Keeps each request below the API's 1 MB limit, even when every note has 500 characters. */
const GUESTS_PER_REQUEST = 300;

export type ReviewRow = GuestDraft & { id: string };

function getReviewPriority({ error, warnings }: GuestDraft): number {
  return error ? 2 : Math.sign(warnings.length);
}

/** Puts the rows with an error first, then those with a warning. */
function sortForReview(rows: ReviewRow[]): ReviewRow[] {
  return [...rows].sort((first, second) => getReviewPriority(second) - getReviewPriority(first));
}

/** Returns `rows` with the message of each `guests[index]` field error on its row. */
function attachErrors(rows: ReviewRow[], error: unknown): ReviewRow[] {
  const fieldErrors = isApiError(error) ? error.fieldErrors : [];
  return rows.map((row, index) => ({
    ...row,
    error: fieldErrors.find(({ field }) => field.startsWith(`guests[${index}]`))?.message ?? '',
  }));
}

/** Holds the rows under review. After a failed import, only the unsaved rows remain. */
export function useGuestImport(eventId: string) {
  const [rows, setRows] = useState<ReviewRow[]>([]);
  const [ignoredHeadings, setIgnoredHeadings] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const [importGuests] = useImportGuestsMutation();

  function startReview(review: GuestListReview): void {
    setRows(sortForReview(review.drafts.map((draft, index) => ({ ...draft, id: String(index) }))));
    setIgnoredHeadings(review.ignoredHeadings);
  }

  function updateRow(editedRow: ReviewRow, values: GuestValues): void {
    // A row with another name no longer describes the guest whom it matched.
    const guestId = values.name === editedRow.name ? editedRow.guestId : null;
    setRows(
      rows.map((row) => (row.id === editedRow.id ? { ...row, ...values, guestId, error: '', warnings: [] } : row)),
    );
  }

  function removeRow({ id }: ReviewRow): void {
    setRows(rows.filter((row) => row.id !== id));
  }

  async function saveRows(): Promise<void> {
    setIsSaving(true);
    for (let startIndex = 0; startIndex < rows.length; startIndex += GUESTS_PER_REQUEST) {
      const unsavedRows = rows.slice(startIndex);
      const batch = unsavedRows.slice(0, GUESTS_PER_REQUEST);
      const guests = batch.map((row) => ({ ...pickGuestValues(row), guestId: row.guestId }));
      const { error } = await importGuests({ id: eventId, guestImportRequest: { guests } });
      if (error) {
        setRows(sortForReview(attachErrors(unsavedRows, error)));
        setIsSaving(false);
        throw error;
      }
    }
  }

  return {
    rows,
    ignoredHeadings,
    isSaving,
    startReview,
    cancelReview: () => setRows([]),
    updateRow,
    removeRow,
    saveRows,
  };
}

export type GuestImport = ReturnType<typeof useGuestImport>;
