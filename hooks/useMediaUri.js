// Resolves a media path to a URI that a component can load.
import { useEffect, useState } from 'react';
import { useDeps } from '../contexts/DepsContext';
import { reportError } from '../contexts/overlays';
import { getMediaUri } from '../services/attachments/mediaFiles';

/** Returns null until the URI of mediaPath is known. */
export default function useMediaUri(mediaPath) {
  const deps = useDeps();
  const [resolved, setResolved] = useState(null);
  useEffect(() => {
    if (!mediaPath) return undefined;
    let isActive = true;
    deps.files
      .getDisplayUri(getMediaUri(deps, mediaPath))
      .then((uri) => isActive && setResolved({ mediaPath, uri }), reportError);
    return () => {
      isActive = false;
    };
  }, [deps, mediaPath]);
  return resolved && resolved.mediaPath === mediaPath ? resolved.uri : null;
}
