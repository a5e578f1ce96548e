import type { SharingDevice } from './types';

const DOWNLOAD_START_MS = 60_000;

export const device: SharingDevice = {
  copy: (text) => navigator.clipboard.writeText(text),

  async share(text) {
    if (!navigator.share) return false;
    return navigator.share({ text }).then(
      () => true,
      // Closing the sheet is a choice, not a failure to fall back from.
      (error: Error) => error.name === 'AbortError',
    );
  },

  async composeSms(message, phone) {
    if (!/Android|iPhone/.test(navigator.userAgent)) return false;
    window.location.href = `sms:${phone ?? ''}?&body=${encodeURIComponent(message)}`;
    return true;
  },

  async saveFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
};
