import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame, Row, Touchable, useField } from '@/components';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { PACKAGE_ICONS, type PackageIcon, PackageTile } from './PackageTile';

export function PackageIconField() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { value, setValue } = useField<PackageIcon>();
  return (
    <FieldFrame label={t('library.icon')}>
      <Row gap="none" wrap role="radiogroup" aria-label={t('library.icon')}>
        {PACKAGE_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`library.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => setValue(icon)}
            style={[styles.option, { borderColor: icon === value ? color.borderFocus : color.surface }]}
          >
            <PackageTile icon={icon} size={size.touchTargetMin} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { padding: spacing.xxs, borderRadius: radius.control, borderWidth: borderWidth.focus },
});
