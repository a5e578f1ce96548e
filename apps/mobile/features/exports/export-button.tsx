import type { EventFilters } from '@latchway/shared/contracts/events';
import {
  EXPORT_FORMATS,
  exportEvents,
  exportKeys,
  type ExportFormat,
} from '@latchway/shared/contracts/exports';
import type { KeyFilters } from '@latchway/shared/contracts/keys';
import { getCalendars } from 'expo-localization';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { RadioList } from '@/components/fields/choice-field';
import { ConfirmSheet } from '@/components/sheet';
import { useIsDesk } from '@/components/theme';
import { toast } from '@/components/toast';
import { ApiError, reasonOf, send } from '@/lib/api';
import { saveFile } from '@/lib/share';
import { useTranslation } from '@/lib/text';

const EXPORT_TIMEOUT_MS = 120_000;

type ExportButtonProps =
  { of: 'keys'; filters: KeyFilters } | { of: 'events'; filters: EventFilters };

/** Saves everything that a list's filters match, not only the pages loaded so far. */
export function ExportButton({ of, filters }: ExportButtonProps) {
  const { t } = useTranslation('exports');
  const isDesk = useIsDesk();
  const [isOpen, setIsOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [isWorking, setIsWorking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function download() {
    setIsWorking(true);
    setFailure(null);
    try {
      const input = { ...filters, format, timezone: getCalendars()[0]?.timeZone ?? undefined };
      const file = await send(of === 'keys' ? exportKeys : exportEvents, input, {
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await saveFile({
        name: file.fileName,
        mimeType: file.mediaType,
        content: fromBase64(file.base64),
      });
      setIsOpen(false);
      toast.success(t('done', { count: file.rows }));
    } catch (error) {
      setFailure(error instanceof ApiError ? reasonOf(error) : t('sheets:saveFailed'));
    } finally {
      setIsWorking(false);
    }
  }

  const opener = { icon: Download, label: t('export'), onPress: () => setIsOpen(true) };
  return (
    <>
      {isDesk ? <Button compact variant="secondary" {...opener} /> : <IconButton {...opener} />}
      <ConfirmSheet
        visible={isOpen}
        title={t(`${of}.title`)}
        message={t(`${of}.message`)}
        confirmLabel={t('download')}
        loading={isWorking}
        error={failure}
        onConfirm={download}
        onClose={() => setIsOpen(false)}
      >
        <RadioList
          label={t('format')}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`${value}.label`),
            hint: t(`${value}.hint`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </ConfirmSheet>
    </>
  );
}

const fromBase64 = (text: string): Uint8Array =>
  Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
