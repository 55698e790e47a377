import Printer from 'lucide-react-native/icons/printer';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AllergenMatrix } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { Card, Divider, IconButton, Row, Text } from '@/components';
import { spacing } from '@/theme';

import { MatrixDishLine } from './MatrixDishLine';
import { MatrixGuestCountLine } from './MatrixGuestCountLine';
import { MatrixHeader } from './MatrixHeader';
import { MatrixHighlights } from './MatrixLine';
import { type MarkKind, MatrixMark } from './MatrixMark';
import { OtherAllergens } from './OtherAllergens';

export function MatrixCard({ eventId, matrix }: { eventId: string; matrix: AllergenMatrix }) {
  const { t } = useTranslation();
  const [shareDownload] = useShareDownloadMutation();
  const pdf = { path: `/events/${eventId}/allergen-matrix/pdf`, fileName: 'allergen-matrix.pdf' };
  const legendKinds: MarkKind[] = ['contains', 'atRisk', 'notListed'];
  if (matrix.rows.some((row) => !row.allergensVerified)) {
    legendKinds.push('notVerified');
  }
  return (
    <Card gap="none" style={styles.card}>
      <View>
        <MatrixHighlights columns={matrix.columns} />
        <MatrixHeader matrix={matrix} />
        {matrix.rows.map((row) => (
          <Fragment key={row.recipeId}>
            <Divider />
            <MatrixDishLine matrix={matrix} row={row} />
          </Fragment>
        ))}
        <Divider />
        <MatrixGuestCountLine columns={matrix.columns} />
      </View>
      <Row gap="none">
        <Row wrap fill style={styles.legend}>
          {legendKinds.map((kind) => (
            <Row key={kind} gap="xs">
              <MatrixMark kind={kind} />
              <Text variant="caption" color="textSecondary">
                {kind === 'notVerified' ? t('status.flag.notVerified') : t(`guests.legend.${kind}`)}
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

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingEnd: spacing.md },
  legend: { rowGap: spacing.xs, paddingVertical: spacing.sm },
  printButton: { marginEnd: -spacing.sm },
});
