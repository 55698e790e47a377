import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import {
  type Package,
  useDeletePackageMutation,
  useDuplicatePackageMutation,
  useGetPackageQuery,
  useUpdatePackageMutation,
} from '@/api';
import { EditorLoader, useFormValue } from '@/components';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { EditorLayout } from '../components/EditorLayout';
import { ItemMenu } from '../components/ItemMenu';
import { PackageCostFooter } from '../components/PackageCostFooter';
import { PackageFields } from '../components/PackageFields';
import { useCloseEditor } from '../hooks/useCloseEditor';
import { type PackageFormOptions, usePackageCostPreview, usePackageForm } from '../hooks/usePackageForm';

export function PackageEditorScreen({ route }: ScreenProps<'PackageEditor'>) {
  const { t } = useTranslation();
  const { packageId: id, shouldPublish } = route.params ?? {};
  const query = useGetPackageQuery(id ? { id } : skipToken);
  if (!id) {
    return <PackageEditor shouldPublish={shouldPublish} />;
  }
  return (
    <EditorLoader key={id} title={t('library.editPackage')} query={query} skeleton="editor">
      {(menuPackage) => <PackageEditor menuPackage={menuPackage} shouldPublish={shouldPublish} />}
    </EditorLoader>
  );
}

function PackageEditor({ menuPackage, shouldPublish }: PackageFormOptions) {
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const { form, submit, hasUnsavedChanges } = usePackageForm({ menuPackage, shouldPublish }, () =>
    closeEditor(t('common.saved')),
  );
  const hasDishes = useFormValue(form, (values) => values.courses.some((course) => course.dishes.length > 0));
  const preview = usePackageCostPreview(form);
  const cost = (preview.data ?? menuPackage)?.cost;
  return (
    <EditorLayout
      title={t(menuPackage ? 'library.editPackage' : 'library.newPackage')}
      item={menuPackage}
      menu={menuPackage && <PackageMenu menuPackage={menuPackage} />}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={hasDishes && cost && <PackageCostFooter cost={cost} error={preview.error} />}
    >
      <PackageFields form={form} isNew={!menuPackage} previewDishes={preview.data?.dishes ?? []} />
    </EditorLayout>
  );
}

function PackageMenu({ menuPackage }: { menuPackage: Package }) {
  const navigation = useAppNavigation();
  const [duplicatePackage] = useDuplicatePackageMutation();
  const [updatePackage] = useUpdatePackageMutation();
  const [deletePackage] = useDeletePackageMutation();
  const { id } = menuPackage;
  return (
    <ItemMenu
      item={menuPackage}
      onDuplicate={async () => {
        const duplicate = await duplicatePackage({ id }).unwrap();
        navigation.replace('PackageEditor', { packageId: duplicate.id });
      }}
      onSetArchived={(isArchived) => updatePackage({ id, patchedPackageInputRequest: { isArchived } }).unwrap()}
      onDelete={() => deletePackage({ id }).unwrap()}
    />
  );
}
