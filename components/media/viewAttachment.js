// Opens an attachment in the viewer for its type.
import { openOverlay } from '../../contexts/overlays';
import { PDF_MIME_TYPE } from '../../services/attachments/mediaImport';
import ImageViewer from './ImageViewer';
import PdfViewer from './PdfViewer';

/**
 * Resolves to `{ key, attachment }` for a pressed action, or to undefined when the viewer is closed.
 * For a PDF, further options go to PdfViewer.
 * @param options.siblings The attachments of the same record; the image viewer swipes through their images.
 * @param options.actions A list of `{ key, icon, label }`.
 */
export function viewAttachment(attachment, { title, siblings = [attachment], actions, ...pdfOptions }) {
  if (attachment.mimeType === PDF_MIME_TYPE)
    return openOverlay(PdfViewer, { ...pdfOptions, attachment, title, actions });
  const images = siblings.filter((sibling) => sibling.thumbnailPath).map((image) => ({ ...image, title }));
  const initialIndex = images.findIndex((image) => image.id === attachment.id);
  return openOverlay(ImageViewer, { images, initialIndex, actions });
}
