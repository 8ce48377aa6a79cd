import { act, render } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { MapHandle } from '@/adapters/mapTypes';
import { getScreenPoint } from '@/lib/map/mapLayer';
import { parsePath, toPosition } from '@test/builders/navigation';
import { SvgMapView } from './SvgMapView';

const SIZE = { width: 390, height: 844 };
const CAMERA = { center: toPosition([0, 0]), zoom: 16, headingDeg: 0 };

function renderMap() {
  const ref = createRef<MapHandle>();
  const onGesture = jest.fn();
  const onRender = jest.fn();
  render(
    <Profiler id="map" onRender={onRender}>
      <SvgMapView
        ref={ref}
        isInteractive
        size={SIZE}
        viewport={{ x: 0, y: 0, ...SIZE, focusPoint: { x: 195, y: 600 } }}
        initialCamera={CAMERA}
        lines={[{ points: parsePath('0,0 0,500'), color: 'routeLine', width: 8 }]}
        markers={[]}
        onGesture={onGesture}
      />
    </Profiler>,
  );
  return { map: ref.current!, onGesture, onRender };
}

function fireGesture(testId: string, from: object, to: object) {
  const events = [
    { ...from, state: State.BEGAN },
    { ...from, state: State.ACTIVE },
    { ...to, state: State.ACTIVE },
    { ...to, state: State.END },
  ];
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

beforeEach(() => jest.useFakeTimers());

test('a transition renders no React component', () => {
  const { map, onRender } = renderMap();
  const camera = { ...CAMERA, center: toPosition([0, 20]) };
  onRender.mockClear();

  act(() => {
    map.animateCamera({ camera, durationMs: 900, speedMps: 0 });
    jest.advanceTimersByTime(1000);
  });

  expect(map.getCamera().center.lat).toBeCloseTo(camera.center.lat, 7);
  expect(onRender).not.toHaveBeenCalled();
});

test('a drag moves the map with the finger and is reported', () => {
  const { map, onGesture } = renderMap();

  fireGesture(
    'mapPan',
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 50 },
  );

  expect(getScreenPoint(CAMERA.center, map.getCamera()).y).toBeCloseTo(50);
  expect(onGesture).toHaveBeenCalled();
});

test('a pinch to twice the distance zooms in by one level', () => {
  const { map } = renderMap();

  fireGesture('mapPinch', { scale: 1 }, { scale: 2 });

  expect(map.getCamera().zoom).toBe(17);
});
