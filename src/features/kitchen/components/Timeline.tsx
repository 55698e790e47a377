import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventBriefing, RunSheetItem } from '@/api';
import { Column, Icon, Row, Text, Touchable } from '@/components';
import { useLocale } from '@/i18n';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

type StepProps = {
  title: string;
  startAt: string;
  serviceAt: string;
  isService: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress?: () => void;
};

function StepMarker({ isService, isFirst, isLast }: Pick<StepProps, 'isService' | 'isFirst' | 'isLast'>) {
  const { color } = useTheme();
  const marker = isService
    ? [styles.serviceMarker, { backgroundColor: color.primary, borderColor: color.primarySubtle }]
    : { borderColor: color.borderControl };
  return (
    <View aria-hidden style={styles.markerColumn}>
      <View style={[styles.line, !isFirst && { backgroundColor: color.border }]} />
      <View style={[styles.marker, marker]} />
      <View style={[styles.line, !isLast && { backgroundColor: color.border }]} />
    </View>
  );
}

function Step({ title, startAt, serviceAt, onPress, ...markerProps }: StepProps) {
  const { formatDate, formatTime, toLocalDate } = useLocale();
  const row = (
    <Row gap="sm" style={styles.step}>
      <Column gap="none" style={styles.time}>
        {toLocalDate(startAt) !== toLocalDate(serviceAt) && (
          <Text variant="caption" color="textSecondary">
            {formatDate(startAt, 'weekday')}
          </Text>
        )}
        <Text variant={markerProps.isService ? 'buttonSmall' : 'bodyStrong'} isNumeric>
          {formatTime(startAt)}
        </Text>
      </Column>
      <StepMarker {...markerProps} />
      <Text variant={markerProps.isService ? 'buttonSmall' : 'body'} fill style={styles.title}>
        {title}
      </Text>
      {onPress && <Icon icon={Pencil} size="inline" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

/** The steps of a run sheet, before and after the service. */
export function Timeline({ briefing, onEdit }: { briefing: EventBriefing; onEdit?: (item: RunSheetItem) => void }) {
  const { t } = useTranslation();
  const { event, runSheetItems } = briefing;
  const service: RunSheetItem = { id: event.id, title: t('kitchen.service'), offsetMin: 0, startAt: event.serviceAt };
  const items = [
    ...runSheetItems.filter((item) => item.offsetMin < 0),
    service,
    ...runSheetItems.filter((item) => item.offsetMin >= 0),
  ];
  return (
    <View>
      {items.map((item, index) => (
        <Step
          key={item.id}
          title={item.title}
          startAt={item.startAt}
          serviceAt={event.serviceAt}
          isService={item === service}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onPress={onEdit && item !== service ? () => onEdit(item) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: size.touchTargetMin },
  time: { minWidth: '19%' },
  title: { paddingVertical: spacing.xs },
  markerColumn: { alignSelf: 'stretch', alignItems: 'center', width: spacing.xl },
  line: { flex: 1, width: borderWidth.focus },
  marker: { width: spacing.md, height: spacing.md, borderRadius: radius.pill, borderWidth: borderWidth.focus },
  serviceMarker: { width: spacing.xl, height: spacing.xl, borderWidth: spacing.xs },
});
