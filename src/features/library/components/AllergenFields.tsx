import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import {
  type Allergen,
  allergenIcons,
  ALLERGENS,
  Chip,
  Row,
  SectionHeader,
  StatusBadge,
  useFormValue,
} from '@/components';

import type { IngredientForm } from '../hooks/useIngredientForm';

export function AllergenFields({ form }: { form: IngredientForm }) {
  const { t } = useTranslation();
  const allergens = useFormValue(form, (values) => values.allergens);
  const isVerified = useFormValue(form, (values) => values.allergensVerified);
  const hasNone = isVerified && allergens.length === 0;

  function setAllergens(nextAllergens: Allergen[], nextIsVerified: boolean): void {
    form.setFieldValue('allergens', nextAllergens);
    form.setFieldValue('allergensVerified', nextIsVerified);
  }

  function toggleAllergen(allergen: Allergen): void {
    const otherAllergens = allergens.filter((candidate) => candidate !== allergen);
    setAllergens(allergens.includes(allergen) ? otherAllergens : [...allergens, allergen], false);
  }

  return (
    <>
      <SectionHeader title={t('library.allergens')} action={!isVerified && <StatusBadge status="flag.notVerified" />} />
      <form.AppField name="allergensVerified">
        {(field) => (
          <field.SwitchField label={t('library.allergensVerified')} help={t('library.allergensVerifiedHelp')} />
        )}
      </form.AppField>
      <Row gap="sm" wrap>
        <Chip
          role="checkbox"
          label={t('library.noAllergens')}
          icon={Ban}
          isSelected={hasNone}
          onPress={() => setAllergens([], !hasNone)}
        />
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={t(`allergenNames.${allergen}`)}
            icon={allergenIcons[allergen]}
            isSelected={allergens.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </Row>
    </>
  );
}
