import type { TileAddress } from '@inkgrove/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import type { MapCamera, MapMarker } from './MapProps';
import { PhoneMap } from './PhoneMap';

// The library's native module does not load under Jest.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    setCamera() {}
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', UrlTile: 'UrlTile' };
});

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const ISTANBUL = { lat: 41, lng: 29 };
const SIZE = { width: 512, height: 512 };

interface TestMapProps {
  /** Overrides the camera that the map last reported. */
  camera?: MapCamera;
  markerKeys?: string[];
}

function buildMarker(key: string): MapMarker {
  const content = <View />;
  return { key, label: key, content, position: ISTANBUL, size: SIZE, offsetY: 0, zIndex: 1 };
}

function TestMap({ camera, markerKeys = [] }: TestMapProps) {
  const [reportedCamera, setReportedCamera] = useState({ center: ISTANBUL, zoom: 8 });
  return (
    <PhoneMap
      size={SIZE}
      camera={camera ?? reportedCamera}
      minZoom={2}
      maxZoom={14}
      markers={markerKeys.map(buildMarker)}
      isInteractive
      loadingPlaceholder={<View />}
      onCameraChange={setReportedCamera}
      onError={jest.fn()}
    />
  );
}

/** `extractTiles` reports one new file each time. */
async function renderMap(platform: 'ios' | 'android', props: TestMapProps = {}) {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const extractTiles = jest.fn<Promise<number>, [TileAddress[]]>().mockResolvedValue(1);
  jest.replaceProperty(Platform, 'OS', platform);
  const queryClient = new QueryClient();
  queryClient.setQueryData(['mapTiles'], { uri: 'file:///cache/map-tiles', extractTiles });
  render(<TestMap {...props} />, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await settleExtraction();
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  return { extractTiles };
}

function settleExtraction() {
  return act(() => Promise.resolve());
}

afterEach(() => jest.restoreAllMocks());

// Tests run with reduced motion, so the camera is set without an animation.
test('on Android a new camera is sent with its zoom level', async () => {
  await renderMap('android');
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera');

  screen.rerender(<TestMap camera={{ center: ISTANBUL, zoom: 13 }} />);
  await settleExtraction();

  expect(setCamera.mock.calls).toMatchObject([
    [{ center: { latitude: 41, longitude: 29 }, zoom: 13 }],
  ]);
});

test('on iOS a new camera is sent as a region', async () => {
  await renderMap('ios');
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

  screen.rerender(<TestMap camera={{ center: ISTANBUL, zoom: 4 }} />);
  await settleExtraction();

  expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ longitude: 29, longitudeDelta: 45 });
});

test('the camera that the map reported is not sent back to it', async () => {
  await renderMap('ios');
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');
  const region = { latitude: 52, longitude: 13, latitudeDelta: 1, longitudeDelta: 1 };

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region);
  await settleExtraction();

  expect(animateToRegion).not.toHaveBeenCalled();
});

test.each([
  ['android', false],
  ['ios', true],
] as const)(
  'on %s, a marker stays mounted when another is inserted: %s',
  async (platform, expected) => {
    await renderMap(platform, { markerKeys: ['town'] });
    const townMarker = screen.getByLabelText('town');

    screen.rerender(<TestMap markerKeys={['pin', 'town']} />);

    expect(screen.getByLabelText('town') === townMarker).toBe(expected);
  },
);

test.each([
  ['android', false],
  ['ios', true],
] as const)(
  'on %s, the map view is kept after another screen covered it: %s',
  async (platform, expected) => {
    await renderMap(platform, { markerKeys: ['cancelled'] });
    const mapView = screen.UNSAFE_getByType(MapView).instance;
    jest.mocked(useIsFocused).mockReturnValue(false);
    screen.rerender(<TestMap markerKeys={[]} />);

    jest.mocked(useIsFocused).mockReturnValue(true);
    screen.rerender(<TestMap markerKeys={[]} />);

    expect(screen.UNSAFE_getByType(MapView).instance === mapView).toBe(expected);
  },
);

test('the first view extracts only the tiles around the camera', async () => {
  const { extractTiles } = await renderMap('android');

  const tiles = extractTiles.mock.calls.flatMap(([callTiles]) => callTiles);
  expect(tiles).toContainEqual({ zoom: 8, x: 148, y: 95 });
  expect(tiles).toHaveLength(50);
});

test('the overlay is reloaded after a move that extracted new tiles', async () => {
  await renderMap('android');
  const { urlTemplate } = screen.UNSAFE_getByType(UrlTile).props;

  screen.rerender(<TestMap camera={{ center: { lat: 52, lng: 13 }, zoom: 8 }} />);
  await settleExtraction();

  expect(screen.UNSAFE_getByType(UrlTile).props.urlTemplate).not.toBe(urlTemplate);
});
