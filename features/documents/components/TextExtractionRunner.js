// Extracts the text of pending documents in the background. With none pending it mounts no WebView.
import { useEffect } from 'react';
import PdfTaskHost, { runPdfTask } from '../../../components/media/PdfTaskHost';
import { useDeps } from '../../../contexts/DepsContext';
import { reportError } from '../../../contexts/overlays';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { createTaskQueue } from '../../../utils/async';
import { extractPendingDocuments, findPendingDocument } from '../services/textExtraction';

const enqueueExtraction = createTaskQueue();

export default function TextExtractionRunner() {
  const deps = useDeps();
  const pendingId = useLiveQuery(findPendingDocument).data?.id;

  useEffect(() => {
    if (pendingId) enqueueExtraction(() => extractPendingDocuments(deps, runPdfTask)).catch(reportError);
  }, [deps, pendingId]);

  return <PdfTaskHost />;
}
