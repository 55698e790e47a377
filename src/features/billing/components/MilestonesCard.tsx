import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BillingMilestones } from '@/api';
import { Card, CheckMark, Column, Row, Text } from '@/components';
import { useLocale } from '@/i18n';
import { borderWidth, size, spacing, useTheme } from '@/theme';

const MILESTONE_NAMES = ['contractSignedAt', 'depositRequestedAt', 'depositPaidOn', 'invoicedOn'] as const;

export function MilestonesCard({ milestones }: { milestones: BillingMilestones }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { color } = useTheme();
  const hasLaterMilestone = (index: number) => MILESTONE_NAMES.slice(index + 1).some((name) => milestones[name]);
  // A step that the event skipped, such as the deposit, is left out.
  const visibleNames = MILESTONE_NAMES.filter((name, index) => milestones[name] || !hasLaterMilestone(index));
  return (
    <Card>
      <Text variant="heading3" role="heading">
        {t('billing.activity')}
      </Text>
      <Column gap="none">
        {visibleNames.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <View style={[styles.connector, { backgroundColor: milestones[name] ? color.primary : color.border }]} />
            )}
            <Row accessible>
              <CheckMark isChecked={milestones[name] !== null} />
              <Text fill>{t(`billing.milestones.${name}`)}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {milestones[name] ? formatDate(milestones[name], 'medium') : t('billing.notYet')}
              </Text>
            </Row>
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: { width: borderWidth.focus, height: spacing.md, marginStart: (size.checkbox - borderWidth.focus) / 2 },
});
