import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactNode } from 'react';

import { Row } from './row';

/** One of several rows from which exactly one is chosen. */
export function ChoiceRow(props: ComponentProps<typeof Row> & { checked: boolean }): ReactNode {
  const mark = props.checked ? CircleCheck : Circle;
  return <Row role="radio" endIcon={props.disabled ? Lock : mark} {...props} />;
}
