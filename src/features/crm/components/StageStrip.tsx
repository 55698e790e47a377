import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StageTotal } from '@/api';
import { ScrollingRow, Text, Touchable } from '@/components';
import { useLocale } from '@/i18n';
import { radius, size, spacing, useTheme } from '@/theme';

type StageStripProps = {
  totals: StageTotal[];
  firstIndex: number;
  visibleCount: number;
  onSelect: (index: number) => void;
};

/** The count of every stage, with the columns on screen highlighted. */
export function StageStrip({ totals, firstIndex, visibleCount, onSelect }: StageStripProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { formatNumber } = useLocale();
  const lastIndex = firstIndex + visibleCount - 1;
  return (
    <View style={styles.strip}>
      <ScrollingRow role="tablist" gap="none">
        {totals.map(({ stage, count }, index) => {
          const isVisible = index >= firstIndex && index <= lastIndex;
          return (
            <Touchable
              key={stage}
              role="tab"
              aria-selected={isVisible}
              onPress={() => onSelect(index)}
              style={[
                styles.tab,
                isVisible && { backgroundColor: color.selected },
                index === firstIndex && styles.first,
                index === lastIndex && styles.last,
              ]}
            >
              <Text variant="heading3" color={isVisible ? 'textOnSelected' : 'textPrimary'}>
                {formatNumber(count)}
              </Text>
              <Text variant="caption" color={isVisible ? 'textOnSelected' : 'textSecondary'}>
                {t(`status.lead.${stage}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.screenGutter, paddingVertical: spacing.md },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touchTargetMin,
    minHeight: size.input,
    paddingHorizontal: spacing.xs,
  },
  first: { borderTopStartRadius: radius.control, borderBottomStartRadius: radius.control },
  last: { borderTopEndRadius: radius.control, borderBottomEndRadius: radius.control },
});
