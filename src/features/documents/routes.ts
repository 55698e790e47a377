import type { FeatureScreens } from '@/navigation';

export type DocumentsRoutes = {
  SendDocument: { documentId: string };
};

export const documentsScreens: FeatureScreens = {};
