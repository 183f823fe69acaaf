import type { ReactNode } from 'react';

import { Button } from './button';
import type { TappableProps } from './tappable';

/** One of several buttons from which exactly one is chosen. */
export function ChoiceChip(props: TappableProps & { title: string; checked: boolean }): ReactNode {
  return <Button role="radio" tone={props.checked ? 'primary' : 'quiet'} px={8} py={8} {...props} />;
}
