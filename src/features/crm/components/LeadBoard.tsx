import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Lead, StageTotal } from '@/api';
import { FontScaleLimit } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { spacing } from '@/theme';

import { COLUMN_GAP, getBoardGeometry } from '../boardGeometry';
import { useLeadDrag } from '../hooks/useLeadDrag';
import type { Stage } from '../stages';
import { LeadCard } from './LeadCard';
import { StageColumn } from './StageColumn';
import { StageStrip } from './StageStrip';

const SWIPE_THRESHOLD = 16;
const FLING_SECONDS = 0.15;

type LeadBoardProps = {
  totals: StageTotal[];
  search?: string;
  movingLeads: Lead[];
  onMoveLead: (lead: Lead, stage: Stage) => void;
  onOpenLead: (lead: Lead) => void;
};

/** The columns are translated, not scrolled, so that one offset serves swipes, drags and both directions. */
export function LeadBoard({ totals, search, movingLeads, onMoveLead, onOpenLead }: LeadBoardProps) {
  const window = useWindowDimensions();
  const directionSign = useDeviceServices().direction === 'rtl' ? -1 : 1;
  const [boardWidth, setBoardWidth] = useState(window.width);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const geometry = getBoardGeometry(boardWidth, window.fontScale);
  const { columnStride, columnWidth, visibleCount, clampFirstIndex } = geometry;
  const firstIndex = clampFirstIndex(requestedIndex);
  const scrollOffset = useSharedValue(0);
  const { boardRef, measureBoard, pointer, draggedLead, targetStage, dragHandlers } = useLeadDrag({
    geometry,
    firstIndex,
    onScroll: setRequestedIndex,
    onDrop: onMoveLead,
  });

  useEffect(() => scrollOffset.set(withTiming(firstIndex * columnStride)), [columnStride, firstIndex, scrollOffset]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .runOnJS(true)
    .onUpdate(({ translationX }) => scrollOffset.set(firstIndex * columnStride - directionSign * translationX))
    .onEnd(({ translationX, velocityX }) => {
      const index = clampFirstIndex(
        Math.round(firstIndex - (directionSign * (translationX + velocityX * FLING_SECONDS)) / columnStride),
      );
      scrollOffset.set(withTiming(index * columnStride));
      setRequestedIndex(index);
    });

  const columnsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -directionSign * scrollOffset.get() }] }));
  const dragPreviewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: directionSign * (pointer.get().position - columnWidth / 2) },
      { translateY: pointer.get().y - spacing.xxxl },
      { rotate: `${-4 * directionSign}deg` },
    ],
  }));

  return (
    <>
      <FontScaleLimit area="header">
        <StageStrip totals={totals} firstIndex={firstIndex} visibleCount={visibleCount} onSelect={setRequestedIndex} />
      </FontScaleLimit>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.fill, { marginBottom: useSafeAreaInsets().bottom + spacing.md }]}>
          <View
            ref={boardRef}
            onTouchStart={measureBoard}
            style={styles.fill}
            onLayout={({ nativeEvent }) => {
              setBoardWidth(nativeEvent.layout.width);
              measureBoard();
            }}
          >
            <Animated.View style={[styles.columns, { width: totals.length * columnStride }, columnsStyle]}>
              {totals.map((total) => (
                <StageColumn
                  key={total.stage}
                  total={total}
                  width={columnWidth}
                  search={search}
                  movingLeads={movingLeads}
                  draggedLead={draggedLead}
                  isDropTarget={total.stage === targetStage && total.stage !== draggedLead?.stage}
                  actions={{ ...dragHandlers, onOpen: onOpenLead, onMove: onMoveLead }}
                />
              ))}
            </Animated.View>
            {draggedLead && (
              <Animated.View aria-hidden style={[styles.dragPreview, { width: columnWidth }, dragPreviewStyle]}>
                <LeadCard lead={draggedLead} isDragPreview />
              </Animated.View>
            )}
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, marginHorizontal: spacing.screenGutter },
  dragPreview: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
