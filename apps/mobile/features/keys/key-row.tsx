import type { Key } from '@latchway/shared/contracts/keys';
import { isOverdue } from '@latchway/shared/rules/keys';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/list-row';
import { KeyStatusPill, Pill } from '@/components/pill';
import { KEY_STATUS_TONES } from '@/components/theme';
import { t, useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';

/** The status, or what is more urgent than it. */
export function KeyPill({ keyRecord }: { keyRecord: Key }) {
  const { t } = useTranslation('keys');
  if (!isOverdue(keyRecord, new Date())) return <KeyStatusPill status={keyRecord.status} />;
  return keyRecord.flaggedAt ? (
    <Pill solid tone="danger" icon={Flag} label={t('flagged')} />
  ) : (
    <Pill tone="danger" label={t('overdue')} />
  );
}

const whereabouts = ({ propertyName, holderName, dueAt, hook }: Key): string =>
  [
    propertyName,
    holderName ?? (hook && t('keys:onHook', { hook })),
    dueAt && t('keys:due', { when: formatRelative(dueAt) }),
  ]
    .filter(Boolean)
    .join(' · ');

interface KeyRowProps {
  keyRecord: Key;
  /** Leaves out the status, under a heading that already gives it. */
  quiet?: boolean;
  leading?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

export function KeyRow({ keyRecord, quiet, ...row }: KeyRowProps) {
  const late = isOverdue(keyRecord, new Date());
  return (
    <ListRow
      {...row}
      href={`/keys/${keyRecord.id}`}
      icon={row.leading ? undefined : KeyRound}
      tone={late ? 'danger' : KEY_STATUS_TONES[keyRecord.status]}
      title={keyRecord.label}
      subtitle={whereabouts(keyRecord)}
      value={quiet && !late ? undefined : <KeyPill keyRecord={keyRecord} />}
    />
  );
}
