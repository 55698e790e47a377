import { FlashList } from '@shopify/flash-list';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Lead, type StageTotal, usePagedQuery } from '@/api';
import { Button, Column, Icon, Row, Skeleton, statusAppearances, Text, useRefreshControl } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { DraggableLeadCard, type LeadActions } from './DraggableLeadCard';

type StageColumnProps = {
  total: StageTotal;
  width: number;
  search?: string;
  movingLeads: Lead[];
  draggedLead?: Lead;
  isDropTarget: boolean;
  actions: LeadActions;
};

export function StageColumn({
  total,
  width,
  search,
  movingLeads,
  draggedLead,
  isDropTarget,
  actions,
}: StageColumnProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { formatWholeMoney } = useLocale();
  const query = usePagedQuery('listLeads', { stage: total.stage, search });
  const { icon, tone } = statusAppearances[`lead.${total.stage}`];
  const stageName = t(`status.lead.${total.stage}`);
  const unmovedLeads = query.currentData?.filter((lead) => !movingLeads.some(({ id }) => id === lead.id)) ?? [];
  const surface = isDropTarget
    ? { backgroundColor: color.primarySubtle, borderColor: color.borderFocus }
    : { backgroundColor: color.surfaceSunken, borderColor: color.surfaceSunken };

  function renderPlaceholder() {
    if (query.currentData) {
      return (
        <Text variant="bodySmall" color="textSecondary" isCentered style={styles.heading}>
          {t(search ? 'common.noMatches' : 'crm.emptyStage')}
        </Text>
      );
    }
    return query.error ? (
      <Button variant="plain" label={t('common.tryAgain')} onPress={query.refetch} />
    ) : (
      <Skeleton height={size.input * 2} />
    );
  }

  return (
    <Column gap="none" role="group" aria-label={stageName} style={[styles.column, surface, { width }]}>
      <Column gap="xxs" style={styles.heading}>
        <Row gap="sm">
          <Icon icon={icon} color={tone} size="inline" />
          <Text variant="title" role="heading">
            {stageName}
          </Text>
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {joinDetails(t('crm.leadCount', { count: total.count }), formatWholeMoney(total.value))}
        </Text>
      </Column>
      {isDropTarget && (
        <Row gap="xs" justify="center" style={[styles.dropZone, { borderColor: color.borderFocus }]}>
          <Icon icon={ArrowRight} color="textLink" size="inline" />
          <Text variant="label" color="textLink">
            {t('crm.moveTo', { stage: stageName })}
          </Text>
        </Row>
      )}
      <FlashList
        data={[...movingLeads.filter((lead) => lead.stage === total.stage), ...unmovedLeads]}
        keyExtractor={(lead) => lead.id}
        renderItem={({ item }) => (
          <DraggableLeadCard lead={item} isDragged={item.id === draggedLead?.id} actions={actions} />
        )}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={() => query.fetchNextPage?.()}
        refreshControl={useRefreshControl(query.refetch)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { borderRadius: radius.card, borderWidth: borderWidth.emphasis, overflow: 'hidden' },
  heading: { padding: spacing.md },
  cards: { paddingHorizontal: spacing.sm },
  dropZone: {
    minHeight: size.input,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: borderWidth.focus,
    borderStyle: 'dashed',
  },
});
