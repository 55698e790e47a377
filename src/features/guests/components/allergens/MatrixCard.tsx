import Printer from 'lucide-react-native/icons/printer';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AllergenMatrix, MatrixColumn } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { Card, Column, Divider, IconButton, Row, SplitRow, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { radius, spacing, useTheme } from '@/theme';

import { MatrixDishLine } from './MatrixDishLine';
import { MatrixHeader } from './MatrixHeader';
import { MatrixLine } from './MatrixLine';
import { MatrixMark } from './MatrixMark';

export function MatrixCard({ eventId, matrix }: { eventId: string; matrix: AllergenMatrix }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tone.danger.background;
  const [shareDownload] = useShareDownloadMutation();
  const pdf = { path: `/events/${eventId}/allergen-matrix/pdf`, fileName: 'allergen-matrix.pdf' };
  return (
    <Card gap="none" style={styles.card}>
      <View>
        <MatrixLine
          columns={matrix.columns}
          style={styles.highlights}
          renderCell={({ guestCount }) => guestCount > 0 && <View style={[styles.highlight, { backgroundColor }]} />}
        />
        <MatrixHeader matrix={matrix} />
        {matrix.rows.map((row) => (
          <Fragment key={row.recipeId}>
            <Divider />
            <MatrixDishLine matrix={matrix} row={row} />
          </Fragment>
        ))}
        <Divider />
        <GuestCountLine columns={matrix.columns} />
      </View>
      <Row gap="none">
        <Row wrap fill style={styles.legend}>
          {(['contains', 'atRisk', 'notListed'] as const).map((kind) => (
            <Row key={kind} gap="xs">
              <MatrixMark kind={kind} />
              <Text variant="caption" color="textSecondary">
                {t(`guests.legend.${kind}`)}
              </Text>
            </Row>
          ))}
        </Row>
        <View style={styles.printButton}>
          <IconButton icon={Printer} label={t('guests.matrix.print')} onPress={() => shareDownload(pdf).unwrap()} />
        </View>
      </Row>
      {matrix.otherColumns.length > 0 && <OtherAllergens columns={matrix.otherColumns} />}
    </Card>
  );
}

function GuestCountLine({ columns }: { columns: MatrixColumn[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const counts = columns
    .filter(({ guestCount }) => guestCount > 0)
    .flatMap(({ allergen, guestCount }) => [t(`allergenNames.${allergen}`), formatNumber(guestCount)]);
  return (
    <MatrixLine
      columns={columns}
      description={joinDetails(t('guests.matrix.atRisk'), ...counts, counts.length === 0 && formatNumber(0))}
      renderCell={({ guestCount, isInClientNote }) => (
        <Text
          variant={guestCount > 0 ? 'badge' : 'caption'}
          color={guestCount > 0 ? 'danger' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isInClientNote ? t('guests.matrix.atLeast', { minimum: guestCount }) : formatNumber(guestCount)}
        </Text>
      )}
    >
      <Text variant="label">{t('guests.matrix.atRisk')}</Text>
    </MatrixLine>
  );
}

function OtherAllergens({ columns }: { columns: MatrixColumn[] }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  return (
    <>
      <Divider />
      <Column gap="xs" style={styles.otherAllergens}>
        <Text variant="label" role="heading">
          {t('guests.matrix.alsoContains')}
        </Text>
        {columns.map(({ allergen, dishNames, guestCount }) => (
          <SplitRow key={allergen} gap="none" align="flex-start" accessible>
            <Text variant="badge" color={guestCount > 0 ? 'danger' : 'textSecondary'} style={styles.allergenName}>
              {t(`allergenNames.${allergen}`)}
            </Text>
            <Text variant="caption" color={guestCount > 0 ? 'danger' : 'textSecondary'} fill>
              {joinDetails(formatList(dishNames), guestCount > 0 && t('guests.notes.atRisk', { count: guestCount }))}
            </Text>
          </SplitRow>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingEnd: spacing.md },
  highlights: { position: 'absolute', inset: 0, paddingVertical: spacing.none },
  highlight: { flex: 1, alignSelf: 'stretch', borderRadius: radius.small },
  legend: { rowGap: spacing.xs, paddingVertical: spacing.sm },
  printButton: { marginEnd: -spacing.sm },
  otherAllergens: { paddingVertical: spacing.sm },
  allergenName: { minWidth: '32%', paddingEnd: spacing.sm },
});
