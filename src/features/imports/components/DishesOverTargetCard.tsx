import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DishOverTarget } from '@/api';
import { Button, Card, Icon, Row, Text } from '@/components';
import { useLocale } from '@/i18n';

const COLLAPSED_DISH_COUNT = 4;

export function DishesOverTargetCard({ dishes }: { dishes: DishOverTarget[] }) {
  const { t } = useTranslation();
  const { formatPercent } = useLocale();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_DISH_COUNT);
  return (
    <Card tone="warning" gap="sm">
      <Row gap="sm">
        <Icon icon={TriangleAlert} color="warning" />
        <Text variant="title" color="warning" role="heading" fill>
          {t('imports.overTarget', { count: dishes.length })}
        </Text>
      </Row>
      {dishes.slice(0, visibleCount).map(({ id, name, previousPercent, percent }) => (
        <Row key={id} gap="xs" justify="space-between" wrap>
          <Text>{name}</Text>
          <Row gap="xs">
            <Text color="textSecondary" isNumeric>
              {formatPercent(previousPercent)}
            </Text>
            <Icon icon={ArrowRight} size="badge" />
            <Text variant="bodyStrong" color="warning" isNumeric>
              {formatPercent(percent)}
            </Text>
          </Row>
        </Row>
      ))}
      {dishes.length > visibleCount && (
        <Button label={t('imports.showAll')} variant="surface" isSmall onPress={() => setVisibleCount(dishes.length)} />
      )}
    </Card>
  );
}
