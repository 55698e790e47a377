import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, Icon, Row, Text, Touchable } from '@/components';
import { IngredientPickerSheet } from '@/features/library';
import { size } from '@/theme';

import type { ReviewLine } from '../hooks/useReviewForm';
import { IngredientNameSheet } from './IngredientNameSheet';

type LineIngredientProps = { line: ReviewLine; label: string; onChange: (changes: Partial<ReviewLine>) => void };

/** The line's price-book match or new ingredient. Pressing it offers another of either kind. */
export function LineIngredient({ line, label, onChange }: LineIngredientProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'picker' | 'name' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function setNewIngredient(name: string): void {
    onChange({ name, match: null, suggestedAllergens: name === line.name ? line.suggestedAllergens : [] });
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpenSheet('actions')} style={styles.button}>
        <Row gap="xs">
          <Text variant="title">{label}</Text>
          <Icon icon={ChevronDown} size="badge" />
        </Row>
        <Text variant="caption" color={line.match ? 'success' : 'info'}>
          {t(line.match ? 'imports.inPriceBook' : 'library.newIngredient')}
        </Text>
      </Touchable>
      {openSheet === 'actions' && (
        <ActionSheet
          title={label}
          actions={[
            { label: t('imports.chooseIngredient'), icon: BookOpen, onPress: () => setOpenSheet('picker') },
            {
              label: t('library.newIngredient'),
              description: line.name,
              icon: Plus,
              onPress: () => setOpenSheet('name'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'picker' && (
        <IngredientPickerSheet
          onSelect={({ id, name }) => onChange({ match: { id, name, isExact: true } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && (
        <IngredientNameSheet name={line.name} onChange={setNewIngredient} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: '45%', justifyContent: 'center', minHeight: size.touchTargetMin },
});
