// The pictures of a scan, in page order.
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import FieldFrame from '../../../components/forms/FieldFrame';
import useDraftAttachments from '../../../components/forms/useDraftAttachments';
import useFormField from '../../../components/forms/useFormField';
import { pickMediaSource } from '../../../components/media/mediaSources';
import { viewAttachment } from '../../../components/media/viewAttachment';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { importImage } from '../../../services/attachments/mediaImport';
import { formatCount } from '../../../utils/numbers';
import { assertBelowPageLimit } from '../services/scanService';
import ScanPageRow from './ScanPageRow';

export default function ScanPagesField({ name }) {
  const deps = useDeps();
  const { value: pages, errorMessage } = useFormField(name);
  const { addFromSource, storeAttachment, moveAttachment, replaceAttachment, removeAttachment } =
    useDraftAttachments(name);

  function addPages(source) {
    assertBelowPageLimit(pages);
    return addFromSource(source, assertBelowPageLimit);
  }

  function rotatePage(page) {
    return runLongTask({ title: 'Rotating the page' }, async () => {
      const source = { uri: getMediaUri(deps, page.path), rotationDegrees: 90 };
      await replaceAttachment(page.id, [await importImage(deps, source, storeAttachment)]);
    });
  }

  async function retakePage(page, pageNumber) {
    const source = await pickMediaSource({ title: `Retake page ${pageNumber}` });
    const replacements = source ? await addFromSource(source) : [];
    if (replacements.length > 0) await replaceAttachment(page.id, replacements);
  }

  async function removePage(page, pageNumber) {
    if (await confirmDeletion({ title: `Remove page ${pageNumber}?`, confirmLabel: 'Remove' })) {
      await removeAttachment(page.id);
    }
  }

  return (
    <FieldFrame
      name={name}
      label="Pages"
      detail={pages.length > 0 && formatCount(pages.length, 'page')}
      errorMessage={errorMessage}
    >
      <Column gap="sm">
        <Row isEqualWidth>
          <Button variant="secondary" icon="images-outline" label="Gallery" onPress={() => addPages('gallery')} />
          <Button
            icon="camera-outline"
            label={pages.length === 0 ? 'Camera' : 'Next page'}
            onPress={() => addPages('camera')}
          />
        </Row>
        {pages.length === 0 ? (
          <Notice icon="scan-outline" message="Lay each page flat in good light, and fill the picture with it." />
        ) : (
          <Card isList>
            {pages.map((page, index) => (
              <ScanPageRow
                key={page.id}
                page={page}
                pageNumber={index + 1}
                isLast={index === pages.length - 1}
                onView={() => viewAttachment(page, { title: 'Scanned page', siblings: pages })}
                onRotate={() => rotatePage(page)}
                onRetake={() => retakePage(page, index + 1)}
                onRemove={() => removePage(page, index + 1)}
                onMove={(step) => moveAttachment(index, index + step)}
              />
            ))}
          </Card>
        )}
      </Column>
    </FieldFrame>
  );
}
