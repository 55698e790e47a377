import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Business, useGetBusinessQuery } from '@/api';
import { Button, Header, QueryBoundary, Screen, ScrollBody, StickyBar, useDiscardGuard } from '@/components';

type BusinessEditorProps = { title: string; children: (business: Business) => ReactNode };

/** The frame of a settings sub-screen. `children` renders an `EditorBody` once the business has loaded. */
export function BusinessEditor({ title, children }: BusinessEditorProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title} subtitle={t('settings.title')} isPlain />}>
      <QueryBoundary query={useGetBusinessQuery()} skeleton="form">
        {children}
      </QueryBoundary>
    </Screen>
  );
}

type EditorBodyProps = { submit: () => Promise<void>; hasUnsavedChanges: boolean; children: ReactNode };

export function EditorBody({ submit, hasUnsavedChanges, children }: EditorBodyProps) {
  const { t } = useTranslation();
  useDiscardGuard(hasUnsavedChanges);
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <StickyBar note={t('settings.sentDocumentsUnchanged')}>
        <Button label={t('common.save')} onPress={submit} fill />
      </StickyBar>
    </>
  );
}
