import { moveKeys } from '@latchway/shared/contracts/fobs';
import { tagKeys } from '@latchway/shared/contracts/keys';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { useAction } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useHasRole } from '@/lib/session';
import { t, useTranslation } from '@/lib/text';

interface BulkProps {
  keyIds: string[];
  onDone: () => void;
}

export function BulkBar({ keyIds, onDone }: BulkProps) {
  const { t } = useTranslation('board');
  const inOffice = useHasRole('manager', 'staff');
  const [tagging, setTagging] = useState(false);
  const move = useAction(moveKeys, {
    onSuccess: ({ moved, refused }) => {
      reportChanged(moved, keyIds.length, refused[0]?.reason);
      onDone();
    },
  });
  const action = {
    compact: true,
    variant: 'secondary',
    disabled: keyIds.length === 0 || move.isPending,
  } as const;
  return (
    <Row gap="sm" wrap role="toolbar" aria-label={t('bulk.title')}>
      <IconButton icon={X} variant="primary" label={t('bulk.stop')} onPress={onDone} />
      <Text variant="strong" aria-live="polite">
        {t('bulk.selected', { total: keyIds.length })}
      </Text>
      <Button
        {...action}
        label={t('bulk.in')}
        onPress={() => move.mutate({ keyIds, intent: 'in' })}
      />
      <Button
        {...action}
        label={t('bulk.out')}
        onPress={() => move.mutate({ keyIds, intent: 'out' })}
      />
      {inOffice && (
        <Button
          {...action}
          label={t('bulk.logOut')}
          href={`/fobs/log-out?keyIds=${keyIds.join()}`}
        />
      )}
      <Button {...action} label={t('bulk.tag')} onPress={() => setTagging(true)} />
      <Button {...action} label={t('bulk.print')} href={`/fobs/tags?keyIds=${keyIds.join()}`} />
      {tagging && <TagSheet keyIds={keyIds} onDone={onDone} onClose={() => setTagging(false)} />}
    </Row>
  );
}

function reportChanged(changed: number, total: number, detail?: string): void {
  toast[changed === total ? 'success' : 'info'](t('board:bulk.changed', { changed, total }), {
    detail,
  });
}

function TagSheet({ keyIds, onDone, onClose }: BulkProps & { onClose: () => void }) {
  const { t } = useTranslation('board');
  const form = useCallForm(tagKeys, {
    defaultValues: { keyIds, tag: '', remove: false },
    onSuccess: ({ changed }) => {
      reportChanged(changed, keyIds.length);
      onDone();
    },
  });
  return (
    <Sheet
      visible
      title={t('bulk.tag')}
      onClose={onClose}
      footer={<Button label={t('kit:save')} loading={form.isSending} onPress={form.submit} />}
    >
      <TextField
        control={form.control}
        name="tag"
        label={t('bulk.tagName')}
        autoFocus
        autoCapitalize="none"
        onSubmitEditing={form.submit}
      />
      <SwitchField control={form.control} name="remove" label={t('bulk.removeTag')} />
      <Banner tone="danger" message={form.reason} />
    </Sheet>
  );
}
