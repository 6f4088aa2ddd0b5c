// Node has no image codec, so this stand-in copies the bytes and reports a 4:3 size.
import { randomUUID } from 'node:crypto';
import { joinUri } from '../../utils/paths';

export default function createNodeImageProcessor(files) {
  return {
    async renderJpeg(sourceUri, { maxEdgePx }) {
      const uri = joinUri(files.cacheDirectoryUri, `${randomUUID()}.jpg`);
      await files.copy(sourceUri, uri);
      return { uri, width: maxEdgePx, height: Math.round((maxEdgePx * 3) / 4) };
    },
  };
}
