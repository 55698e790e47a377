import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, useLabelFit } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { buildWaterfallBars, type ProfitAmounts, type ProfitPart } from '../chartLayout';
import { WaterfallColumns } from './WaterfallColumns';
import { WaterfallRows } from './WaterfallRows';

/** Draws columns, or rows if the text is large or a label is wider than its column. */
export function WaterfallChart({ amounts }: { amounts: ProfitAmounts }) {
  const { t } = useTranslation();
  const { formatList, formatWholeMoney } = useLocale();

  function formatAmount(part: ProfitPart): string {
    if (part === 'profit' || part === 'loss') {
      return formatWholeMoney(amounts.profit);
    }
    return formatWholeMoney(part === 'revenue' ? amounts.revenue : 0 - Number(amounts[part]));
  }

  const bars = buildWaterfallBars(amounts).map((bar) => ({
    ...bar,
    name: t(`profit.parts.${bar.part}`),
    amountText: formatAmount(bar.part),
  }));
  const { hasOverflow, onRowLayout, onLabelLayout } = useLabelFit(bars.length);
  const shouldDrawRows = useIsLargeText() || hasOverflow;
  const description = formatList(bars.map(({ name, amountText }) => `${name} ${amountText}`));
  return (
    <View accessible role="img" aria-label={description} style={styles.chart} onLayout={onRowLayout}>
      {shouldDrawRows ? <WaterfallRows bars={bars} /> : <WaterfallColumns bars={bars} onLabelLayout={onLabelLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: -spacing.sm } });
