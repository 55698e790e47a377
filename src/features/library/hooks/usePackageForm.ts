import { useTranslation } from 'react-i18next';

import {
  type CostedCourse,
  type Package,
  type PackageCostPreview,
  useCreatePackageMutation,
  usePreviewPackageCostQuery,
  useUpdatePackageMutation,
} from '@/api';
import { type ApiForm, useApiForm, useFormValue } from '@/components';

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

export type PackageForm = ApiForm<ReturnType<typeof buildValues>>;

function buildCourseRequest({ selectionCount, isMealChoice, dishes }: CourseValues) {
  return { selectionCount, isMealChoice, recipeIds: dishes.map((dish) => dish.id) };
}

/** Submitting updates `menuPackage`, or creates it if it has no `id`. */
export function usePackageForm(menuPackage: Partial<Package>, onSaved: () => void) {
  const { t } = useTranslation();
  const [createPackage] = useCreatePackageMutation();
  const [updatePackage] = useUpdatePackageMutation();
  return useApiForm({
    defaultValues: buildValues(menuPackage, t('library.courseNames.main')),
    async onSubmit({ photo, courses, pricePerHead, ...values }) {
      const body = {
        ...values,
        pricePerHead: pricePerHead || '0',
        photoId: photo?.id ?? null,
        courses: courses.map((course) => ({ name: course.name, ...buildCourseRequest(course) })),
      };
      const request = menuPackage.id
        ? updatePackage({ id: menuPackage.id, patchedPackageInputRequest: body })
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
