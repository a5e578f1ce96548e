import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker's copy in the cache may hold alarm codes, so it doesn't stay there. */
export async function readDocument({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
