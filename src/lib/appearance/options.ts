/** Every appearance option, by the setting that holds it. Ids are unique across the groups. */
export const APPEARANCE_OPTIONS = {
  theme: [
    'washi',
    'sumi',
    'sakura',
    'matcha',
    'ocean',
    'maple',
    'snow',
    'wisteria',
    'citrus',
    'coral',
    'starry',
    'lacquer',
    'forest',
    'neon',
  ],
  uiStyle: ['standard', 'mochi', 'tatami', 'shoji', 'woodblock', 'lantern', 'timetable', 'garden', 'ticket'],
  mapStyle: ['paper', 'terrain', 'satellite'],
  visitColor: ['indigo', 'safflower', 'pine', 'persimmon'],
} as const;

export type AppearanceGroup = keyof typeof APPEARANCE_OPTIONS;
export type OptionOf<Group extends AppearanceGroup> = (typeof APPEARANCE_OPTIONS)[Group][number];
export type AppearanceOption = OptionOf<AppearanceGroup>;

export type Appearance = {
  /** `system` is washi or sumi, following the phone's light or dark mode. */
  theme: OptionOf<'theme'> | 'system';
  uiStyle: OptionOf<'uiStyle'>;
  mapStyle: OptionOf<'mapStyle'>;
  visitColor: OptionOf<'visitColor'>;
};

export const DEFAULT_APPEARANCE: Appearance = {
  theme: 'system',
  uiStyle: 'standard',
  mapStyle: 'paper',
  visitColor: 'indigo',
};

export const APPEARANCE_GROUPS = Object.keys(APPEARANCE_OPTIONS) as AppearanceGroup[];

export function groupOf(choice: AppearanceChoice): AppearanceGroup {
  return APPEARANCE_GROUPS.filter((group) => choicesOf(group).includes(choice))[0];
}

/** An option, or the automatic theme. */
export type AppearanceChoice = Appearance[AppearanceGroup];

export function choicesOf(group: AppearanceGroup): readonly AppearanceChoice[] {
  return group === 'theme' ? ['system', ...APPEARANCE_OPTIONS.theme] : APPEARANCE_OPTIONS[group];
}
