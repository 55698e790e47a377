import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { type DocumentDetail, useDeleteDocumentMutation } from '@/api';
import { MenuButton, type SheetAction } from '@/components';
import { useAppNavigation } from '@/navigation';

import { useDiscardDraft } from '../hooks/useDiscardDraft';
import { useReviseDocument } from '../hooks/useReviseDocument';

export function DocumentMenu({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteDocument] = useDeleteDocumentMutation();
  const reviseDocument = useReviseDocument(document.id);
  const discardDraft = useDiscardDraft(
    () => deleteDocument({ id: document.id }).unwrap(),
    t('documents.discardMessage'),
  );
  const canRevise = document.isFrozen && document.isEventOpen;
  const canEditTerms = !document.isFrozen && document.kind === 'contract';
  const canDiscard = !document.isFrozen && document.version > 1;
  const actions: (SheetAction | false)[] = [
    canRevise && { label: t('documents.newVersion'), icon: FilePlus, onPress: reviseDocument },
    canEditTerms && {
      label: t('documents.editTerms'),
      icon: Pencil,
      onPress: () => navigation.navigate('ContractTerms'),
    },
    canDiscard && { label: t('documents.discard'), icon: Trash, isDestructive: true, onPress: discardDraft },
  ];
  if (!actions.some(Boolean)) {
    return null;
  }
  return <MenuButton variant="surface" title={t(`documents.kinds.${document.kind}`)} actions={actions} />;
}
