import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, FieldFrame, useField } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { borderWidth, radius, spacing, useColor } from '@/theme';

const PAD_HEIGHT = 160;

/** Keep it outside any scroll view, which would take over the strokes. */
export function SignatureField() {
  const { t } = useTranslation();
  const { SignaturePad } = useDeviceServices();
  const { value, setValue, error } = useField<string>();
  const [padKey, setPadKey] = useState(0);
  const borderColor = useColor(error ? 'danger' : 'borderControl');

  function clearDrawing(): void {
    setValue('');
    setPadKey(padKey + 1);
  }

  return (
    <FieldFrame label={t('documents.sign.signature')} help={t('documents.sign.consent')} error={error}>
      <View role="group" aria-label={t('documents.sign.signature')} style={[styles.pad, { borderColor }]}>
        <SignaturePad key={padKey} onChange={setValue} onStrokeStart={Keyboard.dismiss} />
        {Boolean(value) && (
          <View style={styles.clearButton}>
            <Button label={t('documents.sign.clear')} variant="secondary" isSmall onPress={clearDrawing} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pad: { height: PAD_HEIGHT, borderWidth: borderWidth.default, borderRadius: radius.control, overflow: 'hidden' },
  clearButton: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
