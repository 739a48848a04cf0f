import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Expo's `TextDecoder` knows only UTF-8, and Excel also saves UTF-16 and Windows-1252. */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
