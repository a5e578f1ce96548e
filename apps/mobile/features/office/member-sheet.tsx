import {
  OFFICE_ROLES,
  removeStaff,
  setStaffRole,
  type StaffMember,
} from '@latchway/shared/contracts/office';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { RadioList } from '@/components/fields/choice-field';
import { FieldFrame } from '@/components/fields/field-frame';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { reasonOf, useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';

interface MemberSheetProps {
  member: StaffMember;
  colleagues: StaffMember[];
  onClose: () => void;
}

export function MemberSheet(props: MemberSheetProps) {
  const { member, onClose } = props;
  const { t } = useTranslation('office');
  const [role, setRole] = useState(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  const save = useAction(setStaffRole, { inlineError: true, onSuccess: onClose });
  if (isRemoving) return <RemovalSheet {...props} />;

  return (
    <Sheet
      visible
      title={member.name}
      message={member.email}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('staff.saveRole')}
            loading={save.isPending}
            onPress={() => save.mutate({ id: member.id, role })}
          />
          <Button
            label={t('staff.remove')}
            variant="dangerText"
            onPress={() => setIsRemoving(true)}
          />
        </>
      }
    >
      <RadioList
        label={t('staff.role')}
        options={OFFICE_ROLES.map((value) => ({
          value,
          label: t(`roles.${value}.label`),
          hint: t(`roles.${value}.hint`),
        }))}
        value={role}
        onChange={setRole}
      />
      <Banner tone="danger" message={save.error && reasonOf(save.error)} />
    </Sheet>
  );
}

function RemovalSheet({ member, colleagues, onClose }: MemberSheetProps) {
  const { t } = useTranslation('office');
  const { id, name, keysHeld } = member;
  const [handOverTo, setHandOverTo] = useState<string>();
  const receivers = [
    { value: 'office', label: t('staff.backInOffice') },
    ...colleagues.map((colleague) => ({ value: colleague.id, label: colleague.name })),
  ];
  const remove = useAction(removeStaff, {
    inlineError: true,
    onSuccess: () => {
      toast.success(t('staff.removed', { name }));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('staff.removeTitle', { name })}
      message={t('staff.removeMessage')}
      confirmLabel={t('staff.remove')}
      loading={remove.isPending}
      error={remove.error && reasonOf(remove.error)}
      onConfirm={() => remove.mutate({ id, handOverTo })}
      onClose={onClose}
    >
      {keysHeld > 0 && (
        <FieldFrame label={t('staff.handOver', { count: keysHeld })}>
          <RadioList
            label={t('staff.handOver', { count: keysHeld })}
            options={receivers}
            value={handOverTo}
            onChange={setHandOverTo}
          />
        </FieldFrame>
      )}
    </ConfirmSheet>
  );
}
