import { useTranslation } from 'react-i18next';

import type { BillingMilestones } from '@/api';
import { Card, CheckMark, Row, Text } from '@/components';
import { useLocale } from '@/i18n';

const MILESTONE_NAMES = ['contractSignedAt', 'depositRequestedAt', 'depositPaidOn', 'invoicedOn'] as const;

export function MilestonesCard({ milestones }: { milestones: BillingMilestones }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const hasLaterMilestone = (index: number) => MILESTONE_NAMES.slice(index + 1).some((name) => milestones[name]);
  // A step that the event skipped, such as the deposit, is left out.
  const visibleNames = MILESTONE_NAMES.filter((name, index) => milestones[name] || !hasLaterMilestone(index));
  return (
    <Card>
      <Text variant="heading3" role="heading">
        {t('billing.activity')}
      </Text>
      {visibleNames.map((name) => (
        <Row key={name} accessible>
          <CheckMark isChecked={milestones[name] !== null} />
          <Text fill>{t(`billing.milestones.${name}`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {milestones[name] ? formatDate(milestones[name], 'medium') : t('billing.notYet')}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
