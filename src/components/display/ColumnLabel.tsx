import { StyleSheet } from 'react-native';

import { Column } from '../primitives/Stack';
import { Text, type TextProps } from '../primitives/Text';

const MAX_FONT_SCALE = 1.2;

/** A label centred on one of a `Row`'s equal columns. It may overflow it, so `onLayout` reports its full width. */
export function ColumnLabel(props: TextProps) {
  return (
    <Column align="center" fill>
      <Column align="center" style={styles.track}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ track: { width: '200%' } });
