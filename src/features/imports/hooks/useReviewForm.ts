import {
  type Recipe,
  type RecipeDraft,
  type RecipeDraftLine,
  type ReviewedLineRequest,
  useCreateImportedRecipeMutation,
} from '@/api';
import { type ApiForm, useApiForm } from '@/components';

export type ReviewLine = Omit<RecipeDraftLine, 'qty'> & { qty: string };

function buildValues({ yieldPortions, lines, ...fields }: RecipeDraft) {
  return {
    ...fields,
    yieldPortions: yieldPortions ?? Number.NaN,
    lines: lines.map((line): ReviewLine => ({ ...line, qty: line.qty ?? '' })),
  };
}

export type ReviewForm = ApiForm<ReturnType<typeof buildValues>>;

export function isLineComplete({ qty, unit }: ReviewLine): boolean {
  return qty !== '' && unit !== null;
}

/** A missing quantity or unit is resolved by entering it. The other reasons stay until the line is confirmed. */
export function getUnresolvedReason(line: ReviewLine): ReviewLine['reviewReason'] {
  const wasIncomplete = line.reviewReason === 'no_quantity' || line.reviewReason === 'unknown_unit';
  return wasIncomplete && isLineComplete(line) ? null : line.reviewReason;
}

export function needsCheck(line: ReviewLine): boolean {
  return getUnresolvedReason(line) !== null || line.match?.isExact === false;
}

function buildLineRequest({ match, name, qty, unit }: ReviewLine): ReviewedLineRequest {
  // The server reports a missing unit at its line.
  return { ingredientId: match?.id ?? null, name, qty, unit: unit as ReviewedLineRequest['unit'] };
}

export function useReviewForm(draft: RecipeDraft, onSaved: (recipe: Recipe) => void) {
  const [createImportedRecipe] = useCreateImportedRecipeMutation();
  return useApiForm({
    defaultValues: buildValues(draft),
    async onSubmit({ lines, ...fields }) {
      const reviewedRecipeRequest = { ...fields, lines: lines.map(buildLineRequest) };
      onSaved(await createImportedRecipe({ reviewedRecipeRequest }).unwrap());
    },
  });
}
