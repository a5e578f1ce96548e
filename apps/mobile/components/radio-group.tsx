import type { ComponentProps, KeyboardEvent } from 'react';
import { Platform } from 'react-native';
import { Stack } from './layout';

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** Only the focus moves, since choosing may save or close a sheet. Space or Enter then chooses. */
function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const step = STEPS[event.key];
  if (!step || event.altKey || event.metaKey) return;
  const radios = Array.from(event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]'));
  const index = radios.indexOf(event.target as HTMLElement);
  if (index < 0) return;
  event.preventDefault();
  radios.at((index + step) % radios.length)?.focus();
}

const keyboardProps = Platform.OS === 'web' && { onKeyDown: moveFocus };

export function RadioGroup({ label, ...rest }: ComponentProps<typeof Stack> & { label: string }) {
  return <Stack gap="none" role="radiogroup" aria-label={label} {...keyboardProps} {...rest} />;
}
