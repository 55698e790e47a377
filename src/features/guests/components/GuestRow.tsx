import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlateCount } from '@/api';
import { Avatar, Badge, Icon, IconTile, ListRow, Row, Text } from '@/components';

import type { GuestValues } from './GuestFields';

const RSVP_APPEARANCES = {
  yes: { tone: 'success', icon: CircleCheck },
  no: { tone: 'neutral', icon: CircleX },
  invited: { tone: 'warning', icon: Clock },
} as const;

type GuestRowProps = { guest: GuestValues; meals: PlateCount[]; onPress?: () => void; children?: ReactNode };

export function GuestRow({ guest, meals, onPress, children }: GuestRowProps) {
  const { t } = useTranslation();
  const meal = guest.rsvp === 'no' ? undefined : meals.find(({ recipeId }) => recipeId === guest.mealRecipeId);
  return (
    <ListRow
      title={guest.name || t('guests.noName')}
      titleColor={guest.name ? 'textPrimary' : 'textTertiary'}
      subtitle={meal?.name}
      leading={guest.name ? <Avatar name={guest.name} /> : <IconTile icon={UserRound} tone="neutral" />}
      trailing={<Badge label={t(`guests.rsvp.${guest.rsvp}`)} {...RSVP_APPEARANCES[guest.rsvp]} />}
      onPress={onPress}
    >
      {guest.email !== '' && (
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {guest.email}
        </Text>
      )}
      {guest.dietary !== '' && (
        <Row gap="xs">
          <Icon icon={MessageSquareText} color="warning" size="badge" />
          <Text variant="label" color="warning">
            {guest.dietary}
          </Text>
        </Row>
      )}
      {children}
    </ListRow>
  );
}
