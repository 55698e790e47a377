import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, IconButton, Row, Screen, ScrollBody, useDiscardGuard, useIsNarrowWindow } from '@/components';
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
  const isNarrowWindow = useIsNarrowWindow();
  const saveAction = { label: t('common.save'), onPress: submit };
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
              {isNarrowWindow ? (
                <IconButton icon={Check} variant="primary" {...saveAction} />
              ) : (
                <Button isSmall {...saveAction} />
              )}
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
