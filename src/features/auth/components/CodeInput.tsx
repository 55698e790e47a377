import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';

import { useTextStyle } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

export const CODE_LENGTH = 6;

export function CodeInput({ onChange }: { onChange: (code: string) => void }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { direction } = useDeviceServices();
  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      onTextChange={onChange}
      focusColor={color.borderFocus}
      textInputProps={{ accessibilityLabel: t('auth.code') }}
      theme={{
        // Digits read left to right in every language.
        containerStyle: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', gap: spacing.sm },
        pinCodeContainerStyle: {
          flex: 1,
          width: 'auto',
          height: 'auto',
          minHeight: size.input + spacing.sm,
          borderRadius: radius.control,
          borderColor: color.borderControl,
          backgroundColor: color.surface,
        },
        focusedPinCodeContainerStyle: { borderWidth: borderWidth.focus },
        pinCodeTextStyle: { ...useTextStyle('heading1'), color: color.textPrimary },
      }}
    />
  );
}
