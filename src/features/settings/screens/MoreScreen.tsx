import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useGetBusinessQuery } from '@/api';
import { Card, Column, IconTile, ListCard, ListRow, Row, Screen, ScrollBody, Text, Touchable } from '@/components';
import { NotificationsLink } from '@/features/notifications';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { IdentityHeader } from '../components/IdentityHeader';

const MIN_TILE_WIDTH = 130;
const TILES = [
  { route: 'Invoices', icon: ReceiptText, tone: 'success' },
  { route: 'Reports', icon: ChartColumn, tone: 'info' },
  { route: 'Pipeline', icon: SquareKanban, tone: 'notice' },
  { route: 'Stock', icon: Package, tone: 'warning' },
  { route: 'Roster', icon: CalendarClock, tone: 'info' },
  { route: 'Team', icon: Users, tone: 'success' },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, role, business } = useAccount();
  const logoUrl = useGetBusinessQuery().data?.logo?.url;
  const tileStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  return (
    <Screen
      header={
        <IdentityHeader name={business.name} details={joinDetails(name, t(`team.roles.${role}`))} logoUrl={logoUrl} />
      }
    >
      <ScrollBody>
        <Row align="stretch" wrap>
          {TILES.map(({ route, icon, tone }) => (
            <Touchable key={route} style={tileStyle} onPress={() => navigation.navigate(route)}>
              <Card style={{ flexGrow: 1 }}>
                <IconTile icon={icon} tone={tone} />
                <Column gap="xxs">
                  <Text variant="heading3">{t(`settings.moreTitles.${route}`)}</Text>
                  <Text variant="bodySmall" color="textSecondary">
                    {t(`settings.moreDescriptions.${route}`)}
                  </Text>
                </Column>
              </Card>
            </Touchable>
          ))}
        </Row>
        <ListCard>
          <NotificationsLink />
          <ListRow
            title={t('settings.title')}
            leading={<IconTile icon={Settings} />}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
