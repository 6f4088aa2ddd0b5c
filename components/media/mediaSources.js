// Asks where a photo or PDF comes from.
import { pickOption } from '../overlays/dialogs';

const IMAGE_SOURCES = [
  { key: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { key: 'gallery', label: 'Choose from gallery', icon: 'images-outline' },
];
const PDF_SOURCE = { key: 'pdf', label: 'Choose a PDF', icon: 'document-text-outline' };

/** Resolves to `camera`, `gallery` or `pdf`, or to undefined if the sheet is dismissed. */
export function pickMediaSource({ title, isPdfAllowed }) {
  return pickOption({ title, options: isPdfAllowed ? [...IMAGE_SOURCES, PDF_SOURCE] : IMAGE_SOURCES });
}
