// The WebView that runs the bundled pdf.js page.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useMemo } from 'react';
import { WebView } from 'react-native-webview';
import { retainDuring } from './nativeObjects';

// A URL outside originWhitelist opens in the browser, so every origin passes here and isBlankPage refuses it.
const ALL_ORIGINS = ['*'];
const isBlankPage = ({ url }) => url === 'about:blank';

/**
 * @param props.ref Receives an object with postMessage(string).
 * @param props.onMessage Receives each string that the page posts.
 * @param props.onTerminate Called when the page's process has ended.
 */
function PdfWebView({ ref, html, onMessage, onTerminate, style }) {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      ref={ref}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isBlankPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      incognito
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      style={style}
    />
  );
}

export default function createPdfViewAdapter() {
  return {
    WebView: PdfWebView,

    /** In an Android release build the asset is a resource, which downloadAsync copies to the cache with no network. */
    async readPageHtml() {
      const asset = await Asset.fromModule(require('../assets/generated/pdf-viewer.html')).downloadAsync();
      const file = new File(asset.localUri);
      return retainDuring([file], () => file.text());
    },
  };
}
