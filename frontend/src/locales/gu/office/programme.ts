import type { programme as en } from '../../en/office/programme';

export const programme: typeof en = {
  title: 'કાર્યક્રમ',
  refresh: 'તાજું કરો',
  empty:
    'આ સમયગાળા અને ફિલ્ટરમાં કોઈ ડિલિવરી નથી. વિનંતીઓ મંજૂર થયા પછી આંકડા અહીં દેખાશે.',
  reconciliation: 'મંગાવેલો = મળેલો + ઘટ + રદ + આવવાનો બાકી',
  partial: 'અધૂરો આંકડો: પૂળા પણ આવ્યા છે, જે ગણ્યા નથી',
  reach: {
    subtitle: 'ઘાસચારો કોને મળ્યો',
    sheds: 'ગૌશાળા',
    villages: 'ગામ',
    cattle: 'પશુ',
  },
  turnaround: {
    title: 'લાગેલો સમય',
    subtitle: 'અડધા કિસ્સામાં આટલા સમયની અંદર',
    hours: 'કલાક',
    p90: '10 માંથી 9: {{hours}} સુધીમાં',
    decision: 'નિર્ણય લેવાયા: {{number}}',
    review: 'તપાસેલી: {{number}}',
  },
  tables: {
    title: 'સરખામણી',
    subtitle: 'નામ દબાવતાં આખું પાનું તેના પૂરતું થશે. આંકડો દબાવતાં તેની ડિલિવરી ખૂલશે.',
    explanation: 'જેમાં સમયસર અને પૂરી ડિલિવરીનું પ્રમાણ સૌથી ઓછું હોય તે સૌથી નબળું ગણાય.',
    order: 'ક્રમ',
    worst: 'નબળા પહેલાં',
    most: 'મોટા પહેલાં',
  },
  warnings: {
    title: 'પુરાવામાં ચેતવણી',
    none: 'આ સમયગાળામાં કોઈ પુરાવામાં ચેતવણી નથી',
    all: 'બધી ચેતવણી જુઓ',
  },
  rows: { name: 'નામ', when: 'તારીખ', about: 'વિગત', status: 'સ્થિતિ' },
};
