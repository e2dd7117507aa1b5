// The report's own words. Those of the figures are in rules/figure-words.ts.
import type { Language } from '#rules/enums';

const en = {
  title: 'Fodder distribution report',
  demo: 'Demo: every name and figure is made up',
  wholeProgramme: 'The whole programme',
  madeAt: (time: string) => `As of ${time}`,
  page: (page: number, of: number) => `Page ${page} of ${of}`,
  outOf: (count: string, of: string) => `${count} of ${of}`,
  before: (value: string) => `Before: ${value}`,
  comparedWith: (period: string) => `“Before” is ${period}.`,
  headlines: 'At a glance',
  cattle: 'Cattle reached',
  places: (sheds: string, villages: string) =>
    `Sheds ${sheds}, villages ${villages}`,
  dryAndGreen: 'Dry + green',
  partial: 'Dry + green, without bundles',
  trend: 'Fodder received over time',
  villages: 'Fodder received by village',
  otherVillages: (count: number) => `All other villages (${count})`,
  vendors: 'Vendors',
  worstFirst: 'The lowest on-time-in-full rate comes first.',
  exceptions: 'Exceptions',
  latestWarned: (count: number, of: string) =>
    `With proof warnings: the latest ${count} of ${of}. The ledger lists them all.`,
  definitions: 'Definitions',
  periodRule:
    'A delivery belongs to the period of its scheduled day. Bundles have no known weight, so they are never added to kilograms.',
  nothing: 'Nothing to show for this period.',
  day: 'Day',
  warning: 'Warning',
  kg: 'Kilograms',
  bundles: 'Bundles',
  filters: {
    village: 'Village',
    district: 'District',
    shed: 'Shed',
    supervisor: 'Supervisor',
    vendor: 'Vendor',
    fodder: 'Fodder',
  },
  warnings: {
    quantity_variance: 'Quantity differs',
    far_from_shed: 'Photo far from shed',
    reused_photo: 'Photo reused',
    mocked_location: 'Fake location',
    synced_late: 'Start synced late',
    late_code: 'Code entered late',
  },
};

export type ReportWords = typeof en;

const gu: ReportWords = {
  title: 'ઘાસચારા વિતરણનો અહેવાલ',
  demo: 'ડેમો: બધાં નામ અને આંકડા કાલ્પનિક છે',
  wholeProgramme: 'આખો કાર્યક્રમ',
  madeAt: (time) => `${time} સુધીની સ્થિતિ`,
  page: (page, of) => `પાનું ${page} / ${of}`,
  outOf: (count, of) => `${of} માંથી ${count}`,
  before: (value) => `અગાઉ: ${value}`,
  comparedWith: (period) => `“અગાઉ” એટલે ${period}.`,
  headlines: 'એક નજરમાં',
  cattle: 'લાભ મળેલાં પશુ',
  places: (sheds, villages) => `ગૌશાળા ${sheds}, ગામ ${villages}`,
  dryAndGreen: 'સૂકો + લીલો',
  partial: 'સૂકો + લીલો, પૂળા સિવાય',
  trend: 'સમય મુજબ મળેલો ઘાસચારો',
  villages: 'ગામ મુજબ મળેલો ઘાસચારો',
  otherVillages: (count) => `બાકીનાં બધાં ગામ (${count})`,
  vendors: 'વિક્રેતા',
  worstFirst: 'સમયસર અને પૂરી ડિલિવરીમાં સૌથી નબળા વિક્રેતા પહેલા છે.',
  exceptions: 'ધ્યાન આપવા જેવું',
  latestWarned: (count, of) =>
    `પુરાવામાં ચેતવણી: ${of} માંથી છેલ્લી ${count}. બધી ડિલિવરી ખાતાવહીમાં છે.`,
  definitions: 'આંકડાની સમજ',
  periodRule:
    'ડિલિવરી તેના નક્કી કરેલા દિવસના સમયગાળામાં ગણાય છે. પૂળાનું વજન નક્કી હોતું નથી, તેથી તે કિલોમાં ઉમેરાતા નથી.',
  nothing: 'આ સમયગાળામાં બતાવવા જેવું કંઈ નથી.',
  day: 'દિવસ',
  warning: 'ચેતવણી',
  kg: 'કિલો',
  bundles: 'પૂળા',
  filters: {
    village: 'ગામ',
    district: 'જિલ્લો',
    shed: 'ગૌશાળા',
    supervisor: 'સુપરવાઇઝર',
    vendor: 'વિક્રેતા',
    fodder: 'ઘાસચારો',
  },
  warnings: {
    quantity_variance: 'જથ્થામાં ફરક',
    far_from_shed: 'ફોટો ગૌશાળાથી દૂર',
    reused_photo: 'ફોટો ફરી વપરાયો',
    mocked_location: 'નકલી લોકેશન',
    synced_late: 'શરૂઆતની જાણ મોડી',
    late_code: 'કોડ મોડો નાખ્યો',
  },
};

export const REPORT_WORDS: Record<Language, ReportWords> = { en, gu };
