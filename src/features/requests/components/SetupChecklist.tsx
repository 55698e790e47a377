import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '@/api';
import { Button, Card, CheckMark, ListCard, ListRow, ProgressBar, Text } from '@/components';
import { useAppNavigation } from '@/navigation';

/** The steps from an empty library to a link that clients can order from. */
export function SetupChecklist({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const steps = [
    { name: 'ingredient', isDone: progress.hasIngredient, onPress: () => navigate('IngredientEditor') },
    { name: 'recipe', isDone: progress.hasRecipe, onPress: () => navigate('RecipeEditor') },
    {
      name: 'package',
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
        {steps.map(({ name, isDone, onPress }) => (
          <ListRow
            key={name}
            title={t(`requests.setup.${name}.title`)}
            subtitle={isDone ? t('common.done') : t(`requests.setup.${name}.hint`)}
            leading={<CheckMark isChecked={isDone} />}
            onPress={onPress}
          />
        ))}
        <ListRow
          title={t('requests.setup.link.title')}
          titleColor="textSecondary"
          subtitle={t('requests.setup.link.hint')}
          leading={<CheckMark isChecked={false} />}
        />
      </ListCard>
      {nextStep && <Button label={t(`requests.setup.${nextStep.name}.title`)} onPress={nextStep.onPress} />}
    </>
  );
}
