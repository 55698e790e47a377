import type { PointerEvent } from 'react';

import type { SignaturePadProps } from '@/device/DeviceServices';

function extendStroke({ currentTarget: canvas, nativeEvent, buttons }: PointerEvent<HTMLCanvasElement>): void {
  const context = canvas.getContext('2d')!;
  if (buttons > 0) {
    context.lineWidth = 4;
    context.lineTo(
      (nativeEvent.offsetX * canvas.width) / canvas.clientWidth,
      (nativeEvent.offsetY * canvas.height) / canvas.clientHeight,
    );
    context.stroke();
  }
}

export function BrowserSignaturePad({ onChange, onStrokeStart }: SignaturePadProps) {
  return (
    <canvas
      width={700}
      height={360}
      style={{ width: '100%', height: '100%', background: 'white', touchAction: 'none' }}
      onPointerDown={({ currentTarget }) => {
        currentTarget.getContext('2d')!.beginPath();
        onStrokeStart?.();
      }}
      onPointerMove={extendStroke}
      onPointerUp={({ currentTarget }) => onChange(currentTarget.toDataURL())}
    />
  );
}
