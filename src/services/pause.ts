/** Long work runs on the same thread as the screen, and has to step aside for it. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
