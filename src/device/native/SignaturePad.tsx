import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../DeviceServices';

const CANVAS_ONLY_CSS = `
  html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad--body { border: 0; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ onChange, onStrokeStart }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      webStyle={CANVAS_ONLY_CSS}
      onBegin={onStrokeStart}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={onChange}
    />
  );
}
