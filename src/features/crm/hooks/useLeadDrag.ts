import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Lead } from '@/api';
import { useDeviceServices } from '@/device/DeviceServices';

import { type BoardGeometry } from '../boardGeometry';
import { type Stage, STAGES } from '../stages';

const EDGE_SCROLL_INTERVAL_MS = 650;

type WindowPoint = { absoluteX: number; absoluteY: number };
export type DragHandlers = {
  onDragMove: (lead: Lead, point: WindowPoint) => void;
  onDragEnd: (isDropped: boolean) => void;
};

type Drag = { lead: Lead; visibleIndex: number; edgeStep: number };
type LeadDragOptions = {
  geometry: BoardGeometry;
  firstIndex: number;
  onScroll: (firstIndex: number) => void;
  onDrop: (lead: Lead, stage: Stage) => void;
};

/** Tracks the dragged lead and the column under the finger, and scrolls while the finger rests at an edge. */
export function useLeadDrag({ geometry, firstIndex, onScroll, onDrop }: LeadDragOptions) {
  const { direction } = useDeviceServices();
  const boardRef = useRef<View>(null);
  const boardFrameRef = useRef({ x: 0, y: 0, width: 0 });
  const pointer = useSharedValue({ position: 0, y: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const targetStage = drag ? STAGES[firstIndex + drag.visibleIndex] : undefined;
  const edgeStep = drag?.edgeStep ?? 0;

  const scrollTowardsEdge = useEffectEvent(() => onScroll(firstIndex + edgeStep));
  useEffect(() => {
    if (edgeStep !== 0) {
      const timer = setInterval(() => scrollTowardsEdge(), EDGE_SCROLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [edgeStep]);

  function measureBoard(): void {
    boardRef.current?.measureInWindow((x, y, width) => {
      boardFrameRef.current = { x, y, width };
    });
  }

  const dragHandlers: DragHandlers = {
    onDragMove(lead, { absoluteX, absoluteY }) {
      const { x, y, width } = boardFrameRef.current;
      const position = direction === 'rtl' ? x + width - absoluteX : absoluteX - x;
      pointer.set({ position, y: absoluteY - y });
      const next = { lead, visibleIndex: geometry.getVisibleIndex(position), edgeStep: geometry.getEdgeStep(position) };
      setDrag((current) =>
        current?.visibleIndex === next.visibleIndex && current.edgeStep === next.edgeStep ? current : next,
      );
    },
    onDragEnd(isDropped) {
      setDrag(null);
      if (isDropped && drag && targetStage) {
        onDrop(drag.lead, targetStage);
      }
    },
  };

  return { boardRef, measureBoard, pointer, draggedLead: drag?.lead, targetStage, dragHandlers };
}
