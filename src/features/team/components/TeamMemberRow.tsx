import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '@/api';
import { Amount, Avatar, Badge, ListRow, Row, Text } from '@/components';
import { useLocale } from '@/i18n';

const APPEARANCE_BY_STATUS = {
  invited: { icon: Clock, tone: 'warning' },
  deactivated: { icon: UserX, tone: 'neutral' },
} as const;

export function TeamMemberRow({ member, onPress }: { member: TeamMember; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { name, email, role, company, status, hourlyRate } = member;
  return (
    <ListRow
      title={name}
      titleColor={status === 'deactivated' ? 'textSecondary' : undefined}
      subtitle={(role === 'booker' && company) || t(`team.roles.${role}`)}
      leading={<Avatar name={name} />}
      trailing={hourlyRate !== null && <Amount amount={formatMoney(hourlyRate)} caption={t('team.perHour')} />}
      hasChevron={false}
      onPress={onPress}
    >
      <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
        {email}
      </Text>
      {status !== 'active' && (
        <Row>
          <Badge label={t(`team.statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
        </Row>
      )}
    </ListRow>
  );
}
