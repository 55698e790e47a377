import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { buildWaterfallBars, createVerticalScale, type ProfitAmounts, type ProfitPart } from '../chartLayout';
import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';

const PLOT_HEIGHT = 148;

export function WaterfallChart({ amounts }: { amounts: ProfitAmounts }) {
  const { t } = useTranslation();
  const { formatList, formatWholeMoney } = useLocale();
  const bars = buildWaterfallBars(amounts);
  const getY = createVerticalScale(bars, PLOT_HEIGHT);

  function formatAmount(part: ProfitPart): string {
    if (part === 'profit' || part === 'loss') {
      return formatWholeMoney(amounts.profit);
    }
    return formatWholeMoney(part === 'revenue' ? amounts.revenue : 0 - Number(amounts[part]));
  }

  const description = formatList(bars.map(({ part }) => `${t(`profit.parts.${part}`)} ${formatAmount(part)}`));
  return (
    <Column gap="sm" accessible role="img" aria-label={description} style={styles.chart}>
      <BarPlot bars={bars} columnCount={bars.length} height={PLOT_HEIGHT} hasConnectors />
      <Row gap="none" align="flex-start" style={StyleSheet.absoluteFill}>
        {bars.map(({ part, from, to }) => (
          <ChartLabel key={part} variant="badge" color="textPrimary" style={{ marginTop: getY(Math.max(from, to)) }}>
            {formatAmount(part)}
          </ChartLabel>
        ))}
      </Row>
      <Row gap="none">
        {bars.map(({ part }) => (
          <ChartLabel key={part}>{t(`profit.parts.${part}`)}</ChartLabel>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.xl, marginHorizontal: -spacing.sm },
});
