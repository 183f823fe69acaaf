import { styled, XStack } from 'tamagui';

/** Two things at opposite ends of a line. With large text, the second moves to a line of its own. */
export const Spread = styled(XStack, { flexWrap: 'wrap', items: 'center', justify: 'space-between', columnGap: 12 });
