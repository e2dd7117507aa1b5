import type { LocationObject } from 'expo-location';
import type { TrailPoint } from '../outbox/items';

/** Where the phone is, as a photo and the trail record it. */
export type Fix = TrailPoint;

/** After this long, the phone may have been carried somewhere else. */
export const FIX_LIFE_MS = 30_000;

/** To about a metre. Further digits are noise, and cost data. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

export function toFix({ coords, timestamp, mocked }: LocationObject): Fix {
  return {
    lat: rounded(coords.latitude),
    lng: rounded(coords.longitude),
    accuracy: Math.max(0, Math.round(coords.accuracy ?? 0)),
    recordedAt: new Date(timestamp).toISOString(),
    ...(mocked && { mocked }),
  };
}
