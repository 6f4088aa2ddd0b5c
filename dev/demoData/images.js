// Demo images, drawn as SVG and stored through the image processor.
import { IMAGE_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX } from '../../constants/limits';
import { getMediaUri } from '../../services/attachments/mediaFiles';
import { createId, insertRecords } from '../../services/database/records';
import { groupBy } from '../../utils/collections';
import { joinUri } from '../../utils/paths';

const PAPER_COLORS = ['#FFFFFF', '#FEF3C7', '#FCE7F3'];

export function drawBill(index) {
  const lines = [0, 1, 2, 3, 4].map(
    (line) => `M190 ${330 + line * 70}h${200 + (line % 3) * 40}M530 ${330 + line * 70}h80`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000"><rect width="800" height="1000" fill="#B59B7A"/>
    <g transform="rotate(${(index % PAPER_COLORS.length) * 4 - 4} 400 500)">
    <rect x="140" y="110" width="520" height="780" fill="${PAPER_COLORS[index % PAPER_COLORS.length]}"/>
    <path d="M190 200h260" stroke="#334155" stroke-width="36"/><path d="${lines.join('')}" stroke="#94A3B8" stroke-width="16"/>
    <path d="M460 780h150" stroke="#2563EB" stroke-width="36"/></g></svg>`;
}

/** Writes the image and the thumbnail of each row, and resolves to their `{ width, height, byteCount }`. */
async function writeImageFiles(deps, svg, rows) {
  const svgUri = joinUri(deps.files.cacheDirectoryUri, `${createId()}.svg`);
  await deps.files.writeBytes(svgUri, new TextEncoder().encode(svg));
  const image = await deps.imageProcessor.renderJpeg(svgUri, { maxEdgePx: IMAGE_MAX_EDGE_PX });
  const thumbnail = await deps.imageProcessor.renderJpeg(svgUri, { maxEdgePx: THUMBNAIL_MAX_EDGE_PX });
  const byteCount = await deps.files.getSize(image.uri);
  await Promise.all(
    rows.flatMap((row) => [
      deps.files.copy(image.uri, getMediaUri(deps, row.path)),
      deps.files.copy(thumbnail.uri, getMediaUri(deps, row.thumbnailPath)),
    ]),
  );
  await Promise.all([svgUri, image.uri, thumbnail.uri].map((uri) => deps.files.remove(uri)));
  return { width: image.width, height: image.height, byteCount };
}

/** @param images A list of `{ svg }` with the owner column, such as expenseId. Each distinct svg is rendered once. */
export async function addDemoImages(deps, { hasMedia }, images) {
  for (const [svg, sameImages] of groupBy(images, (image) => image.svg)) {
    const rows = sameImages.map(({ svg: _, ...owner }) => {
      const id = createId();
      return { ...owner, id, mimeType: 'image/jpeg', path: `${id}.jpg`, thumbnailPath: `${id}-thumbnail.jpg` };
    });
    const size = hasMedia ? await writeImageFiles(deps, svg, rows) : { width: 4, height: 3, byteCount: 0 };
    await insertRecords(
      deps,
      'attachments',
      rows.map((row) => ({ ...row, ...size })),
    );
  }
}
