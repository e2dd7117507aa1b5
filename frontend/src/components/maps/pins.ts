import type { ProofKind } from '#rules/enums';
import type { Position } from '#rules/geo';
import { colors, fodderTints, tints } from '@/styles/theme';
import type { IconName } from '../ui/Icon';

export type PinKind = 'shed' | 'truck' | ProofKind;

export interface Pin extends Position {
  kind: PinKind;
  recordedAt?: string;
}

export const MAP_HEIGHT = 200;

/** Each kind leans its own way, so that pins on one spot all stay in view. */
export const PIN_LOOKS: Record<
  PinKind,
  { icon: IconName; color: string; lean: { x: number; y: number } }
> = {
  shed: { icon: 'cow', color: colors.action, lean: { x: -1, y: -1 } },
  truck: { icon: 'truck', color: tints.moving.ink, lean: { x: 1, y: -1 } },
  fodder: {
    icon: 'camera',
    color: fodderTints.green.ink,
    lean: { x: -1, y: 1 },
  },
  bill: {
    icon: 'receipt-text-outline',
    color: tints.waiting.ink,
    lean: { x: 1, y: 1 },
  },
};
