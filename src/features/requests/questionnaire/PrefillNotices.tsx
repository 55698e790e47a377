import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import type { Prefill } from '@/api';
import { Notice } from '@/components';
import { useLocale } from '@/i18n';

/** Says what has changed since the event that is being booked again. */
export function PrefillNotices({ prefill }: { prefill: Prefill }) {
  const { t } = useTranslation();
  const { formatList, formatMoney } = useLocale();
  const { pricePerHead, previousPricePerHead, unavailablePackageName, unavailableDishNames } = prefill;
  const messages: string[] = [];
  if (unavailablePackageName) {
    messages.push(t('requests.form.packageUnavailable', { name: unavailablePackageName }));
  }
  if (unavailableDishNames.length > 0) {
    messages.push(t('requests.form.dishesUnavailable', { dishes: formatList(unavailableDishNames) }));
  }
  if (pricePerHead && previousPricePerHead) {
    const prices = { price: formatMoney(pricePerHead), previousPrice: formatMoney(previousPricePerHead) };
    messages.push(t('requests.form.priceChanged', prices));
  }
  return messages.map((message) => <Notice key={message} tone="warning" icon={CircleAlert} message={message} />);
}
