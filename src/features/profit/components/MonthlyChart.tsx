import { useTranslation } from 'react-i18next';

import type { MonthReport } from '@/api';
import { Column, Row, Text } from '@/components';
import { useLocale } from '@/i18n';

import { type Bar, getResultPart } from '../chartLayout';
import { useLabelFit } from '../hooks/useLabelFit';
import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';
import { LegendSwatch } from './LegendSwatch';

const PLOT_HEIGHT = 128;

/** Each month's profit is drawn over its revenue. If the labels would overlap, every second month has one. */
export function MonthlyChart({ months }: { months: MonthReport[] }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { hasOverflow, onChartLayout, onLabelLayout } = useLabelFit(months.length);
  const bars = months.flatMap(({ figures }, columnIndex): Bar[] =>
    figures.eventCount === 0
      ? []
      : [
          { part: 'revenue', columnIndex, from: 0, to: Number(figures.revenue) },
          { part: getResultPart(figures.profit), columnIndex, from: 0, to: Number(figures.profit) },
        ],
  );
  return (
    <Column gap="sm" accessible role="img" aria-label={t('profit.reports.chart')}>
      <BarPlot bars={bars} columnCount={months.length} height={PLOT_HEIGHT} />
      <Row gap="none" onLayout={onChartLayout}>
        {months.map(({ month }, index) => (
          <ChartLabel key={month} onLayout={onLabelLayout}>
            {(!hasOverflow || index % 2 === 1) && formatDate(month, 'monthNarrow')}
          </ChartLabel>
        ))}
      </Row>
      <Row gap="lg" justify="center" wrap>
        {[...new Set(bars.map(({ part }) => part))].map((part) => (
          <Row key={part} gap="xs">
            <LegendSwatch part={part} />
            <Text variant="caption" color="textSecondary">
              {t(`profit.parts.${part}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
