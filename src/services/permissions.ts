import type { RecorderServices } from './services';

/** Both platforms offer "Always" only after "while using". True if that much was granted. */
export async function askWhileUsing({ location }: RecorderServices): Promise<boolean> {
  await location.requestWhileUsing();
  const { permission } = await location.getAccess();
  return permission === 'while-using' || permission === 'always';
}

/** Asks for what the background needs: location always, and notifications for trophies and for a recorder gone quiet. */
export async function askAlways({ location, notifier }: RecorderServices): Promise<void> {
  await location.requestAlways();
  await notifier.requestPermission();
}
