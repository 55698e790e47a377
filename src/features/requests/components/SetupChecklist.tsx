import Carrot from 'lucide-react-native/icons/carrot';
import Check from 'lucide-react-native/icons/check';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Share from 'lucide-react-native/icons/share';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '@/api';
import { Button, Card, IconTile, ListCard, ListRow, ProgressBar, Text } from '@/components';
import { useAppNavigation } from '@/navigation';

/** The steps from an empty library to a link that clients can order from. */
export function SetupChecklist({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const steps = [
    { name: 'ingredient', icon: Carrot, isDone: progress.hasIngredient, onPress: () => navigate('IngredientEditor') },
    { name: 'recipe', icon: CookingPot, isDone: progress.hasRecipe, onPress: () => navigate('RecipeEditor') },
    {
      name: 'package',
      icon: Utensils,
      isDone: progress.hasPublishedPackage,
      onPress: () =>
        navigate('PackageEditor', { packageId: progress.draftPackageId ?? undefined, shouldPublish: true }),
    },
  ] as const;
  const nextStep = steps.find((step) => !step.isDone);
  const counts = { done: steps.filter((step) => step.isDone).length, total: steps.length + 1 };
  return (
    <>
      <Card gap="sm">
        <Text variant="heading2" role="heading">
          {t('requests.setup.title')}
        </Text>
        <ProgressBar ratio={counts.done / counts.total} label={t('requests.setup.title')} />
        <Text variant="bodySmall" color="textSecondary">
          {t('common.doneOfTotal', { count: counts.done, total: counts.total })}
        </Text>
      </Card>
      <ListCard>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            title={t(`requests.setup.${name}.title`)}
            subtitle={isDone ? t('common.done') : t(`requests.setup.${name}.hint`)}
            leading={
              isDone ? (
                <IconTile icon={Check} />
              ) : (
                <IconTile icon={icon} tone={name === nextStep?.name ? 'warning' : 'neutral'} />
              )
            }
            onPress={onPress}
          />
        ))}
        <ListRow
          title={t('requests.setup.link.title')}
          titleColor="textSecondary"
          subtitle={t('requests.setup.link.hint')}
          leading={<IconTile icon={Share} tone="neutral" />}
        />
      </ListCard>
      {nextStep && <Button label={t(`requests.setup.${nextStep.name}.title`)} onPress={nextStep.onPress} />}
    </>
  );
}
