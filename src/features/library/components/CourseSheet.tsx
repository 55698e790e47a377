import { useTranslation } from 'react-i18next';

import { Button, ChipRow, Sheet, useApiForm, useConfirmDiscard, useFormValue } from '@/components';

import type { CourseValues } from '../hooks/usePackageForm';

const SUGGESTED_NAMES = ['starter', 'main', 'sides', 'dessert', 'canapes'] as const;

type CourseSheetProps = { course: CourseValues; onChange: (course: CourseValues) => void; onClose: () => void };

export function CourseSheet({ course, onChange, onClose }: CourseSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { name: course.name, isMealChoice: course.isMealChoice },
    onSubmit(values) {
      onChange({ ...course, ...values });
      onClose();
    },
  });
  const name = useFormValue(form, (values) => values.name);
  const suggestions = SUGGESTED_NAMES.map((key): string => t(`library.courseNames.${key}`));
  return (
    <Sheet
      title={t(course.name ? 'library.editCourse' : 'library.addCourse')}
      shouldClose={hasUnsavedChanges ? confirmDiscard : undefined}
      onClose={onClose}
      footer={<Button label={t('common.done')} isDisabled={name.trim() === ''} onPress={submit} />}
    >
      <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
      <ChipRow
        options={suggestions.map((label) => ({ value: label, label }))}
        value={name}
        onChange={(suggestion) => form.setFieldValue('name', suggestion)}
      />
      <form.AppField name="isMealChoice">
        {(field) => <field.SwitchField label={t('library.mealChoice')} help={t('library.mealChoiceHelp')} />}
      </form.AppField>
    </Sheet>
  );
}
