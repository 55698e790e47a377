import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from '../controls/Button';
import type { LucideIcon } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Illustration } from './Illustration';

export type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1, paddingVertical: spacing.xxxl }}>
      <Illustration icon={icon} />
      <Column gap="sm" style={{ maxWidth: 320 }}>
        <Text variant="heading1" role="heading" isCentered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="bodyLarge" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Column style={{ minWidth: '80%' }}>
          <Button {...action} />
        </Column>
      )}
      {children}
    </Column>
  );
}
