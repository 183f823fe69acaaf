import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { HandedInContext } from '@/hooks/use-services';
import { savePreference } from '@/services/preferences';
import { startRecorder } from '@/services/recorder';
import { useRecordingStatus } from '@/store/use-recording-status';
import { useStored } from '@/store/use-stored';
import { useToasts } from '@/store/use-toasts';

import { PlainMap } from '../../dev/stand-ins/plain-map';
import { TOWNS } from './geography';
import { arrive, wait } from './phone';

const CODES = [...new Set(TOWNS.flatMap(({ code }) => [code, code.slice(0, 2)]))];
const appStateListeners = new Set();

function MapSurface(props) {
  return <PlainMap codes={CODES} {...props} />;
}

/** Launches the app as a new process would, onboarding included. */
export async function launch(phone, initialUrl = '/') {
  for (const store of [useStored, useRecordingStatus, useToasts]) store.setState(store.getInitialState());
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  phone.inForeground = true;
  startRecorder(phone);

  const handedIn = { services: phone, MapSurface };
  const wrapper = ({ children }) => <HandedInContext value={handedIn}>{children}</HandedInContext>;
  await renderRouter('./src/app', { initialUrl, wrapper });
  await settle();
}

/** Launches the app for a user who has been through onboarding. */
export function openApp(phone, initialUrl = '/') {
  savePreference(phone, { onboarded: true });
  return launch(phone, initialUrl);
}

export async function relaunch(phone, initialUrl = '/') {
  await screen.unmount();
  await launch(phone, initialUrl);
}

/** Runs the screens' timers. The phone's clock stands still. */
export function settle(ms = 500) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function tap(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export function openTab(name) {
  return tap(name, 'tab');
}

export function type(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

/** Lets the minutes pass with the app open and no fix. */
export async function pass(phone, minutes) {
  wait(phone, minutes);
  await settle(15_000);
}

/** A fix that comes while the app is open. */
export function moveTo(phone, place) {
  return act(() => arrive(phone, place));
}

export async function setAppState(phone, state) {
  phone.inForeground = state === 'active';
  await act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

/** The tier in which the map draws the area, or 'unvisited'. */
export function colourOf({ code }) {
  return screen.getByTestId(`area-${code}`).props.accessibilityLabel;
}

/** The labels of the buttons that match, from the top of a long list to its end. */
export async function scrollThrough(name) {
  const labels = new Set();
  for (let y = 0; y <= 6000; y += 600) {
    const [list] = screen.container.queryAll((node) => node.type === 'RCTScrollView');
    const sizes = { contentSize: { width: 400, height: 7000 }, layoutMeasurement: { width: 400, height: 900 } };
    await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y }, ...sizes } });
    await settle();
    for (const button of screen.queryAllByRole('button', { name })) labels.add(button.props.accessibilityLabel);
  }
  return [...labels];
}

/** Which of the day trip's towns are listed, in order. */
export function listedTowns() {
  return screen.queryAllByText(/^(Kawaguchi|Ōta|Setagaya)$/).map((text) => text.props.children);
}

export async function chooseTown(prefecture, town) {
  await tap(/^Prefecture:/);
  await type('Search by name', prefecture);
  await tap(new RegExp(`^${prefecture}`));
  await tap(/^Municipality:/);
  await type('Search by name', town);
  await tap(new RegExp(`^${town}`));
}
