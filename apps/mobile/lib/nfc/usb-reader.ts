/** Phones read fobs with their own radio; only the web build listens for a keyboard reader. */
export const listenToUsbReader: (onText: (text: string) => void) => () => void = () => () =>
  undefined;
