import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api';
import { Button, IconTile, ListCard, ListRow, Row } from '@/components';
import { buildEmailUrl, buildPhoneUrl } from '@/device/contactUrls';
import { useDeviceServices } from '@/device/DeviceServices';
import { isolateLeftToRight } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { spacing } from '@/theme';

export function ClientCard({ event, onEditContact }: { event: EventDetail; onEditContact: () => void }) {
  const { t } = useTranslation();
  const deviceServices = useDeviceServices();
  const navigation = useAppNavigation();
  const { clientId, contactName, contactEmail, contactPhone } = event;
  const [contactTitle, ...contactLines] = [
    contactName,
    contactEmail,
    contactPhone && isolateLeftToRight(contactPhone),
  ].filter(Boolean);
  return (
    <ListCard>
      <ListRow
        overline={t('common.endClient')}
        title={event.clientName}
        leading={<IconTile icon={Building} />}
        onPress={() => navigation.navigate('ClientDetail', { clientId })}
      />
      <ListRow
        overline={t('events.edit.contact')}
        title={contactTitle ?? t('events.notSet')}
        subtitle={contactLines.join('\n')}
        leading={<IconTile icon={UserRound} />}
        onPress={onEditContact}
      />
      {Boolean(contactPhone || contactEmail) && (
        <Row gap="sm" wrap style={{ paddingVertical: spacing.md }}>
          {contactPhone !== '' && (
            <Button
              variant="secondary"
              isSmall
              fill
              icon={Phone}
              label={t('events.call')}
              onPress={() => deviceServices.openUrl(buildPhoneUrl(contactPhone))}
            />
          )}
          {contactEmail !== '' && (
            <Button
              variant="secondary"
              isSmall
              fill
              icon={Mail}
              label={t('events.sendEmail')}
              onPress={() => deviceServices.openUrl(buildEmailUrl(contactEmail))}
            />
          )}
        </Row>
      )}
    </ListCard>
  );
}
