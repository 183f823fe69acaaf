export type Notice = {
  /** A notice replaces the shown or scheduled one with the same id. */
  id: string;
  /** Android's channel, with its name in the user's language. */
  channel: { id: 'trophies' | 'recording'; name: string };
  title: string;
  body: string;
  /** The trophy that a tap opens. */
  trophyId?: string;
  /** When to show it. Without it, now. */
  at?: number;
};

/** Local notifications. */
export type Notifier = {
  requestPermission(): Promise<void>;
  post(notice: Notice): Promise<void>;
  /** Takes every shown notice out of the tray. */
  dismissAll(): Promise<void>;
  /** Reports each tap on a trophy's notice once, including the tap that launched the app. Returns how to stop. */
  onTrophyOpened(open: (trophyId: string) => void): () => void;
};
