// One pdf.js page and its session. Nothing of pdf.js is read or run until this component mounts.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useDeps } from '../../contexts/DepsContext';
import { createPdfSession } from '../../services/pdf/pdfSession';
import { CancelledError } from '../../utils/errors';

/** @param props.onSession Receives the session on mount. Unmounting closes it with a CancelledError. */
export default function PdfFrame({ onSession }) {
  const deps = useDeps();
  const webViewRef = useRef(null);
  const [page, setPage] = useState(null);
  const publishSession = useEffectEvent(onSession);

  useEffect(() => {
    const session = createPdfSession(deps, (message) => webViewRef.current?.postMessage(message));
    deps.pdfView.readPageHtml().then(
      (html) => setPage({ html, session }),
      (error) => session.reportTermination(`readPageHtml failed: ${error.message}`),
    );
    publishSession(session);
    return () => {
      session.close(new CancelledError());
    };
  }, [deps]);

  return (
    page && (
      <deps.pdfView.WebView
        ref={webViewRef}
        html={page.html}
        onMessage={page.session.receiveMessage}
        onTerminate={() => page.session.reportTermination('The WebView process terminated')}
        style={styles.webView}
      />
    )
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: COLORS.navy },
});
