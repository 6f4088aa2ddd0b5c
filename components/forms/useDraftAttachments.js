// Adds picked files to an attachment field. Each file becomes an attachment of the form's draft at once.
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';
import { useDeps } from '../../contexts/DepsContext';
import { runLongTask } from '../../contexts/longTask';
import { reportError } from '../../contexts/overlays';
import { PDF_MIME_TYPE, importImage, importPdf, importPickedFiles } from '../../services/attachments/mediaImport';
import { addDraftAttachment, pickDraftImages, recoverDraftImages, removeDraftAttachment } from '../../services/drafts';
import { useRecordForm } from './RecordFormContext';

/**
 * Returns `{ addFromSource, appendAttachment, removeAttachment }` for the top-level field with the given name.
 * @param imageOptions Further options of importImage, such as maxEdgePx.
 */
export default function useDraftAttachments(name, imageOptions) {
  const deps = useDeps();
  const route = useRoute();
  const form = useFormContext();
  const { flushDraft } = useRecordForm();

  function setAttachments(attachments) {
    form.setValue(name, attachments);
    form.clearErrors(name);
    return flushDraft();
  }

  /** The `commit` argument of importImage, importPdf and importFile. */
  async function appendAttachment(columns) {
    const attachment = await addDraftAttachment(deps, route, name, columns);
    await setAttachments([...form.getValues(name), attachment]);
    return attachment;
  }

  function importFiles(sources, importSource) {
    if (sources.length === 0) return [];
    return runLongTask({ title: 'Adding files', isCancellable: true }, (task) =>
      importPickedFiles(
        deps,
        sources,
        (source) => importSource(deps, { ...source, ...imageOptions }, appendAttachment),
        task,
      ),
    );
  }

  /** Takes `camera`, `gallery` or `pdf`, and resolves to the added attachments. */
  async function addFromSource(source) {
    await flushDraft();
    return source === 'pdf'
      ? importFiles(await deps.documentPicker.pickDocuments({ mimeType: PDF_MIME_TYPE, isMultiple: true }), importPdf)
      : importFiles(await pickDraftImages(deps, route, name, source), importImage);
  }

  async function removeAttachment(attachmentId) {
    await setAttachments(form.getValues(name).filter((attachment) => attachment.id !== attachmentId));
    await removeDraftAttachment(deps, attachmentId);
  }

  const recoverImages = useEffectEvent(async () =>
    importFiles(await recoverDraftImages(deps, route, name), importImage),
  );
  useEffect(() => {
    recoverImages().catch(reportError);
  }, []);

  return { addFromSource, appendAttachment, removeAttachment };
}
