import type { DocumentPickerResult } from 'expo-document-picker';
import { phoneFiles } from '../files';

export async function getDocumentAsync(): Promise<DocumentPickerResult> {
  if (!phoneFiles.nextPick) return { canceled: true, assets: null };
  const { name, bytes } = phoneFiles.nextPick;
  const uri = `file:///cache/picked/${name}`;
  phoneFiles.contents.set(uri, bytes);
  return { canceled: false, assets: [{ name, uri, size: bytes.length, lastModified: 0 }] };
}
