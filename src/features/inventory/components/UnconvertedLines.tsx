import { useTranslation } from 'react-i18next';

import type { ShortfallReport } from '@/api';
import { ListCard, ListRow, SectionHeader, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

export function UnconvertedLines({ report: { events, unconvertedLines } }: { report: ShortfallReport }) {
  const { t } = useTranslation();
  const { formatQuantity } = useLocale();
  const navigation = useAppNavigation();
  if (unconvertedLines.length === 0) {
    return null;
  }
  const listEventTitles = (eventIds: string[]) =>
    events.filter(({ id }) => eventIds.includes(id)).map(({ title }) => title);
  return (
    <>
      <SectionHeader
        title={t('inventory.shortfalls.unconvertedTitle')}
        detail={t('inventory.shortfalls.unconvertedHelp')}
      />
      <ListCard tone="warning">
        {unconvertedLines.map((line, index) => (
          <ListRow
            key={index}
            title={line.ingredientName}
            subtitle={joinDetails(line.recipeName, ...listEventTitles(line.eventIds))}
            trailing={<Text variant="title">{formatQuantity(line.qty, line.unit)}</Text>}
            hasChevron
            onPress={() => navigation.navigate('RecipeEditor', { recipeId: line.recipeId })}
          />
        ))}
      </ListCard>
    </>
  );
}
