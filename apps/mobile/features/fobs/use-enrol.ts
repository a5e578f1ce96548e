import { enrolFob, type FobKey } from '@latchway/shared/contracts/fobs';
import { useAction } from '@/lib/api';
import { t } from '@/lib/text';
import { signal } from './feedback';
import { rememberKey } from './fob-map';

export function useEnrol(onEnrolled: (key: FobKey) => void) {
  return useAction(enrolFob, {
    inlineError: true,
    onSuccess: (key) => {
      rememberKey(key);
      signal('success', t('fobs:enrol.done', { label: key.label }));
      onEnrolled(key);
    },
    onError: (error) => signal('error', error.message),
  });
}
