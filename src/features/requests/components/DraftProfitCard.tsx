import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfitAndLoss, QuoteRequestDetail } from '@/api';
import { Badge, Card, Divider, Row, SectionHeader, SummaryRow, Text } from '@/components';
import { COST_PARTS, IncompleteCostNotice, LegendSwatch } from '@/features/profit';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';
import { radius, spacing, useTheme } from '@/theme';

import { useMarginLabel } from '../hooks/useMarginLabel';

function RevenueBar({ figures }: { figures: ProfitAndLoss }) {
  const { chart } = useTheme();
  const parts = [...COST_PARTS, 'profit' as const].filter((part) => Number(figures[part]) > 0);
  return (
    <Row gap="xxs" align="stretch" aria-hidden style={styles.bar}>
      {parts.map((part) => (
        <View key={part} style={{ flexGrow: Number(figures[part]), backgroundColor: chart[part] }} />
      ))}
    </Row>
  );
}

export function DraftProfitCard({ request }: { request: QuoteRequestDetail }) {
  const { t } = useTranslation();
  const { formatDeduction, formatMoney } = useLocale();
  const { taxLabel } = useAccount().business;
  const { draftProfit, hasCostHistory, isCostIncomplete } = request.review;
  const margin = useMarginLabel(request.review);
  return (
    <Card gap="sm">
      <SectionHeader title={t('requests.profit.title')} detail={t('requests.profit.beforeTax', { tax: taxLabel })} />
      <SummaryRow
        label={t('requests.profit.revenue', { headcount: request.headcount, price: formatMoney(request.pricePerHead) })}
        value={formatMoney(draftProfit.revenue)}
      />
      <RevenueBar figures={draftProfit} />
      {COST_PARTS.filter((part) => part === 'food' || hasCostHistory).map((part) => (
        <SummaryRow
          key={part}
          label={part === 'food' ? t('profit.parts.food') : t(`requests.profit.${part}`)}
          value={formatDeduction(draftProfit[part])}
          leading={<LegendSwatch part={part} />}
        />
      ))}
      <Divider />
      <Row gap="sm" justify="space-between" wrap accessible>
        <Row gap="sm" wrap style={styles.profitLabel}>
          <LegendSwatch part={Number(draftProfit.profit) < 0 ? 'loss' : 'profit'} />
          <Text variant="title">{t('profit.parts.profit')}</Text>
          {margin && <Badge {...margin} />}
        </Row>
        <Text variant="heading2" isNumeric>
          {formatMoney(draftProfit.profit)}
        </Text>
      </Row>
      {isCostIncomplete && <IncompleteCostNotice dishNames={draftProfit.incompleteDishNames} />}
      {!hasCostHistory && (
        <Text variant="bodySmall" color="textSecondary">
          {t('requests.profit.noHistory')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.pill, overflow: 'hidden' },
  profitLabel: { flexShrink: 1 },
});
