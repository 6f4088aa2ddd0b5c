// Replaces Node's streams and AbortController with the polyfills of the phone bundle, and removes what Hermes lacks.
// The Expo preset installs Expo's TextDecoder and URL.
import 'expo/virtual/streams';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

Object.assign(globalThis, { AbortController, AbortSignal });
delete globalThis.CompressionStream;
delete globalThis.DecompressionStream;
delete Array.fromAsync;
delete Array.prototype.toSorted;
delete Object.groupBy;
