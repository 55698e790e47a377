import { useTranslation } from 'react-i18next';

import type { ScaledRecipe } from '@/api';
import { Badge, Button, Card, ListCard, ListRow, Row, SectionHeader, Text, useFormatAllergens } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useKitchenFormats } from '../hooks/useKitchenFormats';
import { DietaryAlertCard } from './DietaryAlertCard';
import { DishAllergens } from './DishAllergens';

type SectionProps = { recipe: ScaledRecipe };

export function AllergenSection({ recipe: { alerts, dish, event, noteCount } }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={t('kitchen.allergens')}
        action={
          noteCount > alerts.length && (
            <Button
              variant="plain"
              label={t('kitchen.allNotes', { notes: noteCount })}
              onPress={() => navigation.navigate('CrewEvent', { eventId: event.id })}
            />
          )
        }
      />
      <DishAllergens dish={dish} matchedAllergens={alerts.flatMap((alert) => alert.allergens)} />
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
