import { getDocumentAsync } from 'expo-document-picker';
import { readDocument } from './read-document';

export interface PickedDocument {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

/** Null if the person backs out. Any type can be picked, since phones disagree on what a CSV file is. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset
    ? { name: asset.name, size: asset.size ?? 0, read: () => readDocument(asset) }
    : null;
}
