import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet } from 'react-native';

import type { Lead } from '@/api';
import { Card, Icon, Row, Text } from '@/components';
import { useLocale } from '@/i18n';
import { borderWidth, radius, spacing, useTheme } from '@/theme';

export function LeadCard({ lead, isDragPreview }: { lead: Lead; isDragPreview?: boolean }) {
  const { color, shadow } = useTheme();
  const { formatWholeMoney } = useLocale();
  const dragPreviewStyle = { borderWidth: borderWidth.focus, borderColor: color.borderFocus, boxShadow: shadow.drag };
  return (
    <Card gap="xs" style={[styles.card, isDragPreview && dragPreviewStyle]}>
      <Text variant="bodyStrong">{lead.name}</Text>
      {lead.contactName !== '' && (
        <Text variant="bodySmall" color="textSecondary">
          {lead.contactName}
        </Text>
      )}
      <Row gap="xs">
        <Text variant="heading3" isNumeric fill>
          {formatWholeMoney(lead.value)}
        </Text>
        <Icon icon={GripVertical} size="inline" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.control },
});
