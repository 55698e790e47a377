import type { ReactNode } from 'react';

import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import type { LucideIcon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

/** A titled group of fields in a full-screen form. */
export function FormCard({ title, icon, children }: { title: string; icon: LucideIcon; children: ReactNode }) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} size={32} />
        <Text variant="heading3" role="heading" fill>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
