import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { EventBriefing, ScaledRecipe } from '@/api';
import {
  type Allergen,
  Badge,
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  Row,
  SectionHeader,
  Text,
  useFormatAllergens,
} from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useKitchenFormats } from '../hooks/useKitchenFormats';
import { DietaryAlertCard } from './DietaryAlertCard';
import { DishAllergens } from './DishAllergens';

type SectionProps = { recipe: ScaledRecipe };

/** A briefing lists only the most urgent notes of a large event, so the dish's own count is shown when it is higher. */
export function AllergenSection({ recipe: { dish }, briefing }: SectionProps & { briefing: EventBriefing }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatAllergens = useFormatAllergens();
  const isInDish = (allergen: Allergen) => dish.allergens.includes(allergen);
  const alerts = briefing.alerts
    .map((alert) => ({ ...alert, allergens: alert.allergens.filter(isInDish), dishNames: [] }))
    .filter((alert) => alert.allergens.length > 0);
  const matchedAllergens = briefing.matchedAllergens.filter(isInDish);
  const matchCount = briefing.dishes.find(({ recipeId }) => recipeId === dish.recipeId)?.matchCount ?? 0;
  return (
    <>
      <SectionHeader
        title={t('kitchen.allergens')}
        action={
          briefing.noteCount > alerts.length && (
            <Button
              variant="plain"
              label={t('kitchen.allNotes', { notes: briefing.noteCount })}
              onPress={() => navigation.navigate('CrewEvent', { eventId: briefing.event.id })}
            />
          )
        }
      />
      <DishAllergens dish={dish} matchedAllergens={matchedAllergens} />
      {matchCount > alerts.length && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t('kitchen.allergyAlerts', { count: matchCount, allergens: formatAllergens(matchedAllergens) })}
        />
      )}
      <DietaryAlertCard alerts={alerts} />
    </>
  );
}

export function IngredientSection({ recipe: { dish, lines } }: SectionProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useLocale();
  const { formatMealChoices } = useKitchenFormats();
  const formatAllergens = useFormatAllergens();
  const portions = t('common.portionCount', { count: dish.portions });
  return (
    <>
      <SectionHeader title={t('kitchen.ingredients')} detail={joinDetails(portions, formatMealChoices(dish))} />
      <ListCard>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.name}
            subtitle={joinDetails(
              formatAllergens(line.allergens),
              !line.allergensVerified && t('kitchen.allergensNotVerified'),
            )}
            trailing={
              <Text variant="heading3" isNumeric>
                {formatQuantity(line.qty, line.unit)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}

/** Each line of the method is a step. Numbers that the author typed give way to the badges. */
export function MethodSection({ recipe }: SectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const lines = recipe.method.split('\n').map((line) => line.trim().replace(/^\d+[.)]\s+/, ''));
  return (
    <>
      <SectionHeader title={t('kitchen.method')} />
      <Card>
        {lines.filter(Boolean).map((step, index) => (
          <Row key={index} align="flex-start">
            <Badge tone="success" label={formatNumber(index + 1)} />
            <Text variant="bodyLarge" fill>
              {step}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
