import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api';
import {
  Badge,
  Button,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  StationTile,
  Text,
  useFormatMealChoices,
} from '@/components';

import { isOpenStatus } from '../eventStatus';
import { listCourseNames, listMenuDishes, type MenuDish } from '../menuDishes';
import { DishSheet } from './DishSheet';

function DishRow({ dish, onPress }: { dish: MenuDish; onPress?: () => void }) {
  const { t } = useTranslation();
  const formatMealChoices = useFormatMealChoices();
  const { chosenCount, undecidedCount, isMealChoice } = dish;
  const hasTypedPortions = dish.portionsOverride !== null;
  const isPartlyChosen = chosenCount > 0 && undecidedCount > 0;
  return (
    <ListRow
      title={dish.name}
      subtitle={isPartlyChosen ? formatMealChoices(dish) : undefined}
      leading={<StationTile station={dish.station} />}
      trailing={
        <Text variant="label" color="textSecondary">
          {t('common.portionCount', { count: dish.portions })}
        </Text>
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      {(isMealChoice || hasTypedPortions) && (
        <Row gap="xs" wrap>
          {isMealChoice && <Badge tone="info" label={t('events.menu.mealChoice')} />}
          {hasTypedPortions && <Badge label={t('events.menu.fixedPortions')} />}
        </Row>
      )}
    </ListRow>
  );
}

export function DishSections({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ dish?: MenuDish } | null>(null);
  const isEditable = isOpenStatus(event.status);
  const dishes = listMenuDishes(event);
  return (
    <>
      {listCourseNames(dishes).map((courseName) => (
        <Fragment key={courseName}>
          <SectionHeader title={courseName || t('events.menu.dishes')} />
          <ListCard>
            {dishes
              .filter((dish) => dish.courseName === courseName)
              .map((dish) => (
                <DishRow key={dish.dishId} dish={dish} onPress={isEditable ? () => setEditor({ dish }) : undefined} />
              ))}
          </ListCard>
        </Fragment>
      ))}
      {isEditable && (
        <Button
          variant="secondary"
          isSmall
          icon={Plus}
          label={t('events.menu.addDish')}
          onPress={() => setEditor({})}
        />
      )}
      {editor && <DishSheet event={event} dish={editor.dish} onClose={() => setEditor(null)} />}
    </>
  );
}
