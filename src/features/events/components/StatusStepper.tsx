import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, ColumnLabel, Icon, Row, Text, useLabelFit } from '@/components';
import { borderWidth, radius, spacing, useTheme } from '@/theme';

import { type EventStatus, PROGRESS_STATUSES } from '../eventStatus';

const CURRENT_LABEL_PROPS = { variant: 'badge', color: 'textPrimary' } as const;

/** `offset` is the step's distance after the current one. */
function StepMark({ offset }: { offset: number }) {
  const { color } = useTheme();
  if (offset < 0) {
    return (
      <View style={[styles.mark, { backgroundColor: color.primary }]}>
        <Icon icon={Check} color="textOnPrimary" size="badge" />
      </View>
    );
  }
  if (offset > 0) {
    return <View style={[styles.mark, { borderColor: color.borderControl, borderWidth: borderWidth.default }]} />;
  }
  return (
    <View style={styles.mark}>
      <View style={[styles.halo, { backgroundColor: color.borderFocus }]} />
      <View style={[styles.mark, { backgroundColor: color.selected }]}>
        <View style={[styles.dot, { backgroundColor: color.textOnSelected }]} />
      </View>
    </View>
  );
}

/** Names every step, or only the current one if a name is wider than its column. */
export function StatusStepper({ status }: { status: EventStatus }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const currentIndex = PROGRESS_STATUSES.indexOf(status);
  const stepCount = PROGRESS_STATUSES.length;
  const { hasOverflow, onRowLayout, onLabelLayout } = useLabelFit(stepCount);

  /** Renders half of the line that leads to the step at `index`. */
  function renderLine(index: number) {
    const backgroundColor = index <= currentIndex ? color.primary : color.border;
    return <View style={[styles.line, index > 0 && index < stepCount && { backgroundColor }]} />;
  }

  const label = t('events.progress', { status: t(`status.event.${status}`), step: currentIndex + 1, stepCount });
  return (
    <Column gap="sm" accessible role="img" aria-label={label} style={styles.stepper} onLayout={onRowLayout}>
      <Row gap="none">
        {PROGRESS_STATUSES.map((stepStatus, index) => (
          <Row key={stepStatus} gap="none" fill>
            {renderLine(index)}
            <StepMark offset={index - currentIndex} />
            {renderLine(index + 1)}
          </Row>
        ))}
      </Row>
      {hasOverflow ? (
        <Text variant="label" isCentered>
          {label}
        </Text>
      ) : (
        <Row gap="none">
          {PROGRESS_STATUSES.map((stepStatus) => (
            <ColumnLabel key={stepStatus} {...(stepStatus === status && CURRENT_LABEL_PROPS)} onLayout={onLabelLayout}>
              {t(`status.event.${stepStatus}`)}
            </ColumnLabel>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: spacing.sm, marginHorizontal: -spacing.sm },
  line: { flex: 1, height: borderWidth.focus },
  mark: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  halo: { position: 'absolute', inset: -spacing.xs, borderRadius: radius.pill, opacity: 0.25 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
