import Toast from 'react-native-toast-message';
import { t } from '@/lib/text';
import { device } from './device';

/** Copies, and confirms in a toast. */
export async function copyText(text: string): Promise<void> {
  try {
    await device.copy(text);
    Toast.show({ type: 'success', text1: t('core:copied') });
  } catch {
    Toast.show({ type: 'error', text1: t('core:copyFailed') });
  }
}

/** Opens the share sheet, or copies where there is none. */
export async function shareText(text: string): Promise<void> {
  if (!(await device.share(text))) await copyText(text);
}

/** Opens the phone's own messages app, or shares where there is none. */
export async function composeSms(text: string, phone?: string | null): Promise<void> {
  if (!(await device.composeSms(text, phone))) await shareText(text);
}

/** Downloads in a browser; on a phone, offers the file in the share sheet. */
export const saveFile = device.saveFile;
