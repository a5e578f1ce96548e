import { toast } from '@/components/toast';
import { saveFile } from '@/lib/share';
import { t } from '@/lib/text';

export async function saveCsv(name: string, table: string[][]): Promise<void> {
  try {
    const { CSV_MEDIA_TYPE, writeCsv } = await import('./codecs');
    await saveFile({ name, mimeType: CSV_MEDIA_TYPE, content: writeCsv(table) });
  } catch {
    toast.error(t('sheets:saveFailed'));
  }
}
