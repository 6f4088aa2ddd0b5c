// The state of PdfViewer.
import { useState } from 'react';
import { useDeps } from '../../contexts/DepsContext';
import { reportError } from '../../contexts/overlays';
import { getMediaUri } from '../../services/attachments/mediaFiles';
import { CancelledError } from '../../utils/errors';

/**
 * Returns the state with `{ startSession, submitPassword, retry }`. Its phase is `loading`, `locked`, `shown` or
 * `failed`. A retry keeps the page number and the password.
 */
export default function usePdfViewer({ attachment, initialPageNumber = 1, highlightPattern, onOpen }) {
  const deps = useDeps();
  const [state, setState] = useState({ phase: 'loading', pageNumber: initialPageNumber });
  const updateState = (changes) => setState((previousState) => ({ ...previousState, ...changes }));

  function showFailure(error) {
    if (!(error instanceof CancelledError)) updateState({ phase: 'failed', error });
  }

  async function openDocument(session, password) {
    const { isLocked, pageCount } = await session.openDocument(getMediaUri(deps, attachment.path), password);
    if (isLocked) {
      updateState({ phase: 'locked', rejectedPassword: password });
      return;
    }
    await session.showDocument({ pageNumber: state.pageNumber, highlightSource: highlightPattern?.source });
    updateState({ phase: 'shown', pageCount, password });
    await onOpen?.(password).catch(reportError);
  }

  return {
    ...state,
    startSession(session) {
      updateState({ session });
      session.subscribeToView(updateState);
      session.subscribeToClose(showFailure);
      openDocument(session, state.password).catch(showFailure);
    },
    submitPassword: (password) => openDocument(state.session, password).catch(showFailure),
    retry: () => updateState({ phase: 'loading' }),
  };
}
