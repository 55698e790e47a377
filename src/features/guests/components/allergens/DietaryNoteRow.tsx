import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DietaryNote } from '@/api';
import { AllergenBadge, allergenIcons, Icon, ListRow, Row, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { radius, size, spacing, useTheme } from '@/theme';

import { MatrixMark } from './MatrixMark';

export function DietaryNoteRow({ note }: { note: DietaryNote }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const backgroundColor = useTheme().color.surface;
  const title = note.guestName || t('guests.notes.client');
  const quotation = t('guests.notes.quotation', { note: note.note });

  if (note.severity === 'review') {
    return (
      <ListRow
        title={title}
        subtitle={quotation}
        leading={<Icon icon={MessageSquareText} />}
        trailing={note.mentionedAllergens.map((allergen) => (
          <AllergenBadge key={allergen} allergen={allergen} />
        ))}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={quotation}
      leading={<MatrixMark kind="atRisk" />}
      trailing={note.allergens.map((allergen) => (
        <Row key={allergen} gap="xs" style={[styles.badge, { backgroundColor }]}>
          <Icon icon={allergenIcons[allergen]} color="danger" size="badge" />
          <Text variant="badge" color="danger">
            {t(`allergenNames.${allergen}`)}
          </Text>
        </Row>
      ))}
    >
      <Text variant="caption">
        {joinDetails(t('common.dishCount', { count: note.dishNames.length }), formatList(note.dishNames))}
      </Text>
      {note.severity === 'own_meal' && (
        <Text variant="buttonSmall" color="danger">
          {t('guests.notes.ownMeal', { meal: note.mealName })}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', minHeight: size.badge, paddingHorizontal: spacing.sm, borderRadius: radius.small },
});
