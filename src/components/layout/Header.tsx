import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { Gradient } from '../primitives/Gradient';
import { Icon } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type HeaderProps = {
  /** A node replaces the title and subtitle. */
  title: ReactNode;
  subtitle?: string;
  /** Buttons at the end of the title row, in the `header` or `headerSubtle` variant on the gradient. */
  actions?: ReactNode;
  /** Content below the title row. */
  children?: ReactNode;
  /** Editors and send screens have no gradient. */
  isPlain?: boolean;
};

/** A tab's header has a large title. Any other screen's header has a back button. */
export function Header({ title, subtitle, actions, children, isPlain }: HeaderProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const titleColor = isPlain ? 'textPrimary' : 'textOnHeader';
  return (
    <Column
      style={[
        styles.header,
        isPlain ? styles.plain : styles.curved,
        { paddingTop: useSafeAreaInsets().top + spacing.sm },
      ]}
    >
      {useIsFocused() && <StatusBar barStyle={isPlain && !theme.isDark ? 'dark-content' : 'light-content'} />}
      {!isPlain && <HeaderBackground />}
      <Row gap="sm" justify="flex-end" wrap>
        <Row gap="xs" style={styles.titleGroup}>
          {!isTabScreen && (
            <Touchable aria-label={t('common.back')} onPress={() => navigation.goBack()} style={styles.backButton}>
              <Icon icon={ChevronLeft} color={titleColor} size="navigation" />
            </Touchable>
          )}
          {typeof title === 'string' ? (
            <View style={[styles.titles, isTabScreen && styles.subtitleAbove]}>
              <Text variant={isTabScreen ? 'heading1' : 'heading3'} color={titleColor} role="heading" numberOfLines={2}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="bodySmall" color={isPlain ? 'textSecondary' : 'textOnHeader'} numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
          ) : (
            title
          )}
        </Row>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

function HeaderBackground() {
  const { textOnHeader } = useTheme().color;
  return (
    <>
      <Gradient name="header" />
      <View style={[styles.outerRing, { borderColor: textOnHeader }]} />
      <View style={[styles.innerDisc, { backgroundColor: textOnHeader }]} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screenGutter },
  plain: { paddingBottom: spacing.xs },
  curved: {
    paddingBottom: spacing.lg,
    borderBottomStartRadius: radius.header,
    borderBottomEndRadius: radius.header,
    overflow: 'hidden',
  },
  titleGroup: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minHeight: size.touchTargetMin },
  titles: { flex: 1 },
  subtitleAbove: { flexDirection: 'column-reverse' },
  backButton: {
    width: size.touchTargetMin,
    height: size.touchTargetMin,
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -spacing.md,
  },
  outerRing: {
    position: 'absolute',
    top: -115,
    end: -130,
    width: 300,
    height: 300,
    borderRadius: radius.pill,
    borderWidth: borderWidth.emphasis,
    opacity: 0.07,
  },
  innerDisc: {
    position: 'absolute',
    top: -90,
    end: -105,
    width: 250,
    height: 250,
    borderRadius: radius.pill,
    opacity: 0.04,
  },
});
