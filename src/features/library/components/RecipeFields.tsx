import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import type { Recipe, RecipeCost } from '@/api';
import { AllergenBadge, Badge, Card, Divider, FieldRow, FormCard, Row, StatusBadge, Text } from '@/components';

import { type RecipeForm, useRecipeCostPreview } from '../hooks/useRecipeForm';
import { RecipeCostCard } from './RecipeCostCard';
import { RecipeLinesCard } from './RecipeLinesCard';
import { RecipePrepFields } from './RecipePrepFields';

/** A new recipe starts with its name. A stored `recipe` has its name in the header, so it starts with its cost. */
export function RecipeFields({ form, recipe }: { form: RecipeForm; recipe?: Recipe }) {
  const { t } = useTranslation();
  const preview = useRecipeCostPreview(form);
  const cost = preview.data ?? recipe;
  const nameField = (
    <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
  );
  return (
    <>
      {!recipe && nameField}
      <RecipeCostCard cost={cost} error={preview.error} />
      <FieldRow>
        <form.AppField name="yieldPortions">
          {(field) => <field.IntegerField label={t('library.yield')} suffix={t('library.portions')} fill />}
        </form.AppField>
        <form.AppField name="sellPrice">
          {(field) => <field.MoneyField label={t('library.sellPrice')} fill />}
        </form.AppField>
      </FieldRow>
      <RecipeLinesCard form={form} costedLines={cost?.lines ?? []} />
      <Card gap="sm">
        <RecipePrepFields form={form} />
        {cost && cost.lines.length > 0 && <RecipeAllergens cost={cost} />}
      </Card>
      <FormCard title={t('library.details')} icon={NotebookPen}>
        {recipe && nameField}
        <form.AppField name="method">
          {(field) => <field.TextField label={t('library.method')} multiline />}
        </form.AppField>
        <form.AppField name="sourceUrl">
          {(field) => <field.TextField label={t('library.sourceUrl')} inputMode="url" />}
        </form.AppField>
        <form.AppField name="photo">
          {(field) => <field.PhotoField label={t('library.photo')} purpose="recipe_photo" />}
        </form.AppField>
      </FormCard>
    </>
  );
}

function RecipeAllergens({ cost: { allergens, allergensVerified } }: { cost: RecipeCost }) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="bodySmall" color="textSecondary">
          {t('library.recipeAllergens')}
        </Text>
        <Row gap="xs" wrap style={{ flexShrink: 1 }}>
          {allergens.map((allergen) => (
            <AllergenBadge key={allergen} allergen={allergen} />
          ))}
          {!allergensVerified && <StatusBadge status="flag.notVerified" />}
          {allergensVerified && allergens.length === 0 && <Badge label={t('library.noneTagged')} />}
        </Row>
      </Row>
    </>
  );
}
