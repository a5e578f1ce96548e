import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a whole HTML document. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the person closes the dialog without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
