import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const MOST_SCALE = 6;

interface Framing {
  scale: number;
  x: number;
  y: number;
}

/** The fingers' midpoint, and how far apart they are (0 for one finger). */
interface Grip {
  x: number;
  y: number;
  span: number;
}

export interface Zoom extends Framing {
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomBy: (factor: number) => void;
  /** For the view that holds the picture: pinch to zoom, drag to move. */
  handlers: ViewProps;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    span: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
  };
}

export function useZoom(): Zoom {
  const [framing, setFraming] = useState<Framing>({ scale: 1, x: 0, y: 0 });
  const [size, setSize] = useState({ width: 0, height: 0 });
  const lastGrip = useRef<Grip>(undefined);

  function change(factor: number, right = 0, down = 0): void {
    setFraming((old) => {
      const scale = clamp(old.scale * factor, 1, MOST_SCALE);
      const within = (offset: number, move: number, side: number): number => {
        const slack = (side * (scale - 1)) / 2;
        return clamp((offset * scale) / old.scale + move, -slack, slack);
      };
      return {
        scale,
        x: within(old.x, right, size.width),
        y: within(old.y, down, size.height),
      };
    });
  }

  function follow(event: GestureResponderEvent): void {
    const grip = gripOf(event);
    const last = lastGrip.current ?? grip;
    lastGrip.current = grip;
    const factor = grip.span > 0 && last.span > 0 ? grip.span / last.span : 1;
    change(factor, grip.x - last.x, grip.y - last.y);
  }

  // A finger that lands or lifts moves the midpoint, which is not a drag.
  const regrip = (): void => (lastGrip.current = undefined);

  return {
    ...framing,
    canZoomIn: framing.scale < MOST_SCALE,
    canZoomOut: framing.scale > 1,
    zoomBy: (factor) => change(factor),
    handlers: {
      onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderStart: regrip,
      onResponderEnd: regrip,
      onResponderMove: follow,
    },
  };
}
