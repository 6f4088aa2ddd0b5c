// Ties a file in the cache directory to a screen.
import { useEffect, useRef } from 'react';
import { useDeps } from '../../../contexts/DepsContext';
import { removeTemporaryFile } from '../services/temporaryFiles';

/** Removes the file at uri when uri changes or the screen closes. Returns retainFile(), which prevents that. */
export default function useTemporaryFile(uri) {
  const deps = useDeps();
  const retainedUri = useRef(null);
  useEffect(
    () => () => {
      if (uri && uri !== retainedUri.current) removeTemporaryFile(deps, uri);
    },
    [deps, uri],
  );
  return function retainFile() {
    retainedUri.current = uri;
  };
}
