import { skipToken } from '@reduxjs/toolkit/query';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { type PrepTask, useGetEventBriefingQuery, useGetScaledRecipeQuery } from '@/api';
import { Button, Header, QueryView, Screen, StickyBar } from '@/components';
import { joinDetails } from '@/i18n';
import type { ScreenProps } from '@/navigation';

import { AllergenSection, IngredientSection, MethodSection } from '../components/RecipeSections';
import { TaskTimingCard } from '../components/TaskTimingCard';
import { usePrepPlan } from '../hooks/usePrepPlan';
import { useTick } from '../hooks/useTicks';

function TickBar({ task }: { task: PrepTask }) {
  const { t } = useTranslation();
  const { isDone, missingPortions, setDone } = useTick(task);
  const label = missingPortions > 0 ? t('kitchen.markExtraDone') : t('kitchen.markDone');
  return (
    <StickyBar>
      {isDone && missingPortions === 0 ? (
        <Button variant="outline" icon={Undo2} label={t('kitchen.markNotDone')} onPress={() => setDone(false)} fill />
      ) : (
        <Button icon={Check} label={label} onPress={() => setDone(true)} fill />
      )}
    </StickyBar>
  );
}

export function PrepTaskScreen({ route }: ScreenProps<'PrepTaskDetail'>) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const recipeQuery = useGetScaledRecipeQuery({ id: taskId });
  const loadedRecipe = recipeQuery.currentData;
  // The plan is the only cached copy of a tick, so this screen and the lists cannot disagree offline.
  const plan = usePrepPlan({ refetchOnMountOrArgChange: false });
  const task = plan.query.currentData?.find(({ id }) => id === taskId);
  const eventId = loadedRecipe?.eventId ?? task?.event.id;
  const briefingQuery = useGetEventBriefingQuery(eventId ? { id: eventId } : skipToken);
  const query = {
    // A recipe is never shown without the dietary alerts that go with it.
    currentData: loadedRecipe &&
      briefingQuery.currentData && { recipe: loadedRecipe, briefing: briefingQuery.currentData },
    error: recipeQuery.error ?? briefingQuery.error,
    isFetching: recipeQuery.isFetching || briefingQuery.isFetching,
    refetch: () => Promise.all([recipeQuery.refetch(), eventId && briefingQuery.refetch()]),
  };
  const dish = loadedRecipe?.dish ?? task?.dish;
  const subtitle =
    dish && joinDetails(t(`stations.${dish.station}`), t('common.portionCount', { count: dish.portions }));
  return (
    <Screen
      header={<Header title={dish?.name ?? t('kitchen.prep')} subtitle={subtitle} />}
      footer={task && dish && <TickBar task={{ ...task, dish }} />}
    >
      <QueryView query={query}>
        {({ recipe, briefing }) => (
          <>
            {task && <TaskTimingCard task={task} isPastDue={plan.isPastDue(task)} />}
            <AllergenSection recipe={recipe} briefing={briefing} />
            {recipe.lines.length > 0 && <IngredientSection recipe={recipe} />}
            {Boolean(recipe.method) && <MethodSection recipe={recipe} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
