import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import Percent from 'lucide-react-native/icons/percent';
import Signature from 'lucide-react-native/icons/signature';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Business } from '@/api';
import { Badge, IconTile, ListCard, ListRow, Row } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { OrderSlugSheet } from './OrderSlugSheet';

function MissingSettingBadge({ label }: { label: string }) {
  return (
    <Row>
      <Badge tone="warning" icon={CircleAlert} label={label} />
    </Row>
  );
}

export function BusinessSettings({ business }: { business: Business }) {
  const { t } = useTranslation();
  const { formatPercent } = useLocale();
  const navigation = useAppNavigation();
  const [isSlugSheetOpen, setIsSlugSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('settings.profile.title')}
          subtitle={t('settings.profile.summary')}
          leading={<IconTile icon={Store} />}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <ListRow
          title={t('settings.tax.title')}
          subtitle={joinDetails(formatPercent(business.reducedTaxRate), business.currency, business.taxRegNo)}
          leading={<IconTile icon={Percent} />}
          onPress={() => navigation.navigate('TaxSettings')}
        >
          {!business.taxRegNo && <MissingSettingBadge label={t('settings.tax.missing')} />}
        </ListRow>
        <ListRow
          title={t('settings.payments.title')}
          subtitle={t('settings.payments.summary', { percent: formatPercent(business.depositPercent) })}
          leading={<IconTile icon={Landmark} />}
          onPress={() => navigation.navigate('PaymentSettings')}
        >
          {!business.hasPaymentMethod && <MissingSettingBadge label={t('settings.payments.missing')} />}
        </ListRow>
        <ListRow
          title={t('settings.orderLink.title')}
          subtitle={business.orderSlug}
          leading={<IconTile icon={Link} />}
          onPress={() => setIsSlugSheetOpen(true)}
        />
        <ListRow
          title={t('settings.terms.title')}
          subtitle={t(business.contractTerms ? 'settings.terms.custom' : 'settings.terms.standard')}
          leading={<IconTile icon={Signature} />}
          onPress={() => navigation.navigate('ContractTerms')}
        />
        <ListRow
          title={t('team.title')}
          subtitle={t('settings.moreDescriptions.Team')}
          leading={<IconTile icon={Users} />}
          onPress={() => navigation.navigate('Team')}
        />
      </ListCard>
      {isSlugSheetOpen && <OrderSlugSheet orderSlug={business.orderSlug} onClose={() => setIsSlugSheetOpen(false)} />}
    </>
  );
}
