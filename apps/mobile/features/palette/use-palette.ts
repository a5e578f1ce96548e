import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

export const usePalette = create(() => ({ isOpen: false }));
export const openPalette = () => usePalette.setState({ isOpen: true });
export const closePalette = () => usePalette.setState({ isOpen: false });

/** Ctrl-K, or Command-K on a Mac. */
export function usePaletteShortcut(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const toggle = (event: KeyboardEvent) => {
      if (!(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'k') return;
      event.preventDefault();
      usePalette.setState(({ isOpen }) => ({ isOpen: !isOpen }));
    };
    // In the capture phase, since react-native-web's inputs stop keys from bubbling.
    window.addEventListener('keydown', toggle, true);
    return () => window.removeEventListener('keydown', toggle, true);
  }, []);
}
