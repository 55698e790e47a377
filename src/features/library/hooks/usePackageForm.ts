import { useTranslation } from 'react-i18next';

import {
  type CostedCourse,
  type Package,
  type PackageCostPreview,
  useCreatePackageMutation,
  usePreviewPackageCostQuery,
  useUpdatePackageMutation,
} from '@/api';
import { type ApiForm, pickChanges, useApiForm, useFormValue } from '@/components';

import { useDebouncedRequest } from './useDebouncedRequest';

export type CourseValues = Omit<CostedCourse, 'id'>;

export const EMPTY_COURSE: CourseValues = { name: '', selectionCount: null, isMealChoice: false, dishes: [] };

function buildValues(menuPackage: Partial<Package>, firstCourseName: string) {
  const courses: CourseValues[] = menuPackage.courses ?? [{ ...EMPTY_COURSE, name: firstCourseName }];
  return {
    name: menuPackage.name ?? '',
    description: menuPackage.description ?? '',
    icon: menuPackage.icon ?? 'utensils',
    photo: menuPackage.photo ?? null,
    pricePerHead: menuPackage.pricePerHead ?? '',
    minGuests: menuPackage.minGuests ?? 1,
    published: menuPackage.published ?? false,
    courses,
  };
}

type PackageValues = ReturnType<typeof buildValues>;
export type PackageForm = ApiForm<PackageValues>;

function buildCourseRequest({ selectionCount, isMealChoice, dishes }: CourseValues) {
  return { selectionCount, isMealChoice, recipeIds: dishes.map((dish) => dish.id) };
}

function buildRequest({ photo, courses, pricePerHead, ...values }: PackageValues) {
  return {
    ...values,
    pricePerHead: pricePerHead || '0',
    photoId: photo?.id ?? null,
    courses: courses.map((course) => ({ name: course.name, ...buildCourseRequest(course) })),
  };
}

export type PackageFormOptions = { menuPackage?: Package; shouldPublish?: boolean };

/** Submitting updates `menuPackage`, or creates a package without it. */
export function usePackageForm({ menuPackage, shouldPublish }: PackageFormOptions, onSaved: () => void) {
  const { t } = useTranslation();
  const [createPackage] = useCreatePackageMutation();
  const [updatePackage] = useUpdatePackageMutation();
  return useApiForm({
    defaultValues: buildValues(
      { ...menuPackage, published: shouldPublish || menuPackage?.published },
      t('library.courseNames.main'),
    ),
    async onSubmit(values, savedValues) {
      const body = buildRequest(values);
      const changes = pickChanges(body, buildRequest(savedValues));
      if (shouldPublish) {
        changes.published = body.published; // The switch did not start from the stored value.
      }
      const request = menuPackage
        ? updatePackage({ id: menuPackage.id, patchedPackageInputRequest: changes })
        : createPackage({ packageInputRequest: body });
      await request.unwrap();
      onSaved();
    },
  });
}

export function usePackageCostPreview(form: PackageForm): { data?: PackageCostPreview; error?: unknown } {
  const pricePerHead = useFormValue(form, (values) => values.pricePerHead);
  const courses = useFormValue(form, (values) => values.courses);
  const packageCostInputRequest = useDebouncedRequest({
    pricePerHead: pricePerHead || '0',
    courses: courses.map(buildCourseRequest),
  });
  return usePreviewPackageCostQuery({ packageCostInputRequest });
}
