import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LibrarySummary, useGetLibrarySummaryQuery } from '@/api';
import { Header, HeaderButton, Screen, SegmentedControl } from '@/components';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { IngredientList } from '../components/IngredientList';
import { PackageList } from '../components/PackageList';
import { RecipeList } from '../components/RecipeList';

const SECTIONS = ['ingredients', 'recipes', 'packages'] as const;

const CREATE_ACTIONS = {
  ingredients: { labelKey: 'library.addIngredient', routeName: 'IngredientEditor' },
  recipes: { labelKey: 'library.newRecipe', routeName: 'RecipeEditor' },
  packages: { labelKey: 'library.newPackage', routeName: 'PackageEditor' },
} as const;

type Section = (typeof SECTIONS)[number];
type LibraryScreenProps = BottomTabScreenProps<{ Library: { section?: Section } | undefined }, 'Library'>;

function describeCounts(t: TFunction, section: Section, summary: LibrarySummary): string {
  switch (section) {
    case 'ingredients':
      return joinDetails(
        t('library.ingredientCount', { count: summary.ingredientCount }),
        summary.suppliers.length > 0 && t('library.supplierCount', { count: summary.suppliers.length }),
      );
    case 'recipes':
      return t('library.recipeCount', { count: summary.recipeCount });
    case 'packages':
      return joinDetails(
        t('library.publishedCount', { count: summary.publishedPackageCount }),
        summary.draftPackageCount > 0 && t('library.draftCount', { count: summary.draftPackageCount }),
      );
  }
}

export function LibraryScreen({ navigation, route }: LibraryScreenProps) {
  const { t } = useTranslation();
  const stackNavigation = useAppNavigation();
  const { data: summary } = useGetLibrarySummaryQuery();
  // A press on the tab clears the route's params, so the last section is also kept in state.
  const [section, setSection] = useState<Section>('packages');
  if (route.params?.section && route.params.section !== section) {
    setSection(route.params.section);
  }
  const { labelKey, routeName } = CREATE_ACTIONS[section];
  return (
    <Screen
      header={
        <Header
          title={t('tabs.Library')}
          subtitle={summary && describeCounts(t, section, summary)}
          actions={
            <HeaderButton
              label={t(labelKey)}
              icon={Plus}
              variant="header"
              onPress={() => stackNavigation.navigate(routeName)}
            />
          }
        >
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(`library.sections.${value}`) }))}
            value={section}
            onChange={(nextSection) => navigation.setParams({ section: nextSection })}
          />
        </Header>
      }
    >
      {section === 'ingredients' && <IngredientList suppliers={summary?.suppliers ?? []} />}
      {section === 'recipes' && <RecipeList />}
      {section === 'packages' && <PackageList publishedCount={summary?.publishedPackageCount} />}
    </Screen>
  );
}
