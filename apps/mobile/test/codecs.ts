/**
 * Loads the spreadsheet readers as a phone does, with no `Buffer`. Where they see one they assume
 * Node's full `TextDecoder`, and the presets install Expo's, which knows only UTF-8.
 */
export function loadCodecsWithoutNode(): void {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer')!;
  Reflect.deleteProperty(globalThis, 'Buffer');
  try {
    require('@/features/sheets/codecs');
    require('@latchway/shared/sheets/read-workbook');
  } finally {
    Object.defineProperty(globalThis, 'Buffer', descriptor);
  }
}
