import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '@/api';
import { Button, FieldErrorText, useDestructiveConfirmations, useField } from '@/components';

import { type CourseValues, EMPTY_COURSE } from '../hooks/usePackageForm';
import { moveItem, removeItem } from '../lists';
import { CourseCard } from './CourseCard';
import { CourseSheet } from './CourseSheet';

/** `previewDishes` are newer than the form's copies when a recipe was edited while the package was open. */
export function CoursesField({ previewDishes }: { previewDishes: RecipeSummary[] }) {
  const { t } = useTranslation();
  const { confirmRemoval } = useDestructiveConfirmations();
  const { value: courses, setValue: setCourses } = useField<CourseValues[]>();
  const [isAdding, setIsAdding] = useState(false);
  const packageDishes = courses
    .flatMap((course) => course.dishes)
    .map((dish) => previewDishes.find(({ id }) => id === dish.id) ?? dish);

  /** An `index` past the end appends. A course that becomes the meal choice takes that role from any other. */
  function setCourse(index: number, course: CourseValues): void {
    const nextCourses = courses.map((other) => (course.isMealChoice ? { ...other, isMealChoice: false } : other));
    nextCourses[index] = course;
    setCourses(nextCourses);
  }

  async function removeCourse(index: number, { name, dishes }: CourseValues): Promise<void> {
    if (dishes.length === 0 || (await confirmRemoval(t('library.removeCourseTitle', { name })))) {
      setCourses(removeItem(courses, index));
    }
  }

  return (
    <>
      <FieldErrorText />
      {courses.map((course, index) => (
        <CourseCard
          key={index}
          course={course}
          packageDishes={packageDishes}
          index={index}
          rowCount={courses.length}
          onChange={(nextCourse) => setCourse(index, nextCourse)}
          onMove={(toIndex) => setCourses(moveItem(courses, index, toIndex))}
          onRemove={() => removeCourse(index, course)}
        />
      ))}
      <Button label={t('library.addCourse')} icon={Plus} variant="secondary" onPress={() => setIsAdding(true)} />
      {isAdding && (
        <CourseSheet
          course={EMPTY_COURSE}
          onChange={(course) => setCourse(courses.length, course)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
