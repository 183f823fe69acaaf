import type { Notice, Notifier } from '@/services/interfaces/notifier';

export type NoticeTray = Notifier & { notices: Map<string, Notice>; tap(notice: Notice): void };

export function noticeTray(): NoticeTray {
  const notices = new Map<string, Notice>();
  let openTrophy: ((trophyId: string) => void) | undefined;
  return {
    notices,
    tap({ trophyId }) {
      if (trophyId) openTrophy?.(trophyId);
    },
    async requestPermission() {},
    async post(notice) {
      notices.set(notice.id, notice);
    },
    async dismissAll() {
      for (const { id, at } of notices.values()) if (at === undefined) notices.delete(id);
    },
    onTrophyOpened(open) {
      openTrophy = open;
      return () => (openTrophy = undefined);
    },
  };
}
