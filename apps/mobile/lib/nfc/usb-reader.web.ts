/** A pause this long starts a new read, so stray key presses don't prefix the next UID. */
const MAX_GAP_MS = 500;
const MIN_LENGTH = 8;

const isTextField = (target: EventTarget | null): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/**
 * A USB reader acts as a keyboard that types the UID and then Enter. What it types into a text
 * field is left to that field. Returns a function that stops listening.
 */
export function listenToUsbReader(onText: (text: string) => void): () => void {
  let typed = '';
  let lastKeyAt = 0;

  const onKeyDown = (event: KeyboardEvent) => {
    if (isTextField(event.target) || event.ctrlKey || event.metaKey) return;
    if (event.timeStamp - lastKeyAt > MAX_GAP_MS) typed = '';
    lastKeyAt = event.timeStamp;

    const endsRead = event.key === 'Enter' && typed.length >= MIN_LENGTH;
    // The reader's Enter and spaces would otherwise press whichever button has the focus.
    if (endsRead || (event.key === ' ' && typed)) {
      event.preventDefault();
      event.stopPropagation();
    }
    if (endsRead) onText(typed);
    if (event.key === 'Enter') typed = '';
    else if (event.key.length === 1) typed += event.key;
  };

  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
}
