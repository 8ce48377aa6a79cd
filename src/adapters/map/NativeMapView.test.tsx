import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapHandle, MapLine } from '@/adapters/mapTypes';
import { ColorSchemeContext } from '@/hooks/useColors';
import { parsePath, toPosition } from '@test/builders/navigation';
import { toNativeCamera } from './nativeCamera';
import { NativeMapView } from './NativeMapView';

const mockNativeMap = { setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return createElement('MapView', { testID: 'nativeMap', ...props });
  }
  return { __esModule: true, default: MapView, Polyline: 'Polyline', Marker: 'Marker' };
});

const SIZE = { width: 390, height: 844 };
const CAMERA = { center: toPosition([0, 0]), zoom: 16, headingDeg: 0 };
const TARGET = { center: toPosition([0, 100]), zoom: 15, headingDeg: 0 };
const EMPTY_LINE: MapLine = { points: [], color: 'outline', width: 8 };
const ROUTE_LINE: MapLine = { points: parsePath('0,0 0,500'), color: 'routeLine', width: 10 };

function renderMap() {
  const ref = createRef<MapHandle>();
  const onGesture = jest.fn();
  const createMap = ({ scheme = 'dark', ...props } = {}) => (
    <ColorSchemeContext value={scheme}>
      <NativeMapView
        ref={ref}
        isInteractive
        size={SIZE}
        initialCamera={CAMERA}
        lines={[EMPTY_LINE, ROUTE_LINE]}
        markers={[{ kind: 'end', position: TARGET.center }]}
        onGesture={onGesture}
        {...props}
      />
    </ColorSchemeContext>
  );
  render(createMap());

  function animateToTarget() {
    ref.current!.animateCamera({ camera: TARGET, durationMs: 900, speedMps: 0 });
    jest.advanceTimersByTime(1000);
  }

  const update = (props) => screen.rerender(createMap(props));
  return { map: ref.current!, onGesture, animateToTarget, update };
}

const getNativeMap = () => screen.getByTestId('nativeMap');
const getChildren = () => getNativeMap().findAll(({ type }) => /^(Polyline|Marker)$/.test(type));

function fireTouch(eventName: string, pageX: number, touchCount = 1) {
  const nativeEvent = { pageX, pageY: 0, touches: Array(touchCount).fill({}) };
  fireEvent(screen.getByTestId('nativeMapFrame'), eventName, { nativeEvent });
}

function fireRegionChange(isGesture: boolean) {
  return act(() => getNativeMap().props.onRegionChange({}, { isGesture }));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockNativeMap.setCamera.mockClear();
  mockNativeMap.getCamera.mockResolvedValue(toNativeCamera(TARGET, SIZE));
});

test('inserts no child when an empty line gains points', () => {
  const { update } = renderMap();
  const children = getChildren();

  update({ lines: [ROUTE_LINE, EMPTY_LINE] });

  expect(children.map(({ type }) => type)).toEqual(['Polyline', 'Polyline', 'Marker']);
  expect(getChildren().map((child) => children.indexOf(child))).toEqual([0, 1, 2]);
});

test('animates by setting the camera in each frame', () => {
  renderMap().animateToTarget();

  expect(mockNativeMap.setCamera.mock.calls.length).toBeGreaterThan(50);
  expect(mockNativeMap.setCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({
      zoom: 15,
      altitude: expect.closeTo(toNativeCamera(TARGET, SIZE).altitude!),
    }),
  );
});

test('sets no camera while a finger is on the map', () => {
  const { animateToTarget } = renderMap();
  mockNativeMap.setCamera.mockClear();

  fireTouch('touchStart', 0);
  animateToTarget();

  expect(mockNativeMap.setCamera).not.toHaveBeenCalled();
});

test('follows again after a tap, which is no gesture', () => {
  const { map, animateToTarget, onGesture } = renderMap();

  fireTouch('touchStart', 0);
  fireTouch('touchMove', 4);
  fireTouch('touchEnd', 4, 0);
  animateToTarget();

  expect(onGesture).not.toHaveBeenCalled();
  expect(map.getCamera().zoom).toBe(TARGET.zoom);
});

test('follows again while another finger rests on a control', () => {
  const { animateToTarget } = renderMap();

  fireTouch('touchStart', 0);
  fireTouch('touchEnd', 0, 1);
  animateToTarget();

  expect(mockNativeMap.setCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 15 }));
});

test('applies a transition that ended under a finger once it lifts', () => {
  const { animateToTarget } = renderMap();
  fireTouch('touchStart', 0);
  animateToTarget();

  fireTouch('touchEnd', 0, 0);

  expect(mockNativeMap.setCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 15 }));
});

test('applies a transition that ended before the map was ready', () => {
  renderMap().animateToTarget();
  mockNativeMap.setCamera.mockClear();

  fireEvent(getNativeMap(), 'mapReady');

  expect(mockNativeMap.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 15 }));
});

test.each([
  ['a double tap', () => fireEvent(getNativeMap(), 'doublePress')],
  ['a two-finger tap', () => fireTouch('touchStart', 0, 2)],
  ['a drag', () => fireTouch('touchMove', 30)],
  ['a pinch', () => fireTouch('touchMove', 0, 2)],
  ["Android's isGesture", () => fireRegionChange(true)],
])('reports %s as a gesture', async (_, fireGesture) => {
  const { onGesture } = renderMap();

  await fireGesture();

  expect(onGesture).toHaveBeenCalled();
});

test('ignores a region change that its own transition caused', async () => {
  const { map, onGesture } = renderMap();

  await fireRegionChange(false);

  expect(onGesture).not.toHaveBeenCalled();
  expect(map.getCamera()).toEqual(CAMERA);
});

test('adopts the camera of a gesture without setting it back', async () => {
  const { map } = renderMap();
  mockNativeMap.setCamera.mockClear();

  fireTouch('touchMove', 30);
  await fireRegionChange(false);

  expect(map.getCamera().zoom).toBeCloseTo(TARGET.zoom);
  expect(mockNativeMap.setCamera).not.toHaveBeenCalled();
});

test('a theme change creates a new map at the current camera', () => {
  const { animateToTarget, update } = renderMap();
  const darkMap = getNativeMap();
  animateToTarget();

  update({ scheme: 'light' });

  expect(getNativeMap() === darkMap).toBe(false);
  expect(getNativeMap().props).toMatchObject({
    userInterfaceStyle: 'light',
    initialCamera: { zoom: TARGET.zoom },
  });
});

test('moves the legal link into the viewport once the map is ready', () => {
  const viewport = { x: 16, y: 100, width: 358, height: 500, focusPoint: { x: 195, y: 500 } };
  renderMap().update({ viewport });

  fireEvent(getNativeMap(), 'mapReady');

  expect(getNativeMap().props.legalLabelInsets).toMatchObject({ left: 16, bottom: 248 });
});
