import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text, useIsNarrowWindow } from '@/components';
import { borderWidth, radius, spacing, useTheme } from '@/theme';

import { type EventStatus, PROGRESS_STATUSES } from '../eventStatus';

const MAX_FONT_SCALE = 1.2;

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

export function StatusStepper({ status }: { status: EventStatus }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const currentIndex = PROGRESS_STATUSES.indexOf(status);
  const stepCount = PROGRESS_STATUSES.length;

  /** Renders half of the line that leads to the step at `index`. */
  function renderLine(index: number) {
    const backgroundColor = index <= currentIndex ? color.primary : color.border;
    return <View style={[styles.line, index > 0 && index < stepCount && { backgroundColor }]} />;
  }

  const label = t('events.progress', { status: t(`status.event.${status}`), step: currentIndex + 1, stepCount });
  return (
    <Row gap="none" align="flex-start" accessible role="img" aria-label={label} style={styles.stepper}>
      {PROGRESS_STATUSES.map((stepStatus, index) => (
        <Column key={stepStatus} gap="sm" style={styles.step}>
          <Row gap="none">
            {renderLine(index)}
            <StepMark offset={index - currentIndex} />
            {renderLine(index + 1)}
          </Row>
          {(!isNarrowWindow || index === currentIndex) && (
            <Text
              variant={index === currentIndex ? 'badge' : 'caption'}
              color={index === currentIndex ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered
            >
              {t(`status.event.${stepStatus}`)}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: spacing.sm, marginHorizontal: -spacing.sm },
  step: { flexGrow: 1, flexShrink: 1, minWidth: '16%' },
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
