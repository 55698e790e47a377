import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AllergenBadge,
  Button,
  Card,
  ErrorMessage,
  FieldErrorText,
  IconButton,
  Notice,
  Row,
  Text,
  useField,
} from '@/components';
import { QuantityInput } from '@/features/library';
import { spacing } from '@/theme';

import { getUnresolvedReason, isLineComplete, type ReviewForm, type ReviewLine } from '../hooks/useReviewForm';
import { LineIngredient } from './LineIngredient';

export function ReviewLineCard({ form, line, index }: { form: ReviewForm; line: ReviewLine; index: number }) {
  const { t } = useTranslation();
  const { match, originalText, suggestedAllergens } = line;
  const name = match?.name ?? (line.name || originalText);
  const reason = getUnresolvedReason(line);

  function updateLine(changes: Partial<ReviewLine>): void {
    form.setFieldValue('lines', (lines) =>
      lines.map((other, otherIndex) => (otherIndex === index ? { ...other, ...changes } : other)),
    );
  }

  return (
    <Card gap="sm">
      <Row gap="sm" style={styles.source}>
        <Text color="textSecondary" fill>
          {originalText}
        </Text>
        <IconButton
          icon={X}
          label={t('common.removeNamed', { name })}
          onPress={() => form.removeFieldValue('lines', index)}
        />
      </Row>
      <Row gap="sm" wrap>
        <LineIngredient line={line} label={name} onChange={updateLine} />
        <form.AppField name={`lines[${index}].qty`}>
          {() => (
            <QuantityInput
              name={name}
              unit={line.unit}
              onChangeUnit={(unit) => form.setFieldValue(`lines[${index}].unit`, unit)}
              hasWarning={reason !== null}
              autoFocus={false}
            />
          )}
        </form.AppField>
      </Row>
      {!match && suggestedAllergens.length > 0 && (
        <Row gap="xs" wrap>
          {suggestedAllergens.map((allergen) => (
            <AllergenBadge key={allergen} allergen={allergen} />
          ))}
        </Row>
      )}
      <form.AppField name={`lines[${index}].qty`}>
        {() => <QuantityMessage line={line} onConfirm={() => updateLine({ reviewReason: null })} />}
      </form.AppField>
      {match?.isExact === false && (
        <CheckNotice
          message={t('imports.closestMatch')}
          onConfirm={() => updateLine({ match: { ...match, isExact: true } })}
        />
      )}
      {(['name', 'unit'] as const).map((fieldName) => (
        <form.AppField key={fieldName} name={`lines[${index}].${fieldName}`}>
          {() => <FieldErrorText />}
        </form.AppField>
      ))}
    </Card>
  );
}

/** The error of the enclosing quantity field, or else the reason why `line` needs a check. */
function QuantityMessage({ line, onConfirm }: { line: ReviewLine; onConfirm: () => void }) {
  const { t } = useTranslation();
  const { error } = useField();
  const reason = getUnresolvedReason(line);
  if (error) {
    return <ErrorMessage message={line.qty === '' ? t('imports.reviewReasons.no_quantity') : error} />;
  }
  return (
    reason && (
      <CheckNotice
        message={t(`imports.reviewReasons.${reason}`)}
        onConfirm={isLineComplete(line) ? onConfirm : undefined}
      />
    )
  );
}

function CheckNotice({ message, onConfirm }: { message: string; onConfirm?: () => void }) {
  const { t } = useTranslation();
  const action = onConfirm && <Button label={t('imports.confirmLine')} variant="surface" isSmall onPress={onConfirm} />;
  return <Notice tone="warning" icon={CircleAlert} message={message} action={action} />;
}

const styles = StyleSheet.create({
  source: { marginVertical: -spacing.sm, marginEnd: -spacing.sm },
});
