import Building2 from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountingConnection, useDisconnectAccountingMutation } from '@/api';
import { Badge, Button, Card, Column, IconTile, MenuButton, Notice, Row, Text, useOverlays } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { OrganisationSheet } from './OrganisationSheet';

type ConnectionCardProps = { connection: AccountingConnection; onReconnect: () => unknown };

export function ConnectionCard({ connection, onReconnect }: ConnectionCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const { confirm } = useOverlays();
  const navigation = useAppNavigation();
  const [isChoosingOrganisation, setIsChoosingOrganisation] = useState(false);
  const [disconnectAccounting] = useDisconnectAccountingMutation();
  const { status, providerName, organisationName, organisationOptions, startDate, nextAttemptAt } = connection;
  const openMapping = () => navigation.navigate('AccountingMapping');
  const openOrganisations = () => setIsChoosingOrganisation(true);
  const actionByStatus = {
    needs_organisation: openOrganisations,
    needs_mapping: openMapping,
    needs_reconnect: onReconnect,
  };

  async function confirmDisconnect(): Promise<void> {
    const title = t('accounting.disconnectTitle', { provider: providerName });
    const message = t('accounting.disconnectMessage');
    if (await confirm({ title, message, confirmLabel: t('accounting.disconnect'), isDestructive: true })) {
      await disconnectAccounting().unwrap();
    }
  }

  return (
    <Card>
      <Row>
        <IconTile icon={Calculator} tone={status === 'active' ? 'success' : 'warning'} />
        <Column gap="xxs" fill>
          <Text variant="heading3">{providerName}</Text>
          {organisationName !== null && <Text color="textSecondary">{organisationName}</Text>}
        </Column>
        <MenuButton
          variant="neutral"
          title={providerName}
          actions={[
            organisationName !== null && {
              label: t('accounting.mapping.title'),
              icon: SlidersHorizontal,
              onPress: openMapping,
            },
            organisationOptions.length > 1 && {
              label: t('accounting.actions.needs_organisation'),
              icon: Building2,
              onPress: openOrganisations,
            },
            { label: t('accounting.actions.needs_reconnect'), icon: RefreshCw, onPress: onReconnect },
            { label: t('accounting.disconnect'), icon: Unplug, isDestructive: true, onPress: confirmDisconnect },
          ]}
        />
      </Row>
      {status === 'active' ? (
        <Row gap="sm" wrap>
          <Badge tone="success" icon={CircleCheck} label={t('accounting.connected')} />
          <Text variant="bodySmall" color="textSecondary">
            {startDate && t('accounting.syncingFrom', { date: formatDate(startDate, 'medium') })}
          </Text>
        </Row>
      ) : (
        <>
          <Row>
            <Badge tone="warning" icon={CircleAlert} label={t('accounting.notSyncing')} />
          </Row>
          <Text color="textSecondary">{t(`accounting.steps.${status}`)}</Text>
          <Button label={t(`accounting.actions.${status}`)} onPress={actionByStatus[status]} />
        </>
      )}
      {nextAttemptAt !== null && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t('accounting.paused', { provider: providerName, time: formatTime(nextAttemptAt) })}
        />
      )}
      {isChoosingOrganisation && (
        <OrganisationSheet connection={connection} onClose={() => setIsChoosingOrganisation(false)} />
      )}
    </Card>
  );
}
