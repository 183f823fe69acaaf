export const TYPE_SCALE = {
  size: { caption: 12, note: 13, body: 15, title: 18, heading: 24, figure: 40 },
  lineHeight: { caption: 17, note: 19, body: 22, title: 26, heading: 33, figure: 52 },
};

export type TextSize = keyof typeof TYPE_SCALE.size;

/**
 * How far text follows the phone's text size. Large type is readable already, and would fit no word on a line. Tabs
 * and the legend float over the map, which they would otherwise hide.
 */
export const MOST_GROWTH = {
  caption: 3,
  note: 3,
  body: 2.5,
  title: 2.2,
  heading: 1.7,
  figure: 1.4,
  tab: 1.1,
  legend: 1.4,
};
