import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Modal } from './Modal';
import type { Confirmation } from './OverlayContext';

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive, resolve }: Confirmation) {
  const { t } = useTranslation();
  return (
    <Modal position="center" isVisible onDismiss={() => resolve(false)}>
      <Card
        role="alertdialog"
        aria-label={title}
        aria-modal
        style={{ maxHeight: '85%', margin: spacing.xxl, padding: spacing.xxl }}
      >
        <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0 }} contentContainerStyle={{ gap: spacing.md }}>
          <Text variant="heading2" role="heading">
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="bodyLarge" color="textSecondary">
              {message}
            </Text>
          )}
        </ScrollView>
        <Row gap="sm" wrap style={{ paddingTop: spacing.sm }}>
          <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={() => resolve(false)} fill />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolve(true)}
            fill
          />
        </Row>
      </Card>
    </Modal>
  );
}
