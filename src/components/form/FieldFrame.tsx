import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../primitives/fontScale';
import { Text } from '../primitives/Text';
import { ErrorMessage } from './ErrorScroller';
import { AlignedLabel } from './FieldRow';

export type FieldProps = {
  label: string;
  help?: string;
  /** Shares the width of a `FieldRow` with other fields. */
  fill?: boolean;
};

export function FieldFrame({
  label,
  help,
  error,
  fill,
  children,
}: FieldProps & { error?: string; children: ReactNode }) {
  const fillStyle = useIsLargeText() ? ({ width: '100%', flexShrink: 1 } as const) : { flex: 1 };
  const labelText = (
    <Text variant="label" color="textSecondary" aria-hidden>
      {label}
    </Text>
  );
  return (
    <View style={[{ gap: 6 }, fill && fillStyle]}>
      {fill ? <AlignedLabel>{labelText}</AlignedLabel> : labelText}
      {children}
      {error ? (
        <ErrorMessage message={error} />
      ) : (
        Boolean(help) && (
          <Text variant="bodySmall" color="textTertiary">
            {help}
          </Text>
        )
      )}
    </View>
  );
}
