import type { Key } from '@latchway/shared/contracts/keys';

export const valuesOf = (key: Key | undefined, propertyId = '') => ({
  label: key?.label ?? '',
  propertyId: key?.propertyId ?? propertyId,
  description: key?.description ?? '',
  hook: key?.hook ?? '',
  tags: key?.tags ?? [],
  tagDraft: '',
  personal: key?.orgId === null,
  removeAlarmNote: false,
  proFields: {
    ownerReference: key?.proFields.ownerReference ?? '',
    keyCount: key?.proFields.keyCount ?? null,
    alarmNote: '',
  },
});
export type KeyValues = ReturnType<typeof valuesOf>;

export const withTags = (tags: readonly string[], typed: string): string[] => [
  ...new Set([...tags, ...typed.split(',').map((tag) => tag.trim())].filter(Boolean)),
];

export function inputOf(
  { tagDraft, removeAlarmNote, proFields, ...values }: KeyValues,
  isPro: boolean,
) {
  // The form never holds the saved note, so an empty box means "keep it".
  const alarmNote = removeAlarmNote ? null : proFields.alarmNote || undefined;
  return {
    ...values,
    tags: withTags(values.tags, tagDraft),
    proFields: isPro ? { ...proFields, alarmNote } : undefined,
  };
}
