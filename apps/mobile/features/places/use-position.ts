import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { currentPosition } from '@/lib/position';
import { t } from '@/lib/text';
import type { Pin } from './pin';

/** Asks the device where it is, and words the reason if it won't say. */
export function usePosition(onFound: (pin: Pin) => void) {
  const wanted = useRef(false);
  const { mutate, data, isPending, reset } = useMutation({
    mutationFn: currentPosition,
    networkMode: 'always',
    onMutate: () => {
      wanted.current = true;
    },
    onSuccess: (position) => wanted.current && typeof position === 'object' && onFound(position),
  });
  return {
    locate: mutate as () => void,
    /** Also drops a request under way, whose late answer would undo a choice made since. */
    forget: () => {
      wanted.current = false;
      reset();
    },
    isLocating: isPending,
    problem: typeof data === 'string' ? t(`places:position.${data}`) : null,
  };
}
