import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { DocumentSummary } from '@/api';
import type { LucideIcon } from '@/components';

type DocumentKind = DocumentSummary['kind'];
export type VersionedKind = Exclude<DocumentKind, 'invoice'>;

/** The kinds that need an open event, and whose sends are queued. */
export const QUOTE_KINDS: DocumentKind[] = ['proposal', 'contract'];

export const documentIcons: Record<DocumentKind, LucideIcon> = {
  proposal: FileText,
  contract: FilePenLine,
  beo: ClipboardList,
  runsheet: ListChecks,
  invoice: ReceiptText,
};

/** `documents` is in the server's order, newest first. */
export function findLatestVersion(documents: DocumentSummary[], kind: DocumentKind): DocumentSummary | undefined {
  return documents.find((document) => document.kind === kind);
}

export function isEarlierVersion(documents: DocumentSummary[], document: DocumentSummary): boolean {
  return document.kind !== 'invoice' && document !== findLatestVersion(documents, document.kind);
}
