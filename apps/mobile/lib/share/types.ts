export interface FileToSave {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** `share` and `composeSms` answer false where the device can't do them. */
export interface SharingDevice {
  copy(text: string): Promise<void>;
  share(text: string): Promise<boolean>;
  composeSms(text: string, phone?: string | null): Promise<boolean>;
  saveFile(file: FileToSave): Promise<void>;
}
