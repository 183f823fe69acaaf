import { create } from 'zustand';

export type Toast = { title: string; body?: string; trophyId?: string };

/** The first is on screen, and the rest wait their turn. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** A plain message replaces an earlier one, but never a trophy. */
export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter((waiting) => waiting.trophyId), toast] }));
}

export function dismissToast(): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.slice(1) }));
}
