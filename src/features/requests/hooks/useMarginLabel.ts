import { useTranslation } from 'react-i18next';

import type { RequestReviewSummary } from '@/api';
import { useLocale } from '@/i18n';
import type { Tone } from '@/theme';

/** Returns null without a margin. An incomplete cost replaces the margin, which it would overstate. */
export function useMarginLabel(review: RequestReviewSummary | null): { label: string; tone: Tone } | null {
  const { t } = useTranslation();
  const { formatWholePercent } = useLocale();
  if (!review || review.marginPercent === null) {
    return null;
  }
  if (review.isCostIncomplete) {
    return { label: t('status.flag.costIncomplete'), tone: 'warning' };
  }
  const percent = formatWholePercent(review.marginPercent);
  return {
    label: t(review.hasCostHistory ? 'requests.margin.estimated' : 'requests.margin.afterFood', { percent }),
    tone: Number(review.marginPercent) < 0 ? 'danger' : 'success',
  };
}
