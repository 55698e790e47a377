import { useReviseDocumentMutation } from '@/api';
import { useAppNavigation } from '@/navigation';

export function useReviseDocument(documentId: string): () => Promise<void> {
  const navigation = useAppNavigation();
  const [reviseDocument] = useReviseDocumentMutation();
  return async () => {
    const draft = await reviseDocument({ id: documentId }).unwrap();
    navigation.replace('SendDocument', { documentId: draft.id });
  };
}
