import type { ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { useStyle, type ViewProps } from 'tamagui';

export const TOUCH_POINTS = 44;

export type TappableProps = Omit<ViewProps, 'onPress' | 'role'> & {
  onPress(): void;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  /** For a screen reader, when the text inside does not say enough. */
  label?: string;
  checked?: boolean;
  selected?: boolean;
  expanded?: boolean;
};

/** Anything that can be pressed: big enough for a thumb, known to screen readers, and dimmed while held. */
export function Tappable(props: TappableProps): ReactNode {
  const { onPress, role = 'button', label, checked, selected, expanded, disabled, children, ...styleProps } = props;
  const style = useStyle({ minHeight: TOUCH_POINTS, minWidth: TOUCH_POINTS, ...styleProps }) as ViewStyle;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    >
      {children}
    </Pressable>
  );
}
