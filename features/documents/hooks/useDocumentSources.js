// The two ways to add a document to a house.
import { useNavigation } from '@react-navigation/native';
import { runPdfTask } from '../../../components/media/PdfTaskHost';
import { pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { showToast } from '../../../contexts/overlays';
import { PDF_MIME_TYPE, importPickedFiles } from '../../../services/attachments/mediaImport';
import { formatCount } from '../../../utils/numbers';
import { importDocument } from '../services/documentService';

const SOURCE_OPTIONS = [
  { key: 'import', label: 'Import PDF', icon: 'folder-open-outline' },
  { key: 'scan', label: 'Scan pages', icon: 'scan-outline' },
];

/** Returns `{ importPdfs, scanPages, chooseSource }`. The first two take an optional type key, the last a type. */
export default function useDocumentSources(houseId) {
  const deps = useDeps();
  const navigation = useNavigation();
  const scanPages = (type) => navigation.navigate(ROUTES.documentScan, { houseId, type });

  async function importPdfs(type) {
    const sources = await deps.documentPicker.pickDocuments({ mimeType: PDF_MIME_TYPE, isMultiple: true });
    if (sources.length === 0) return;
    const rows = await runLongTask({ title: 'Adding documents', isCancellable: sources.length > 1 }, (task) =>
      runPdfTask((session) =>
        importPickedFiles(deps, sources, (source) => importDocument(deps, session, { ...source, houseId, type }), task),
      ),
    );
    if (sources.length === 1)
      navigation.navigate(ROUTES.documentForm, { houseId, recordId: rows[0].id, isImported: true });
    else showToast(`${formatCount(rows.length, 'document')} added`);
  }

  async function chooseSource({ key: type, label }) {
    const source = await pickOption({ title: label, options: SOURCE_OPTIONS });
    if (source === 'import') await importPdfs(type);
    if (source === 'scan') scanPages(type);
  }

  return { importPdfs, scanPages, chooseSource };
}
