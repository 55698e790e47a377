import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api';
import { Card, Divider, SectionHeader, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

export function BookingPriceCard({ booking: { pricePerHead, totals } }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const tax = useAccount().business.taxLabel;
  return (
    <Card gap="sm">
      <SectionHeader
        title={t('booker.price')}
        detail={t('requests.form.perHead', { price: formatMoney(pricePerHead) })}
      />
      <SummaryRow label={t('requests.profit.beforeTax', { tax })} value={formatMoney(totals.net)} />
      <SummaryRow label={tax} value={formatMoney(totals.tax)} />
      <Divider />
      <SummaryRow label={t('common.total')} value={formatMoney(totals.gross)} isTotal />
    </Card>
  );
}
