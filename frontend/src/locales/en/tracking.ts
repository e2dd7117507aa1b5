import { TRIP_HOURS } from '#rules/tracking';

export const tracking = {
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  map: {
    label: 'Map',
    north: 'North',
    fromShed: '{{distance}} from the shed',
    pin: {
      shed: 'Shed',
      truck: 'Vehicle',
      fodder: 'Fodder photo',
      bill: 'Bill photo',
    },
  },
  service: {
    title: 'Delivery on the way',
    body: 'Your location is shared until the delivery is done.',
  },
  foregroundTitle: 'Keep the app open',
  foreground:
    'Your location is shared only while this app is open. To share it with the screen off, allow location “all the time” in Settings.',
  foregroundWeb: 'Your location is shared only while this page is open.',
  expired: `Location sharing stopped after ${TRIP_HOURS} hours. You can still finish the delivery.`,
  deniedTitle: 'Location is not allowed',
  denied: 'The trip and the photos need your location.',
  offTitle: 'Location is switched off',
  off: 'Switch on Location (GPS) on this phone.',
  allow: 'Allow',
  openSettings: 'Open Settings',
  inSettings: 'Allow it in Settings, then come back here.',
  inBrowser:
    'Allow it in the browser’s site settings, beside the address, then try again.',
};
