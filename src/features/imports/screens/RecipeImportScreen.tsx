import { useState } from 'react';

import type { RecipeDraft } from '@/api';

import { RecipeReviewStep } from '../components/RecipeReviewStep';
import { RecipeSourceStep } from '../components/RecipeSourceStep';

export function RecipeImportScreen() {
  const [review, setReview] = useState<{ draft: RecipeDraft; photoUri?: string } | null>(null);
  if (review) {
    return <RecipeReviewStep {...review} />;
  }
  return <RecipeSourceStep onDraft={(draft, photoUri) => setReview({ draft, photoUri })} />;
}
