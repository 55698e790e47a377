import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecipeSummary } from '@/api';
import { Badge, Button, Card, Icon, Row, Stepper, Text, Touchable } from '@/components';
import { size, spacing } from '@/theme';

import type { CourseValues } from '../hooks/usePackageForm';
import { moveItem, removeItem } from '../lists';
import { CourseDishesSheet } from './CourseDishesSheet';
import { CourseDishRow } from './CourseDishRow';
import { CourseSheet } from './CourseSheet';
import { type RowActions, RowActionSheet } from './RowActionSheet';

type CourseCardProps = RowActions & {
  course: CourseValues;
  /** The dishes of every course, with their current figures. */
  packageDishes: RecipeSummary[];
  onChange: (course: CourseValues) => void;
};

export function CourseCard({ course, packageDishes, onChange, ...rowActions }: CourseCardProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'course' | 'picker' | null>(null);
  const { name, dishes, selectionCount } = course;
  const otherCourseDishIds = packageDishes.map(({ id }) => id).filter((id) => !dishes.some((dish) => dish.id === id));
  const closeSheet = () => setOpenSheet(null);

  /** A choice of every dish is no choice, so the course then serves all. */
  function setDishes(nextDishes: RecipeSummary[], count = selectionCount): void {
    const hasChoice = count !== null && count < nextDishes.length;
    onChange({ ...course, dishes: nextDishes, selectionCount: hasChoice ? count : null });
  }

  return (
    <Card gap="sm" style={{ paddingVertical: spacing.sm }}>
      <Row gap="xs" justify="space-between" wrap style={styles.header}>
        <Touchable onPress={() => setOpenSheet('actions')} style={styles.title}>
          <Text variant="heading3">{name}</Text>
          <Icon icon={ChevronDown} size="inline" />
        </Touchable>
        {dishes.length > 1 && (
          <Stepper
            label={t('library.choicesIn', { name })}
            valueText={selectionCount === null ? t('library.serveAll') : t('library.chooseCount', { selectionCount })}
            value={selectionCount ?? dishes.length}
            min={1}
            max={dishes.length}
            onChange={(count) => setDishes(dishes, count)}
          />
        )}
      </Row>
      {dishes.map((dish, index) => (
        <CourseDishRow
          key={dish.id}
          dish={packageDishes.find(({ id }) => id === dish.id) ?? dish}
          index={index}
          rowCount={dishes.length}
          onMove={(toIndex) => setDishes(moveItem(dishes, index, toIndex))}
          onRemove={() => setDishes(removeItem(dishes, index))}
        />
      ))}
      <Row gap="xs" justify="space-between" wrap>
        <Button label={t('library.addDish')} icon={Plus} variant="plain" onPress={() => setOpenSheet('picker')} />
        {course.isMealChoice && <Badge label={t('library.mealChoice')} icon={Users} tone="info" />}
      </Row>
      {openSheet === 'picker' && (
        <CourseDishesSheet
          title={name}
          dishes={dishes}
          excludedIds={otherCourseDishIds}
          onChange={setDishes}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'course' && <CourseSheet course={course} onChange={onChange} onClose={closeSheet} />}
      {openSheet === 'actions' && (
        <RowActionSheet
          {...rowActions}
          title={name}
          editLabel={t('library.editCourse')}
          onEdit={() => setOpenSheet('course')}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginEnd: -spacing.sm },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs, minHeight: size.touchTargetMin },
});
