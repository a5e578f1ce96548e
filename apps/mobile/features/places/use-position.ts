import { useMutation } from '@tanstack/react-query';
import { currentPosition } from '@/lib/position';
import { t } from '@/lib/text';
import type { Pin } from './pin';

/** Asks the device where it is, and words the reason if it won't say. */
export function usePosition(onFound: (pin: Pin) => void) {
  const { mutate, data, isPending } = useMutation({
    mutationFn: currentPosition,
    networkMode: 'always',
    onSuccess: (position) => typeof position === 'object' && onFound(position),
  });
  return {
    locate: mutate as () => void,
    isLocating: isPending,
    problem: typeof data === 'string' ? t(`places:position.${data}`) : null,
  };
}
