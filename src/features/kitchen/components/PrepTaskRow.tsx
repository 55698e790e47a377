import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrepTask } from '@/api';
import { Badge, Column, Row, SplitRow, stationIcons, Text, Touchable, useFormatAllergens } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { iconSize, spacing, useTheme } from '@/theme';

import { useKitchenFormats } from '../hooks/useKitchenFormats';
import { useTick } from '../hooks/useTicks';
import { TaskBadges } from './TaskBadges';
import { TaskCheckbox } from './TaskCheckbox';

type PrepTaskRowProps = {
  task: PrepTask;
  /** The day that the list shows. */
  date: string;
  /** What the enclosing card already names, which the row leaves out. */
  groupedBy: 'station' | 'event';
  isPastDue: boolean;
  isNext?: boolean;
};

function EventDetails({ task: { dish, event }, date }: Pick<PrepTaskRowProps, 'task' | 'date'>) {
  const { t } = useTranslation();
  const { formatDate, toLocalDate } = useLocale();
  const serviceDay = toLocalDate(event.serviceAt) !== date && formatDate(event.serviceAt, 'weekday');
  return (
    <Text variant="bodySmall" color="textSecondary">
      {joinDetails(t('common.portionCount', { count: dish.portions }), event.title, serviceDay)}
    </Text>
  );
}

function StationDetails({ task: { dish, station } }: { task: PrepTask }) {
  const { t } = useTranslation();
  const formatAllergens = useFormatAllergens();
  const StationIcon = stationIcons[station];
  return (
    <Row gap="xs" align="flex-start">
      <View aria-hidden style={styles.stationIcon}>
        <StationIcon color={useTheme().station[station].text} size={iconSize.badge} />
      </View>
      <Text variant="bodySmall" color="textSecondary" fill>
        {joinDetails(
          t(`stations.${station}`),
          t('common.portionCount', { count: dish.portions }),
          formatAllergens(dish.allergens),
          !dish.allergensVerified && t('kitchen.allergensNotVerified'),
        )}
      </Text>
    </Row>
  );
}

export const PrepTaskRow = memo(function PrepTaskRow({ task, date, groupedBy, isPastDue, isNext }: PrepTaskRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMealChoices, formatTimeOnDay } = useKitchenFormats();
  const tick = useTick(task);
  const isFinished = tick.isDone && tick.missingPortions === 0;
  const mealChoices = formatMealChoices(task.dish);
  return (
    <Row gap="none" align="stretch">
      <TaskCheckbox label={task.dish.name} tick={tick} />
      <Touchable onPress={() => navigation.navigate('PrepTaskDetail', { taskId: task.id })} style={styles.content}>
        <SplitRow gap="sm">
          <Column gap="xxs" fill>
            <Row gap="xs" wrap>
              <Text
                variant="title"
                color={isFinished ? 'textTertiary' : undefined}
                style={[styles.title, isFinished && styles.strikethrough]}
              >
                {task.dish.name}
              </Text>
              {isNext && !isPastDue && <Badge tone="accent" label={t('kitchen.next')} />}
              <TaskBadges task={task} tick={tick} isPastDue={isPastDue} />
            </Row>
            {groupedBy === 'station' ? <EventDetails task={task} date={date} /> : <StationDetails task={task} />}
            {Boolean(mealChoices) && (
              <Text variant="caption" color="textTertiary">
                {mealChoices}
              </Text>
            )}
          </Column>
          <Column gap="xxs" align="flex-end" style={styles.timing}>
            <Text variant="buttonSmall" isNumeric>
              {formatTimeOnDay(task.startAt, date)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isFinished && !tick.isPending ? t('kitchen.done') : t('common.minutes', { minutes: task.durationMin })}
            </Text>
          </Column>
        </SplitRow>
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  title: { marginEnd: spacing.xxs },
  strikethrough: { textDecorationLine: 'line-through' },
  stationIcon: { paddingTop: spacing.xxs },
  timing: { maxWidth: '35%' },
});
