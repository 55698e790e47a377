import { skipToken } from '@reduxjs/toolkit/query';
import Import from 'lucide-react-native/icons/import';
import { useTranslation } from 'react-i18next';

import {
  type Recipe,
  useDeleteRecipeMutation,
  useDuplicateRecipeMutation,
  useGetRecipeQuery,
  useUpdateRecipeMutation,
} from '@/api';
import { Button, EditorLoader } from '@/components';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { EditorLayout } from '../components/EditorLayout';
import { ItemMenu } from '../components/ItemMenu';
import { RecipeFields } from '../components/RecipeFields';
import { useCloseEditor } from '../hooks/useCloseEditor';
import { useRecipeForm } from '../hooks/useRecipeForm';

export function RecipeEditorScreen({ route }: ScreenProps<'RecipeEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.recipeId;
  const query = useGetRecipeQuery(id ? { id } : skipToken);
  if (!id) {
    return <RecipeEditor sourceUrl={route.params?.sourceUrl} />;
  }
  return (
    <EditorLoader key={id} title={t('library.editRecipe')} query={query} skeleton="editor">
      {(recipe) => <RecipeEditor recipe={recipe} />}
    </EditorLoader>
  );
}

function RecipeEditor({ recipe, sourceUrl }: { recipe?: Recipe; sourceUrl?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeEditor = useCloseEditor();
  const { form, submit, hasUnsavedChanges } = useRecipeForm(recipe ?? { sourceUrl }, () =>
    closeEditor(t('common.saved')),
  );
  return (
    <EditorLayout
      title={t(recipe ? 'library.editRecipe' : 'library.newRecipe')}
      item={recipe}
      menu={recipe && <RecipeMenu recipe={recipe} />}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
    >
      {!recipe && !sourceUrl && (
        <Button
          label={t('library.importRecipe')}
          icon={Import}
          variant="secondary"
          isSmall
          onPress={() => navigation.replace('RecipeImport')}
        />
      )}
      <RecipeFields form={form} recipe={recipe} />
    </EditorLayout>
  );
}

function RecipeMenu({ recipe }: { recipe: Recipe }) {
  const navigation = useAppNavigation();
  const [duplicateRecipe] = useDuplicateRecipeMutation();
  const [updateRecipe] = useUpdateRecipeMutation();
  const [deleteRecipe] = useDeleteRecipeMutation();
  const { id } = recipe;
  return (
    <ItemMenu
      item={recipe}
      onDuplicate={async () => {
        const duplicate = await duplicateRecipe({ id }).unwrap();
        navigation.replace('RecipeEditor', { recipeId: duplicate.id });
      }}
      onSetArchived={(isArchived) => updateRecipe({ id, patchedRecipeInputRequest: { isArchived } }).unwrap()}
      onDelete={() => deleteRecipe({ id }).unwrap()}
    />
  );
}
