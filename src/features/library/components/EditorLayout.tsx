import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Row, Screen, ScrollBody, useDiscardGuard } from '@/components';
import { joinDetails } from '@/i18n';

type EditorLayoutProps = {
  title: string;
  /** The stored item, whose name then replaces `title`. */
  item?: { name: string; isArchived: boolean };
  menu: ReactNode;
  submit: () => Promise<void>;
  hasUnsavedChanges: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function EditorLayout({ title, item, menu, submit, hasUnsavedChanges, footer, children }: EditorLayoutProps) {
  const { t } = useTranslation();
  useDiscardGuard(hasUnsavedChanges);
  return (
    <Screen
      header={
        <Header
          title={item?.name ?? title}
          subtitle={item && joinDetails(title, item.isArchived && t('library.archived'))}
          isPlain
          actions={
            <Row gap="xs">
              {menu}
              <Button label={t('common.save')} isSmall onPress={submit} />
            </Row>
          }
        />
      }
      footer={footer}
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
