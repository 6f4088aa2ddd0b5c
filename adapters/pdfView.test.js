import { render } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { WebView } from 'react-native-webview';
import createPdfViewAdapter from './pdfView';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ text: async () => `content of ${uri}` })) }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
// Metro turns an asset into its registry number.
jest.mock('../assets/generated/pdf-viewer.html', () => 1);

const pdfView = createPdfViewAdapter();
const getWebViewProps = () => WebView.mock.lastCall[0];

it('reads the page from the local copy of the asset, and not before it is asked to', async () => {
  expect(Asset.fromModule).not.toHaveBeenCalled();
  const localUri = 'file:///cache/ExponentAsset.html';
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ uri: 'assets_generated_pdfviewer', localUri }) });
  expect(await pdfView.readPageHtml()).toBe(`content of ${localUri}`);
});

it('allows no navigation or file access, and hands no URL to the browser', () => {
  render(<pdfView.WebView html="<p>" />);
  const { onShouldStartLoadWithRequest, ...props } = getWebViewProps();
  const urls = ['about:blank', 'https://example.invalid/', 'tel:100', 'file:///plinthbook.db'];
  expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
  expect(props).toMatchObject({ originWhitelist: ['*'], allowFileAccess: false, setSupportMultipleWindows: false });
});

it('keeps its source across renders, and reports messages and the end of the process on both platforms', () => {
  const handlers = { onMessage: jest.fn(), onTerminate: jest.fn() };
  const { rerender } = render(<pdfView.WebView html="<p>" />);
  const expectedSource = getWebViewProps().source;
  rerender(<pdfView.WebView html="<p>" {...handlers} />);
  const props = getWebViewProps();
  expect(props.source).toBe(expectedSource);

  props.onMessage({ nativeEvent: { data: '{}' } });
  props.onRenderProcessGone();
  props.onContentProcessDidTerminate();
  expect(handlers.onMessage).toHaveBeenCalledWith('{}');
  expect(handlers.onTerminate).toHaveBeenCalledTimes(2);
});
