import type { Call, RequestOf } from '@latchway/shared/contracts/call';
import { ConfirmSheet } from '@/components/sheet';
import { useAction } from '@/lib/api';

interface RemoveSheetProps<C extends Call> {
  call: C;
  input: RequestOf<C>;
  title: string;
  message: string;
  confirmLabel?: string;
  onClose: () => void;
}

/** Asks, then removes. It goes when its item leaves the `ConnectionList`. */
export function RemoveSheet<C extends Call>({ call, input, ...sheet }: RemoveSheetProps<C>) {
  const remove = useAction(call, { inlineError: true });
  return (
    <ConfirmSheet
      visible
      destructive
      confirmLabel={sheet.title}
      {...sheet}
      loading={remove.isPending || remove.isSuccess}
      error={remove.error?.reason}
      onConfirm={() => remove.mutate(input)}
    />
  );
}
