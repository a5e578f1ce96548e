import { exportMyData } from '@latchway/shared/contracts/account';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ListRow } from '@/components/list-row';
import { toast } from '@/components/toast';
import { reasonOf, send } from '@/lib/api';
import { saveFile } from '@/lib/share';
import { useTranslation } from '@/lib/text';

export function ExportRow() {
  const { t } = useTranslation('account');
  const [isBusy, setBusy] = useState(false);

  async function download() {
    setBusy(true);
    try {
      const data = await send(exportMyData, {}, { timeoutMs: 120_000 });
      await saveFile({
        name: `latchway-${data.exportedAt.slice(0, 10)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    } catch (error) {
      toast.error(reasonOf(error));
    } finally {
      setBusy(false);
    }
  }

  return (
    <ListRow
      icon={Download}
      title={t('export.title')}
      subtitle={isBusy ? t('export.preparing') : t('export.hint')}
      disabled={isBusy}
      onPress={download}
    />
  );
}
