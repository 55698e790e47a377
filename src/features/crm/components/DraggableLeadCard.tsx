import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Lead } from '@/api';
import { Touchable } from '@/components';
import { spacing } from '@/theme';

import type { DragHandlers } from '../hooks/useLeadDrag';
import { type Stage, STAGES } from '../stages';
import { LeadCard } from './LeadCard';

const LONG_PRESS_MS = 300;

export type LeadActions = DragHandlers & { onOpen: (lead: Lead) => void; onMove: (lead: Lead, stage: Stage) => void };

/** A long press starts a drag. Screen readers get a "Move to" action per stage instead. */
export function DraggableLeadCard({
  lead,
  isDragged,
  actions,
}: {
  lead: Lead;
  isDragged: boolean;
  actions: LeadActions;
}) {
  const { t } = useTranslation();
  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart((point) => actions.onDragMove(lead, point))
    .onUpdate((point) => actions.onDragMove(lead, point))
    .onEnd((_point, isDropped) => actions.onDragEnd(isDropped));
  const moveActions = STAGES.filter((stage) => stage !== lead.stage).map((stage) => ({
    name: stage,
    label: t('crm.moveTo', { stage: t(`status.lead.${stage}`) }),
  }));
  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.container, isDragged && styles.dragSource]}>
        <Touchable
          onPress={() => actions.onOpen(lead)}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) => actions.onMove(lead, nativeEvent.actionName as Stage)}
        >
          <LeadCard lead={lead} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
  dragSource: { opacity: 0.25 },
});
