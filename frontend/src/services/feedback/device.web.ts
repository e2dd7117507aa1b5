import type { PermissionState } from '#rules/feedback';
import type { Ability } from './device';

export function describeDevice(): { device: string; os: string } {
  const { userAgent } = navigator;
  const browser = userAgent.match(/(Firefox|Edg|Chrome|Version)\/\d+/)?.[0];
  return {
    device: `${browser ?? 'Browser'}, ${innerWidth}×${innerHeight}`,
    os: /\((.+?)\)/.exec(userAgent)?.[1] ?? '?',
  };
}

export async function permissionFor(
  ability: Ability,
): Promise<PermissionState> {
  if (ability === 'backgroundLocation') return 'unknown';
  const name = ability === 'location' ? 'geolocation' : ability;
  const { state } = await navigator.permissions.query({ name });
  return state === 'prompt' ? 'undetermined' : state;
}
