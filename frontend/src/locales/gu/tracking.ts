import { TRIP_HOURS } from '#rules/tracking';
import type { tracking as en } from '../en/tracking';

export const tracking: typeof en = {
  metres: '{{value}} મીટર',
  kilometres: '{{value}} કિમી',
  map: {
    label: 'નકશો',
    north: 'ઉત્તર',
    fromShed: 'ગૌશાળાથી {{distance}} દૂર',
    pin: {
      shed: 'ગૌશાળા',
      truck: 'વાહન',
      fodder: 'ઘાસચારાનો ફોટો',
      bill: 'બિલનો ફોટો',
    },
  },
  service: {
    title: 'ડિલિવરી રસ્તામાં છે',
    body: 'ડિલિવરી પૂરી થાય ત્યાં સુધી તમારું લોકેશન મોકલાય છે.',
  },
  foregroundTitle: 'ઍપ ખુલ્લી રાખો',
  foreground:
    'ઍપ ખુલ્લી હોય ત્યારે જ તમારું લોકેશન મોકલાય છે. સ્ક્રીન બંધ હોય ત્યારે પણ મોકલવા, સેટિંગમાં લોકેશનની “હંમેશાં” પરવાનગી આપો.',
  foregroundWeb: 'આ પેજ ખુલ્લું હોય ત્યારે જ તમારું લોકેશન મોકલાય છે.',
  expired: `${TRIP_HOURS} કલાક પછી લોકેશન મોકલવાનું બંધ થયું છે. ડિલિવરી હજી પૂરી કરી શકાય છે.`,
  deniedTitle: 'લોકેશનની પરવાનગી નથી',
  denied: 'ફેરા અને ફોટા માટે તમારું લોકેશન જોઈએ.',
  offTitle: 'લોકેશન બંધ છે',
  off: 'ફોનમાં લોકેશન (જીપીએસ) ચાલુ કરો.',
  allow: 'પરવાનગી આપો',
  openSettings: 'સેટિંગ ખોલો',
  inSettings: 'સેટિંગમાં પરવાનગી આપીને અહીં પાછા આવો.',
  inBrowser:
    'બ્રાઉઝરમાં સરનામાની બાજુના સાઇટ સેટિંગમાં પરવાનગી આપો, પછી ફરી પ્રયાસ કરો.',
};
