import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { usePreviewRequestTotalQuery } from '@/api';
import { type ApiForm, Column, Text, useAnnouncement, useFormValue } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import type { Answers } from './answers';

const PREVIEW_DELAY_MS = 250;

export function RunningTotal({ form }: { form: ApiForm<Answers> }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { taxLabel } = useAccount().business;
  const answers = useFormValue(form, (values) => values);
  const [{ pricePerHead, headcount }] = useDebounce(answers, PREVIEW_DELAY_MS);
  const canPreview = pricePerHead !== '' && headcount > 0;
  const { data: totals, isError } = usePreviewRequestTotalQuery(
    canPreview ? { priceQueryRequest: { pricePerHead, headcount } } : skipToken,
  );
  const caption = t('requests.form.totalWithTax', { tax: taxLabel });
  useAnnouncement(totals && joinDetails(formatMoney(totals.gross), caption));
  if (!canPreview || isError || !totals) {
    return null;
  }
  return (
    <Column gap="none" accessible style={{ flexGrow: 1 }}>
      <Text variant="heading3" isNumeric>
        {formatMoney(totals.gross)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Column>
  );
}
