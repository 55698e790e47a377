import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { DietaryAlert } from '@/api';
import { Icon, ListCard, ListRow, Text, useFormatAllergens } from '@/components';
import { useLocale } from '@/i18n';

export const isMatch = (alert: DietaryAlert): boolean => alert.severity !== 'review';

function AlertRow({ alert }: { alert: DietaryAlert }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const formatAllergens = useFormatAllergens();
  return (
    <ListRow
      title={alert.guestId ? alert.guestName : t('kitchen.clientNote')}
      subtitle={alert.note}
      leading={isMatch(alert) ? <Icon icon={TriangleAlert} color="danger" /> : <Icon icon={MessageSquareText} />}
    >
      {Boolean(alert.mealName) && (
        <Text variant="bodySmall" color="textSecondary">
          {t('kitchen.choseMeal', { meal: alert.mealName })}
        </Text>
      )}
      {isMatch(alert) && (
        <Text variant="label" color="danger">
          {formatAllergens(alert.allergens)}
        </Text>
      )}
      {alert.dishNames.length > 0 && (
        <Text variant="bodySmall" color="danger">
          {formatList(alert.dishNames)}
        </Text>
      )}
    </ListRow>
  );
}

/** Renders nothing without `alerts`. */
export function DietaryAlertCard({ alerts }: { alerts: DietaryAlert[] }) {
  return (
    alerts.length > 0 && (
      <ListCard tone={alerts.some(isMatch) ? 'danger' : undefined}>
        {alerts.map((alert) => (
          <AlertRow key={alert.guestId ?? 'client'} alert={alert} />
        ))}
      </ListCard>
    )
  );
}
