import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import MapView from 'react-native-maps';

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

function renderMap(platform: 'ios' | 'android', props: TestMapProps = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const queryClient = new QueryClient();
  queryClient.setQueryData(['mapTiles'], 'file:///cache/map-tiles');
  render(<TestMap {...props} />, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
}

afterEach(() => jest.restoreAllMocks());

// Tests run with reduced motion, so the camera is set without an animation.
test('on Android a new camera is sent with its zoom level', () => {
  renderMap('android');
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera');

  screen.rerender(<TestMap camera={{ center: ISTANBUL, zoom: 13 }} />);

  expect(setCamera.mock.calls).toMatchObject([
    [{ center: { latitude: 41, longitude: 29 }, zoom: 13 }],
  ]);
});

test('on iOS a new camera is sent as a region', () => {
  renderMap('ios');
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

  screen.rerender(<TestMap camera={{ center: ISTANBUL, zoom: 4 }} />);

  expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ longitude: 29, longitudeDelta: 45 });
});

test('the camera that the map reported is not sent back to it', () => {
  renderMap('ios');
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');
  const region = { latitude: 52, longitude: 13, latitudeDelta: 1, longitudeDelta: 1 };

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('on %s, a marker stays mounted when another is inserted: %s', (platform, expected) => {
  renderMap(platform, { markerKeys: ['town'] });
  const townMarker = screen.getByLabelText('town');

  screen.rerender(<TestMap markerKeys={['pin', 'town']} />);

  expect(screen.getByLabelText('town') === townMarker).toBe(expected);
});
