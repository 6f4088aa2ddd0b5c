import { ROUTES } from '../../constants/routes';

export const DOCUMENT_SCREENS = {
  [ROUTES.documentList]: () => require('../../features/documents/screens/DocumentListScreen').default,
  [ROUTES.documentForm]: () => require('../../features/documents/screens/DocumentFormScreen').default,
  [ROUTES.documentScan]: () => require('../../features/documents/screens/DocumentScanScreen').default,
};
