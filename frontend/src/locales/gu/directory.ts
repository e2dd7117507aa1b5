import type { directory as en } from '../en/directory';

export const directory: typeof en = {
  shed: 'ગૌશાળા',
  code: 'ગૌશાળા નંબર',
  capacity: 'ક્ષમતા',
  cattle: 'પશુ',
  villages: 'ગામ',
  closed: 'હવે ચાલુ નથી',
  history: 'અગાઉની ડિલિવરી',
  noDeliveries: 'હજી કોઈ ડિલિવરી નથી',
  noDeliveriesHint: 'ડિલિવરીના દિવસથી તે અહીં દેખાશે.',
  records: 'વિનંતીઓ કે ડિલિવરી',
  jurisdiction: 'મારો વિસ્તાર',
  shedSummary: '{{code}} · પશુ: {{cattle, number}}',
  noShedsInVillage: 'આ ગામમાં તમારી કોઈ ગૌશાળા નથી.',
  noVillages: 'હજી કોઈ ગામ નથી',
  noVillagesHint: 'વ્યવસ્થાપકને તમારાં ગામ અને ગૌશાળા સોંપવા કહો.',
};
