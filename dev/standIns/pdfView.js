// The interface of adapters/pdfView.js on a sandboxed iframe that runs the same page.
import { Asset } from 'expo-asset';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;
const IFRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

function PdfIframe({ ref, html, onMessage }) {
  const iframeRef = useRef(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current.contentWindow.postMessage(message, '*'),
  }));
  useLayoutEffect(() => {
    const handleMessage = ({ source, data }) => source === iframeRef.current.contentWindow && onMessage(data);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="PDF pages"
      sandbox="allow-scripts"
      srcDoc={html + BRIDGE_SCRIPT}
      style={IFRAME_STYLE}
    />
  );
}

export const pdfView = {
  WebView: PdfIframe,

  async readPageHtml() {
    const response = await fetch(Asset.fromModule(require('../../assets/generated/pdf-viewer.html')).uri);
    if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
    return response.text();
  },
};
