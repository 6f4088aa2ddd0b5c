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
 * Returns the functions that change the top-level attachment field with the given name.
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

  /** Like appendAttachment, for a file that replaceAttachment then puts in the field. */
  const storeAttachment = (columns) => addDraftAttachment(deps, route, name, columns);

  /** The `commit` argument of importImage, importPdf and importFile. */
  async function appendAttachment(columns) {
    const attachment = await storeAttachment(columns);
    await setAttachments([...form.getValues(name), attachment]);
    return attachment;
  }

  function importFiles(sources, importSource, assertCapacity) {
    if (sources.length === 0) return [];
    return runLongTask({ title: 'Adding files', isCancellable: true }, (task) =>
      importPickedFiles(
        deps,
        sources,
        (source) => {
          assertCapacity?.(form.getValues(name));
          return importSource(deps, { ...source, ...imageOptions }, appendAttachment);
        },
        task,
      ),
    );
  }

  /**
   * Takes `camera`, `gallery` or `pdf`, and resolves to the added attachments.
   * @param assertCapacity Receives the field's attachments before each file is added, and throws to refuse that file.
   */
  async function addFromSource(source, assertCapacity) {
    await flushDraft();
    const pickedFiles = await (source === 'pdf'
      ? deps.documentPicker.pickDocuments({ mimeType: PDF_MIME_TYPE, isMultiple: true })
      : pickDraftImages(deps, route, name, source));
    return importFiles(pickedFiles, source === 'pdf' ? importPdf : importImage, assertCapacity);
  }

  function moveAttachment(sourceIndex, targetIndex) {
    const attachments = [...form.getValues(name)];
    attachments.splice(targetIndex, 0, ...attachments.splice(sourceIndex, 1));
    return setAttachments(attachments);
  }

  /** Removes an attachment and puts replacements, which are attachments of the draft, at its position. */
  async function replaceAttachment(attachmentId, replacements) {
    const otherAttachments = form.getValues(name).filter(({ id }) => !replacements.some((added) => added.id === id));
    await setAttachments(
      otherAttachments.flatMap((attachment) => (attachment.id === attachmentId ? replacements : [attachment])),
    );
    await removeDraftAttachment(deps, attachmentId);
  }

  const removeAttachment = (attachmentId) => replaceAttachment(attachmentId, []);

  const recoverImages = useEffectEvent(async () =>
    importFiles(await recoverDraftImages(deps, route, name), importImage),
  );
  useEffect(() => {
    recoverImages().catch(reportError);
  }, []);

  return { addFromSource, storeAttachment, appendAttachment, moveAttachment, replaceAttachment, removeAttachment };
}
