import { useEffect, useImperativeHandle } from 'react';
import type { MapRendererProps } from '@/adapters/mapTypes';
import type { CameraTransition } from '@/lib/navigation/interpolateCamera';

/** Creates a map that renders nothing and records the camera calls that it receives. */
export function createFakeMap() {
  const transitions: CameraTransition[] = [];
  let onGesture: MapRendererProps['onGesture'];

  function MapRenderer({ ref, initialCamera, ...props }: MapRendererProps): null {
    useImperativeHandle(ref, () => ({
      animateCamera: (transition) => transitions.push(transition),
      stopCamera: () => undefined,
      getCamera: () => transitions.at(-1)?.camera ?? initialCamera,
    }));
    useEffect(() => {
      onGesture = props.onGesture;
    });
    return null;
  }

  return { MapRenderer, transitions, pan: () => onGesture?.() };
}

export const FakeMapRenderer = createFakeMap().MapRenderer;
