import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { accessToken, prepareMapbox } from '@/device/map/mapbox';
import { MapboxSurface } from '@/device/map/mapbox-surface';

const mockSetCamera = jest.fn();

jest.mock('@/device/map/mapbox', () => ({ accessToken: jest.fn(), prepareMapbox: jest.fn() }));
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const Part = ({ id = 'map', ...props }) => <View testID={id} {...props} />;
  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  }
  return { MapView: Part, ShapeSource: Part, FillLayer: Part, LineLayer: Part, CircleLayer: Part, Camera };
});

const LIGHT = 'mapbox://styles/mapbox/light-v11';
const OUTDOORS = 'mapbox://styles/mapbox/outdoors-v12';
const PROPS = {
  level: 'municipality',
  shapeUrls: { municipality: 'file:///municipalities.geojson', prefecture: 'file:///prefectures.geojson' },
  codesByTier: { 'pass-through': [], 'stop-by': [], stay: [], overnight: [], 'long-stay': [] },
  paint: {
    background: 'ivory',
    tiers: { 'pass-through': '#eee', 'stop-by': '#ccc', stay: '#999', overnight: '#666', 'long-stay': '#333' },
    unvisited: 'grey',
    fillOpacity: 0.9,
    outline: 'white',
    accent: 'red',
  },
  language: 'ja',
  camera: { center: { lat: 36, lon: 138 }, zoom: 5, durationMs: 400 },
  bottomInset: 100,
};

function surface({ styleUrl = LIGHT, ...props } = {}) {
  return <MapboxSurface {...PROPS} paint={{ ...PROPS.paint, styleUrl }} {...props} />;
}
const propsOf = (id) => screen.getByTestId(id).props;
const waitOutTheStyle = () => act(() => jest.runOnlyPendingTimers());

function expectPlainBackground() {
  expect(propsOf('map').styleURL).toBeUndefined();
  expect(JSON.parse(propsOf('map').styleJSON).layers).toMatchObject([{ paint: { 'background-color': 'ivory' } }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockSetCamera.mockClear();
  accessToken.mockReturnValue('pk.test');
  prepareMapbox.mockResolvedValue();
});

describe('the base map', () => {
  test('is not mounted until the token is in and telemetry is off', async () => {
    const preparing = Promise.withResolvers();
    prepareMapbox.mockReturnValue(preparing.promise);
    await render(surface());
    expect(screen.queryByTestId('map')).toBeNull();

    await act(() => preparing.resolve());

    expect(propsOf('map').styleURL).toBe(LIGHT);
  });

  test('stays when its style has loaded', async () => {
    await render(surface());

    await fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
    await waitOutTheStyle();

    expect(propsOf('map').styleURL).toBe(LIGHT);
  });

  test('gives way to a plain background when its style does not load', async () => {
    await render(surface());

    await waitOutTheStyle();

    expectPlainBackground();
  });

  test('is never asked for without a token', async () => {
    accessToken.mockReturnValue(undefined);

    await render(surface());

    expectPlainBackground();
  });

  test('is tried again when the style changes', async () => {
    await render(surface());
    await waitOutTheStyle();

    await screen.rerender(surface({ styleUrl: OUTDOORS }));

    expect(propsOf('map').styleURL).toBe(OUTDOORS);
  });

  test("has its labels in the app's language", async () => {
    await render(surface({ language: 'en' }));

    expect(propsOf('map').localizeLabels).toEqual({ locale: 'en' });
  });

  test.each(['logo', 'attribution'])("shows Mapbox's %s above the app's controls", async (ornament) => {
    await render(surface({ bottomInset: 240 }));

    expect(propsOf('map')[`${ornament}Enabled`]).toBe(true);
    expect(propsOf('map')[`${ornament}Position`].bottom).toBeGreaterThan(240);
  });
});

describe('the areas', () => {
  test("lie under the base map's labels", async () => {
    await render(surface({ styleUrl: OUTDOORS }));

    expect(propsOf('municipality-fill').belowLayerID).toBe('road-label');
  });

  test('wait for no labels on a style whose layers are not known', async () => {
    await render(surface({ styleUrl: 'mapbox://styles/someone/custom' }));

    expect(propsOf('municipality-fill').belowLayerID).toBeUndefined();
  });

  test('wait for no labels on the plain background', async () => {
    await render(surface());

    await waitOutTheStyle();

    expect(propsOf('municipality-fill').belowLayerID).toBeUndefined();
  });

  test('are recoloured by their codes', async () => {
    await render(surface());

    await screen.rerender(surface({ codesByTier: { ...PROPS.codesByTier, stay: ['13101'] } }));

    expect(propsOf('municipality-fill').style.fillColor).toEqual(['match', ['get', 'code'], ['13101'], '#999', 'grey']);
  });

  test('of the chosen level are the only ones shown', async () => {
    await render(surface({ level: 'prefecture' }));

    expect(propsOf('prefecture-fill').style.visibility).toBe('visible');
    expect(propsOf('municipality-fill').style.visibility).toBe('none');
  });

  test('stay loaded from their file while the other level is shown', async () => {
    await render(surface({ level: 'prefecture' }));

    expect(propsOf('municipality').url).toBe(PROPS.shapeUrls.municipality);
  });

  test('have the selected one outlined', async () => {
    await render(surface({ selectedCode: '13101' }));

    expect(propsOf('municipality-selection').filter).toEqual(['==', ['get', 'code'], '13101']);
  });
});

test('a tap reports where it was', async () => {
  const onPress = jest.fn();
  await render(surface({ onPress }));

  await act(() => propsOf('map').onPress({ geometry: { type: 'Point', coordinates: [139, 35] } }));

  expect(onPress).toHaveBeenCalledWith({ lat: 35, lon: 139 });
});

test('the dot is drawn at the position', async () => {
  await render(surface({ position: { lat: 35, lon: 139 } }));

  expect(propsOf('position').shape).toEqual({ type: 'Point', coordinates: [139, 35] });
});

describe('the camera', () => {
  test('moves for a new target, even one with the same values', async () => {
    await render(surface());
    mockSetCamera.mockClear();

    await screen.rerender(surface({ camera: { ...PROPS.camera } }));

    expect(mockSetCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [138, 36], zoomLevel: 5, animationDuration: 400 }],
    ]);
  });

  test('stays where the user left it when anything else changes', async () => {
    await render(surface());
    mockSetCamera.mockClear();

    await screen.rerender(surface({ position: { lat: 35, lon: 139 } }));

    expect(mockSetCamera).not.toHaveBeenCalled();
  });
});
