import { Link, router, type Href } from 'expo-router';
import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface Pressing {
  onPress?: () => unknown;
  /** Opens this route. On the web the control becomes a real link. */
  href?: Href;
  disabled?: boolean;
}

export interface TouchableProps extends Pressing, Omit<ViewProps, 'hitSlop'> {
  /** Returns to `href` if it is already open, instead of stacking another copy. */
  dismissTo?: boolean;
  rippleColor?: string;
  children: ReactNode;
}

const IS_WEB = Platform.OS === 'web';
const CHECKABLE = new Set<ViewProps['role']>(['radio', 'checkbox', 'switch']);

/** What every pressable part of the kit is made of. */
export function Touchable({ onPress, href, dismissTo, role, children, ...rest }: TouchableProps) {
  const press = (event?: GestureResponderEvent) => {
    if (href && IS_WEB) {
      const click = event as unknown as MouseEvent;
      if (click.metaKey || click.ctrlKey || click.shiftKey) return;
      click.preventDefault();
    }
    onPress?.();
    if (href) (dismissTo && !IS_WEB ? router.dismissTo : router.navigate)(href);
  };

  // react-native-web presses only buttons with the space bar.
  const pressOnSpace = (event: KeyboardEvent) => {
    if (event.key !== ' ' || !CHECKABLE.has(role) || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  const webProps = IS_WEB && {
    href: href && !rest.disabled ? Link.resolveHref(href) : undefined,
    onKeyDown: pressOnSpace,
  };

  return (
    <TouchableRipple
      borderless
      role={role ?? (href ? 'link' : 'button')}
      onPress={press}
      {...webProps}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
