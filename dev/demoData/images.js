// Demo images, drawn as SVG and stored through the image processor.
import { IMAGE_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX } from '../../constants/limits';
import { getMediaUri } from '../../services/attachments/mediaFiles';
import { createId, insertRecords } from '../../services/database/records';
import { groupBy } from '../../utils/collections';
import { joinUri } from '../../utils/paths';

const PAPER_COLORS = ['#FFFFFF', '#FEF3C7', '#FCE7F3'];

const renderCache = new Map();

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

/** Resolves to `{ bytes, width, height }` of the JPEG of svg. */
async function renderSvg(deps, svg, maxEdgePx) {
  const cacheKey = `${maxEdgePx} ${svg}`;
  if (!renderCache.has(cacheKey)) {
    const svgUri = joinUri(deps.files.cacheDirectoryUri, `${createId()}.svg`);
    await deps.files.writeBytes(svgUri, new TextEncoder().encode(svg));
    const { uri, width, height } = await deps.imageProcessor.renderJpeg(svgUri, { maxEdgePx });
    renderCache.set(cacheKey, { bytes: await deps.files.readBytes(uri), width, height });
    await Promise.all([deps.files.remove(svgUri), deps.files.remove(uri)]);
  }
  return renderCache.get(cacheKey);
}

/** Writes the image and the thumbnail of each row, and resolves to their `{ width, height, byteCount }`. */
async function writeImageFiles(deps, svg, rows) {
  const [image, thumbnail] = await Promise.all(
    [IMAGE_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX].map((maxEdgePx) => renderSvg(deps, svg, maxEdgePx)),
  );
  await Promise.all(
    rows.flatMap((row) => [
      deps.files.writeBytes(getMediaUri(deps, row.path), image.bytes),
      deps.files.writeBytes(getMediaUri(deps, row.thumbnailPath), thumbnail.bytes),
    ]),
  );
  return { width: image.width, height: image.height, byteCount: image.bytes.length };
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
