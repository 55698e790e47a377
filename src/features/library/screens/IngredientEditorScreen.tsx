import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import {
  type Ingredient,
  useDeleteIngredientMutation,
  useDuplicateIngredientMutation,
  useGetIngredientQuery,
  useUpdateIngredientMutation,
} from '@/api';
import { EditorLoader } from '@/components';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { EditorLayout } from '../components/EditorLayout';
import { IngredientFields } from '../components/IngredientFields';
import { ItemMenu } from '../components/ItemMenu';
import { useCloseEditor } from '../hooks/useCloseEditor';
import { useIngredientForm } from '../hooks/useIngredientForm';

export function IngredientEditorScreen({ route }: ScreenProps<'IngredientEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.ingredientId;
  const query = useGetIngredientQuery(id ? { id } : skipToken);
  if (!id) {
    return <IngredientEditor />;
  }
  return (
    <EditorLoader key={id} title={t('library.editIngredient')} query={query}>
      {(ingredient) => <IngredientEditor ingredient={ingredient} />}
    </EditorLoader>
  );
}

function IngredientEditor({ ingredient }: { ingredient?: Ingredient }) {
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const { form, submit, hasUnsavedChanges } = useIngredientForm(ingredient ?? {}, () => closeEditor(t('common.saved')));
  return (
    <EditorLayout
      title={t(ingredient ? 'library.editIngredient' : 'library.newIngredient')}
      item={ingredient}
      menu={ingredient && <IngredientMenu ingredient={ingredient} />}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
    >
      <IngredientFields form={form} />
    </EditorLayout>
  );
}

function IngredientMenu({ ingredient }: { ingredient: Ingredient }) {
  const navigation = useAppNavigation();
  const [duplicateIngredient] = useDuplicateIngredientMutation();
  const [updateIngredient] = useUpdateIngredientMutation();
  const [deleteIngredient] = useDeleteIngredientMutation();
  const { id } = ingredient;
  return (
    <ItemMenu
      item={ingredient}
      onDuplicate={async () => {
        const duplicate = await duplicateIngredient({ id }).unwrap();
        navigation.replace('IngredientEditor', { ingredientId: duplicate.id });
      }}
      onSetArchived={(isArchived) => updateIngredient({ id, patchedIngredientRequest: { isArchived } }).unwrap()}
      onDelete={() => deleteIngredient({ id }).unwrap()}
    />
  );
}
