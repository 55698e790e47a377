import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DocumentDetail, useSignContractMutation } from '@/api';
import {
  Button,
  Header,
  QueryBoundary,
  Screen,
  ScrollBody,
  StickyBar,
  useApiForm,
  useDiscardGuard,
  useOverlays,
} from '@/components';
import { type ScreenProps, useAppNavigation } from '@/navigation';
import { spacing } from '@/theme';

import { DocumentPreviewCard } from '../components/DocumentPreviewCard';
import { DocumentSkeleton } from '../components/DocumentSkeleton';
import { SignatureField } from '../components/SignatureField';
import { useDocument } from '../hooks/useDocument';

export function SignContractScreen({ route }: ScreenProps<'SignContract'>) {
  const { t } = useTranslation();
  const documentQuery = useDocument(route.params.documentId);
  return (
    <Screen
      header={<Header isPlain title={t('documents.sign.title')} subtitle={documentQuery.currentData?.eventTitle} />}
    >
      <QueryBoundary query={documentQuery} skeleton={<DocumentSkeleton />}>
        {(contract) => <SignatureForm contract={contract} />}
      </QueryBoundary>
    </Screen>
  );
}

function SignatureForm({ contract: { id, contentVersion } }: { contract: DocumentDetail }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const navigation = useAppNavigation();
  const [signContract] = useSignContractMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { signerName: '', drawing: '' },
    async onSubmit(values) {
      await signContract({ id, inPersonSignatureRequest: { ...values, contentVersion } }).unwrap();
      showToast(t('documents.sign.signed'));
      navigation.goBack();
    },
  });
  useDiscardGuard(hasUnsavedChanges);
  return (
    <>
      <ScrollBody>
        <DocumentPreviewCard documentId={id} />
        <form.AppField name="signerName">
          {(field) => <field.TextField label={t('common.fullName')} autoCapitalize="words" autoCorrect={false} />}
        </form.AppField>
      </ScrollBody>
      <View style={{ paddingHorizontal: spacing.screenGutter, paddingVertical: spacing.sm }}>
        <form.AppField name="drawing">{() => <SignatureField />}</form.AppField>
      </View>
      <StickyBar>
        <Button label={t('documents.sign.submit')} onPress={submit} fill />
      </StickyBar>
    </>
  );
}
