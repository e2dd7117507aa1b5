import { metresBetween, type Position } from '#rules/geo';

/** Closer in than this, the drawing would show only GPS error. */
const SMALLEST_SPAN_METRES = 100;

export interface Bounds {
  centre: Position;
  latSpan: number;
  lngSpan: number;
}

export function boundsOf(places: Position[]): Bounds {
  const range = (values: number[]): [middle: number, span: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, high - low];
  };
  const [lat, latSpan] = range(places.map((place) => place.lat));
  const [lng, lngSpan] = range(places.map((place) => place.lng));
  return { centre: { lat, lng }, latSpan, lngSpan };
}

export interface Scale {
  /** In points from the middle of the drawing, with north up. */
  place: (position: Position) => { x: number; y: number };
  bar: { metres: number; length: number };
}

/** One scale for both directions, at which every place fits the room. */
export function scaleToFit(
  places: Position[],
  room: { width: number; height: number },
): Scale {
  const { centre } = boundsOf(places);
  const offset = ({ lat, lng }: Position): { east: number; north: number } => ({
    east:
      Math.sign(lng - centre.lng) * metresBetween(centre, { ...centre, lng }),
    north:
      Math.sign(lat - centre.lat) * metresBetween(centre, { ...centre, lat }),
  });
  const metresPerPoint = Math.max(
    SMALLEST_SPAN_METRES / room.height,
    ...places
      .map(offset)
      .flatMap(({ east, north }) => [
        (2 * Math.abs(east)) / room.width,
        (2 * Math.abs(north)) / room.height,
      ]),
  );

  const longest = (metresPerPoint * room.width) / 2;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return {
    place: (position) => {
      const { east, north } = offset(position);
      return { x: east / metresPerPoint, y: -north / metresPerPoint };
    },
    bar: { metres, length: metres / metresPerPoint },
  };
}
