const mockMapbox = { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn(), clearData: jest.fn() };
jest.mock('@rnmapbox/maps', () => mockMapbox);

function launchWithToken(token) {
  process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = token;
  jest.resetModules();
  return jest.requireActual('@/device/map/mapbox');
}

beforeEach(() => {
  jest.clearAllMocks();
  mockMapbox.setAccessToken.mockResolvedValue();
});

test('the token is set once per process', async () => {
  const { prepareMapbox } = launchWithToken('pk.test');

  await prepareMapbox();
  await prepareMapbox();

  expect(mockMapbox.setAccessToken.mock.calls).toEqual([['pk.test']]);
});

test('with no token, Mapbox is given a placeholder', async () => {
  await launchWithToken('').prepareMapbox();

  expect(mockMapbox.setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/^pk\./));
});

test('telemetry is turned off, but not before the token is in', async () => {
  const preparing = launchWithToken('pk.test').prepareMapbox();
  expect(mockMapbox.setTelemetryEnabled).not.toHaveBeenCalled();

  await preparing;

  expect(mockMapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test("clearing the map's cache clears Mapbox's data", async () => {
  await launchWithToken('pk.test').eraseMapTiles();

  expect(mockMapbox.clearData).toHaveBeenCalled();
});
