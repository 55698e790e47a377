import { useTranslation } from 'react-i18next';

import type { MonthReport } from '@/api';
import { Column, ColumnLabel, Row, Text, useLabelFit } from '@/components';
import { useLocale } from '@/i18n';

import { type Bar, getResultPart } from '../chartLayout';
import { BarPlot } from './BarPlot';
import { LegendSwatch } from './LegendSwatch';

const PLOT_HEIGHT = 128;
const GRID_RATIOS = [0.25, 0.5, 0.75, 1];

/** Each month's profit is drawn over its revenue. If the labels would overlap, every second month has one. */
export function MonthlyChart({ months }: { months: MonthReport[] }) {
  const { t } = useTranslation();
  const { formatDate, formatWholeMoney } = useLocale();
  const { hasOverflow, onRowLayout, onLabelLayout } = useLabelFit(months.length);
  const bars = months.flatMap(({ figures }, columnIndex): Bar[] =>
    figures.eventCount === 0
      ? []
      : [
          { part: 'revenue', columnIndex, from: 0, to: Number(figures.revenue) },
          { part: getResultPart(figures.profit), columnIndex, from: 0, to: Number(figures.profit) },
        ],
  );
  const maxValue = Math.max(0, ...bars.map(({ to }) => to));
  return (
    <Column gap="sm" accessible role="img" aria-label={t('profit.reports.chart')}>
      <Column gap="xxs">
        <Text variant="caption" color="textTertiary">
          {formatWholeMoney(maxValue)}
        </Text>
        <BarPlot
          bars={bars}
          columnCount={months.length}
          height={PLOT_HEIGHT}
          gridValues={GRID_RATIOS.map((ratio) => ratio * maxValue)}
        />
      </Column>
      <Row gap="none" onLayout={onRowLayout}>
        {months.map(({ month }, index) => (
          <ColumnLabel key={month} onLayout={onLabelLayout}>
            {(!hasOverflow || index % 2 === 1) && formatDate(month, 'monthNarrow')}
          </ColumnLabel>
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
