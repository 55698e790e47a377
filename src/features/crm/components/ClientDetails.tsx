import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { type Client, useGetClientTotalsQuery } from '@/api';
import { Badge, Card, IconTile, ListCard, ListRow, Row, Skeleton, Text } from '@/components';
import { buildEmailUrl, buildPhoneUrl } from '@/device/contactUrls';
import { useDeviceServices } from '@/device/DeviceServices';
import { isolateLeftToRight, joinDetails, LANGUAGE_NAMES, useLocale } from '@/i18n';
import { typeScale } from '@/theme';

type ClientDetailsProps = { client: Client; onEdit: () => void; onEditBilling: () => void };

export function ClientDetails({ client, onEdit, onEditBilling }: ClientDetailsProps) {
  const { t } = useTranslation();
  const { formatList, formatWholeMoney } = useLocale();
  const { openUrl } = useDeviceServices();
  const { currentData: totals } = useGetClientTotalsQuery({ id: client.id });
  const address = formatList(
    [client.addressLine1, client.addressLine2, client.city, client.postalCode].filter(Boolean),
  );
  return (
    <>
      <Card gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="label" color="textSecondary">
            {t('crm.totalRevenue')}
          </Text>
          {totals && <Badge tone="success" label={t('common.eventCount', { count: totals.eventCount })} />}
        </Row>
        {totals ? (
          <Text variant="display">{formatWholeMoney(totals.revenue)}</Text>
        ) : (
          <Skeleton width="55%" height={typeScale.display.lineHeight} />
        )}
        <Text variant="bodySmall" color="textSecondary">
          {t('crm.totalRevenueHelp')}
        </Text>
      </Card>
      <ListCard>
        {client.email !== '' && (
          <ListRow
            overline={t('common.email')}
            title={client.email}
            leading={<IconTile icon={Mail} />}
            onPress={() => openUrl(buildEmailUrl(client.email))}
          />
        )}
        {client.phone !== '' && (
          <ListRow
            overline={t('common.phone')}
            title={isolateLeftToRight(client.phone)}
            leading={<IconTile icon={Phone} />}
            onPress={() => openUrl(buildPhoneUrl(client.phone))}
          />
        )}
        <ListRow
          overline={t('crm.billingDetails')}
          title={client.billingName || client.name}
          subtitle={joinDetails(address, client.taxRegNo)}
          leading={<IconTile icon={ReceiptText} />}
          onPress={onEditBilling}
        />
        <ListRow
          overline={t('crm.documentLanguage')}
          title={LANGUAGE_NAMES[client.language]}
          leading={<IconTile icon={Globe} />}
          onPress={onEdit}
        />
        {totals && totals.bookerNames.length > 0 && (
          <ListRow
            overline={t('crm.sections.bookers')}
            title={formatList(totals.bookerNames)}
            leading={<IconTile icon={Users} />}
          />
        )}
        {client.notes !== '' && (
          <ListRow
            overline={t('common.notes')}
            title={client.notes}
            leading={<IconTile icon={NotebookPen} />}
            onPress={onEdit}
          />
        )}
      </ListCard>
    </>
  );
}
