import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AllergenMatrix } from '@/api';
import { allergenIcons, Column, Icon, Row, Text } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { joinDetails } from '@/i18n';

import { MatrixLine } from './MatrixLine';

export function MatrixHeader({ matrix }: { matrix: AllergenMatrix }) {
  const { t } = useTranslation();
  // A rotation does not affect layout, so the longest label's measured width sets the header's height.
  const [labelLength, setLabelLength] = useState(0);
  const rotate = useDeviceServices().direction === 'rtl' ? '90deg' : '-90deg';
  const title = t('common.dishCount', { count: matrix.rows.length });
  const details = [t('common.guestCount', { count: matrix.headcount }), t('guests.matrix.fdaList')];
  return (
    <MatrixLine
      columns={matrix.columns}
      description={joinDetails(title, ...details)}
      renderCell={({ allergen, guestCount }) => {
        const color = guestCount > 0 ? 'danger' : 'textSecondary';
        return (
          <>
            <Column justify="center" style={{ height: labelLength }}>
              <Row style={{ width: labelLength, transform: [{ rotate }] }}>
                <View style={styles.labelTrack}>
                  <Text
                    variant={guestCount > 0 ? 'badge' : 'caption'}
                    color={color}
                    onLayout={({ nativeEvent }) =>
                      setLabelLength((length) => Math.max(length, nativeEvent.layout.width))
                    }
                  >
                    {t(`allergenNames.${allergen}`)}
                  </Text>
                </View>
              </Row>
            </Column>
            <Icon icon={allergenIcons[allergen]} color={color} size="inline" />
          </>
        );
      }}
    >
      <Text variant="heading3">{title}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      ))}
    </MatrixLine>
  );
}

const styles = StyleSheet.create({
  // Wider than any label, so that the label is measured on one line.
  labelTrack: { width: 320, flexDirection: 'row', pointerEvents: 'none' },
});
