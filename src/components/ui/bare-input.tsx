import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLook } from '@/hooks/use-look';
import { INPUT_FONT } from '@/theme/tamagui.config';

import { TOUCH_POINTS } from './tappable';

/** A text input in the app's type and colours, for a frame to go around. */
export function BareInput(props: TextInputProps): ReactNode {
  const { palette, scheme } = useLook();
  return (
    <TextInput
      autoCapitalize="none"
      spellCheck={false}
      keyboardAppearance={scheme}
      placeholderTextColor={palette.muted}
      style={{
        ...INPUT_FONT,
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_POINTS,
        paddingHorizontal: 12,
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
      }}
      {...props}
    />
  );
}
