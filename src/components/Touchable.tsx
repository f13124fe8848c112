import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

/** A button that dims while it is pressed or disabled. */
export function Touchable({
  className = '',
  ...props
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
