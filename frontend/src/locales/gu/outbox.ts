import type { outbox as en } from '../en/outbox';

export const outbox: typeof en = {
  waitingCount: '{{count}} મોકલવાનું બાકી',
  refusedCount: '{{count}} સ્વીકારાયું નથી',
  empty: 'બધું મોકલાઈ ગયું છે',
  emptyHint: 'નેટવર્ક વગર કરેલું કામ અહીં રહે છે, અને નેટવર્ક આવતાં આપમેળે મોકલાય છે.',
  offline: 'આ બધું ફોનમાં સચવાયેલું છે. નેટવર્ક આવતાં આપમેળે મોકલાશે.',
  sendNow: 'હમણાં મોકલો',
  refused: 'સ્વીકારાયું નથી',
  held: 'આ સ્વીકારાય ત્યાં સુધી અટકેલું:',
  edit: 'સુધારીને ફરી મોકલો',
  discard: 'કાઢી નાખો',
  discardTitle: 'આ કાઢી નાખવું છે?',
  discardMessage: 'આ અને તેના લીધે અટકેલું બધું ફોનમાંથી નીકળી જશે અને મોકલાશે નહીં.',
  item: {
    request: 'નવી વિનંતી',
    vehicle: 'દિવસનું વાહન',
    positions: 'ફેરાનું લોકેશન',
    fodder: 'ઘાસચારાનો ફોટો',
    bill: 'બિલનો ફોટો',
    bug: 'ખામીની જાણ',
    enquiry: 'પૂછપરછ',
    reply: 'જવાબ',
  },
};
