import type { FeatureScreens } from '@/navigation';

import { DocumentViewerScreen } from './screens/DocumentViewerScreen';
import { SendDocumentScreen } from './screens/SendDocumentScreen';
import { SignContractScreen } from './screens/SignContractScreen';

export type DocumentsRoutes = {
  SendDocument: { documentId: string };
  SignContract: { documentId: string };
  DocumentViewer: { documentId: string };
};

export const documentsScreens: FeatureScreens = {
  management: {
    SendDocument: SendDocumentScreen,
    SignContract: SignContractScreen,
    DocumentViewer: DocumentViewerScreen,
  },
  crew: { DocumentViewer: DocumentViewerScreen },
  booker: { DocumentViewer: DocumentViewerScreen },
};
