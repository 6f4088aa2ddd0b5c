// What the owner can do with one row of searchDocuments.
import { useNavigation } from '@react-navigation/native';
import { viewAttachment } from '../../../components/media/viewAttachment';
import { confirmDeletion, pickOption } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { shareAttachment } from '../../../services/exportFiles';
import { findOption } from '../../../utils/collections';
import { formatDate, toCalendarDate } from '../../../utils/dates';
import { buildMatchPattern } from '../../../utils/highlights';
import { joinDetails } from '../../../utils/text';
import { DELETION_MESSAGE, DOCUMENT_TYPES } from '../constants';
import { deleteDocument } from '../services/documentService';
import { retryTextExtraction } from '../services/textExtraction';

const EDIT_ACTION = { key: 'edit', icon: 'create-outline', label: 'Rename or change type' };
const MENU_OPTIONS = [
  { key: 'share', icon: 'share-outline', label: 'Share' },
  EDIT_ACTION,
  { key: 'delete', icon: 'trash-outline', label: 'Delete', tone: 'danger' },
];
const PASSWORD_HINT =
  'The password is not saved. The words in this PDF are kept in Plinthbook and its backups, so that search finds them.';

/** Returns `{ openViewer, openMenu }`. */
export default function useDocumentActions(row) {
  const deps = useDeps();
  const navigation = useNavigation();
  const { id, houseId, title, path, mimeType } = row;
  const openForm = () => navigation.navigate(ROUTES.documentForm, { houseId, recordId: id });

  async function openViewer() {
    const isTextMissing = ['Locked', 'Failed'].includes(row.textStatus);
    const result = await viewAttachment(
      { path, mimeType },
      {
        title,
        subtitle: joinDetails(
          findOption(DOCUMENT_TYPES, row.type).label,
          `Added ${formatDate(toCalendarDate(row.addedAt))}`,
        ),
        actions: [EDIT_ACTION],
        initialPageNumber: row.hit?.pageNumber,
        highlightPattern: buildMatchPattern(row.searchWords),
        passwordHint: PASSWORD_HINT,
        onOpen: isTextMissing ? (password) => retryTextExtraction(deps, id, password) : undefined,
      },
    );
    if (result) openForm();
  }

  async function openMenu() {
    const key = await pickOption({ title, options: MENU_OPTIONS });
    if (key === 'share') await shareAttachment(deps, { path, mimeType }, title);
    if (key === 'edit') openForm();
    if (key === 'delete' && (await confirmDeletion({ title: `Delete “${title}”?`, message: DELETION_MESSAGE }))) {
      await deleteDocument(deps, id);
    }
  }

  return { openViewer, openMenu };
}
