import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '@/api';
import { Card, FieldRow, FormCard, Row, useFormValue } from '@/components';
import { useAccount } from '@/state/hooks';
import { size, spacing } from '@/theme';

import type { PackageForm } from '../hooks/usePackageForm';
import { CoursesField } from './CoursesField';
import { PackageIconField } from './PackageIconField';
import { PackageTile } from './PackageTile';

type PackageFieldsProps = { form: PackageForm; isNew: boolean; previewDishes: RecipeSummary[] };

export function PackageFields({ form, isNew, previewDishes }: PackageFieldsProps) {
  const { t } = useTranslation();
  const { taxLabel } = useAccount().business;
  const icon = useFormValue(form, (values) => values.icon);
  const photo = useFormValue(form, (values) => values.photo);
  const nameField = (
    <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
  );
  return (
    <>
      {isNew && nameField}
      <Card style={{ paddingVertical: spacing.sm, paddingStart: spacing.sm }}>
        <Row>
          <PackageTile icon={icon} photo={photo} size={size.input} />
          <form.AppField name="published">
            {(field) => (
              <field.SwitchField
                label={t('status.package.published')}
                help={t(field.state.value ? 'library.publishedHelp' : 'library.draftHelp')}
                fill
              />
            )}
          </form.AppField>
        </Row>
      </Card>
      <FieldRow>
        <form.AppField name="pricePerHead">
          {(field) => (
            <field.MoneyField label={t('library.pricePerHead')} help={t('library.beforeTax', { taxLabel })} fill />
          )}
        </form.AppField>
        <form.AppField name="minGuests">
          {(field) => <field.IntegerField label={t('library.minGuests')} icon={Users} fill />}
        </form.AppField>
      </FieldRow>
      <form.AppField name="courses">{() => <CoursesField previewDishes={previewDishes} />}</form.AppField>
      <FormCard title={t('library.details')} icon={NotebookPen}>
        {!isNew && nameField}
        <form.AppField name="description">
          {(field) => (
            <field.TextField label={t('library.description')} help={t('library.descriptionHelp')} multiline />
          )}
        </form.AppField>
        <form.AppField name="photo">
          {(field) => <field.PhotoField label={t('library.photo')} purpose="package_photo" />}
        </form.AppField>
        {!photo && <form.AppField name="icon">{() => <PackageIconField />}</form.AppField>}
      </FormCard>
    </>
  );
}
