// Each figure's name and one-sentence explanation, for the app and the report.
import type { Language } from './enums';
import type { DeliveryFigure } from './figures';

export type FigureName =
  | DeliveryFigure
  | 'onTimeRate'
  | 'onTimeInFullRate'
  | 'fillRate'
  | 'varianceRate'
  | 'flagRate'
  | 'approvalRate'
  | 'decisionTurnaround'
  | 'reach'
  | 'kgPerAnimal'
  | 'unserved'
  | 'sharedShed'
  | 'reconciliation';

type Words = [name: string, explanation: string];

// prettier-ignore
const WORDS: Record<FigureName, Record<Language, Words>> = {
  total: {
    en: ['Deliveries', 'Every delivery whose scheduled day is in the period.'],
    gu: ['ડિલિવરી', 'જેનો નક્કી કરેલો દિવસ આ સમયગાળામાં આવે તે બધી ડિલિવરી.'],
  },
  due: {
    en: ['Due', 'Deliveries that arrived or should have by now, leaving out the excused ones.'],
    gu: ['આવવી જોઈતી', 'જે ડિલિવરી આવી ગઈ કે અત્યાર સુધીમાં આવવી જોઈતી હતી; માફ કરેલી ગણાતી નથી.'],
  },
  arrived: {
    en: ['Arrived', 'Deliveries closed with the shed’s code: delivered, verified or flagged.'],
    gu: ['પહોંચેલી', 'ગૌશાળાના કોડથી પૂરી થયેલી ડિલિવરી: પહોંચેલી, ચકાસાયેલ કે વાંધાવાળી.'],
  },
  missed: {
    en: ['Missed', 'Deliveries that were due and did not arrive.'],
    gu: ['ચૂકી ગયેલી', 'જે ડિલિવરી આવવી જોઈતી હતી પણ આવી નહીં.'],
  },
  overdue: {
    en: ['Missed', 'Deliveries whose day has passed and that have neither arrived nor been cancelled.'],
    gu: ['ચૂકી ગયેલી', 'જેનો દિવસ વીતી ગયો છતાં આવી નથી કે રદ પણ થઈ નથી તેવી ડિલિવરી.'],
  },
  excused: {
    en: ['Excused', 'Cancelled for a late approval, by the shed’s wish, or for another reason before the day ended; these count in no rate.'],
    gu: ['માફ કરેલી', 'મોડી મંજૂરી, ગૌશાળાની ના કે દિવસ પૂરો થતાં પહેલાં બીજા કારણે રદ થયેલી; આ કોઈ ટકાવારીમાં ગણાતી નથી.'],
  },
  served: {
    en: ['Served', 'Deliveries that arrived with more than nothing.'],
    gu: ['ઘાસચારો મળ્યો', 'જે ડિલિવરીમાં થોડો પણ ઘાસચારો મળ્યો.'],
  },
  onTime: {
    en: ['On time', 'Fodder came on the scheduled day, as shown by the code or by a photo taken at the shed.'],
    gu: ['સમયસર', 'કોડ કે ગૌશાળામાં પાડેલા ફોટા મુજબ ઘાસચારો નક્કી કરેલા દિવસે આવ્યો.'],
  },
  onTimeInFull: {
    en: ['On time and in full', 'Came on time with at least 90% of the order.'],
    gu: ['સમયસર અને પૂરી', 'સમયસર આવી અને મંગાવેલા જથ્થાના ઓછામાં ઓછા 90% મળ્યા.'],
  },
  varied: {
    en: ['Quantity differs', 'The driver’s figure was more than 10% off the order.'],
    gu: ['જથ્થામાં ફરક', 'ડ્રાઇવરે નોંધેલો જથ્થો મંગાવેલા કરતાં 10%થી વધુ જુદો હતો.'],
  },
  everFlagged: {
    en: ['Ever flagged', 'Deliveries that the supervisor flagged, even if they were settled later.'],
    gu: ['વાંધો લેવાયેલી', 'સુપરવાઇઝરે વાંધો લીધો હોય તે ડિલિવરી, પછી નિકાલ થયો હોય તો પણ.'],
  },
  reviewed: {
    en: ['Reviewed', 'Deliveries that the supervisor has verified or flagged.'],
    gu: ['તપાસેલી', 'સુપરવાઇઝરે ચકાસી હોય કે વાંધો લીધો હોય તે ડિલિવરી.'],
  },
  warned: {
    en: ['With proof warnings', 'Deliveries whose quantity, photos, position or timing raised a warning.'],
    gu: ['પુરાવામાં ચેતવણી', 'જેના જથ્થા, ફોટા, સ્થળ કે સમય વિશે ચેતવણી આવી તે ડિલિવરી.'],
  },
  ordered: {
    en: ['Ordered', 'The quantity of every delivery in the period, cancelled ones included.'],
    gu: ['મંગાવેલો', 'આ સમયગાળાની બધી ડિલિવરીનો જથ્થો, રદ થયેલી સાથે.'],
  },
  received: {
    en: ['Received', 'What arrived: the quantity that the supervisor accepted, or else the driver’s figure.'],
    gu: ['મળેલો', 'આવેલો જથ્થો: સુપરવાઇઝરે માન્ય કરેલો, નહીં તો ડ્રાઇવરે નોંધેલો.'],
  },
  verified: {
    en: ['Verified', 'Received, and checked against its photos by the supervisor.'],
    gu: ['ચકાસાયેલ', 'મળેલો જથ્થો, જે સુપરવાઇઝરે ફોટા જોઈને ચકાસ્યો છે.'],
  },
  awaiting: {
    en: ['Awaiting verification', 'Received, and not yet checked by the supervisor.'],
    gu: ['ચકાસણી બાકી', 'મળેલો જથ્થો, જે સુપરવાઇઝરે હજી તપાસ્યો નથી.'],
  },
  flagged: {
    en: ['Flagged', 'Received, with a doubt that the supervisor has not yet settled.'],
    gu: ['વાંધાવાળો', 'મળેલો જથ્થો, જેના વાંધાનો હજી નિકાલ થયો નથી.'],
  },
  cancelled: {
    en: ['Cancelled', 'The ordered quantity of the cancelled deliveries.'],
    gu: ['રદ', 'રદ થયેલી ડિલિવરીનો મંગાવેલો જથ્થો.'],
  },
  open: {
    en: ['Not yet delivered', 'The ordered quantity of deliveries that have neither arrived nor been cancelled.'],
    gu: ['આવવાનો બાકી', 'જે ડિલિવરી આવી નથી કે રદ પણ થઈ નથી તેનો મંગાવેલો જથ્થો.'],
  },
  shortfall: {
    en: ['Shortfall', 'Ordered minus received, over the deliveries that arrived; below zero if more came.'],
    gu: ['ઘટ', 'પહોંચેલી ડિલિવરીમાં મંગાવેલા કરતાં જેટલું ઓછું મળ્યું; વધુ મળ્યું હોય તો માઇનસમાં.'],
  },
  dueOrdered: {
    en: ['Due', 'The ordered quantity of the deliveries that were due.'],
    gu: ['આવવો જોઈતો', 'આવવી જોઈતી ડિલિવરીનો મંગાવેલો જથ્થો.'],
  },
  filled: {
    en: ['Filled', 'What came of each due delivery, counting no more than was ordered.'],
    gu: ['પૂરો પડેલો', 'આવવી જોઈતી દરેક ડિલિવરીમાં મળેલો જથ્થો; મંગાવેલાથી વધુ ગણાતો નથી.'],
  },
  dry: {
    en: ['Dry fodder', 'The dry fodder that was received.'],
    gu: ['સૂકો ઘાસચારો', 'મળેલો સૂકો ઘાસચારો.'],
  },
  green: {
    en: ['Green fodder', 'The green fodder that was received.'],
    gu: ['લીલો ઘાસચારો', 'મળેલો લીલો ઘાસચારો.'],
  },
  onTimeRate: {
    en: ['On time', 'Of the deliveries that were due, those that brought fodder on their day.'],
    gu: ['સમયસર', 'આવવી જોઈતી ડિલિવરીમાંથી કેટલીમાં નક્કી કરેલા દિવસે ઘાસચારો મળ્યો.'],
  },
  onTimeInFullRate: {
    en: ['On time and in full', 'Of the deliveries that were due, those that came on their day with at least 90% of the order.'],
    gu: ['સમયસર અને પૂરી', 'આવવી જોઈતી ડિલિવરીમાંથી કેટલી સમયસર અને ઓછામાં ઓછા 90% જથ્થા સાથે આવી.'],
  },
  fillRate: {
    en: ['Fill rate', 'Of the quantity that was due, the part that came; extra on one day does not make up for another.'],
    gu: ['જથ્થાની પૂર્તિ', 'આવવા જોઈતા જથ્થામાંથી કેટલો મળ્યો; એક દિવસનો વધારો બીજા દિવસની ઘટ પૂરતો નથી.'],
  },
  varianceRate: {
    en: ['Variance rate', 'Of the deliveries that arrived, those where the driver’s figure was more than 10% off the order.'],
    gu: ['જથ્થામાં ફરક', 'પહોંચેલી ડિલિવરીમાંથી કેટલીમાં ડ્રાઇવરનો આંકડો મંગાવેલા કરતાં 10%થી વધુ જુદો હતો.'],
  },
  flagRate: {
    en: ['Flag rate', 'Of the deliveries that the supervisor reviewed, those that were ever flagged.'],
    gu: ['વાંધાનું પ્રમાણ', 'સુપરવાઇઝરે તપાસેલી ડિલિવરીમાંથી કેટલીમાં વાંધો લેવાયો.'],
  },
  approvalRate: {
    en: ['Approval rate', 'Of the requests decided in the period, those that were approved.'],
    gu: ['મંજૂરીનું પ્રમાણ', 'આ સમયગાળામાં નિર્ણય લેવાયેલી વિનંતીમાંથી કેટલી મંજૂર થઈ.'],
  },
  decisionTurnaround: {
    en: ['Request to decision', 'Hours from a request to its decision: half took no longer than the median, and nine in ten no longer than the 90th percentile.'],
    gu: ['વિનંતીથી નિર્ણય', 'વિનંતી આવ્યા પછી નિર્ણય લેવામાં લાગેલા કલાક: અડધી વિનંતીમાં અને દસમાંથી નવમાં વધુમાં વધુ કેટલા.'],
  },
  turnaround: {
    en: ['Delivery to review', 'Hours from a delivery to its first review: half took no longer than the median, and nine in ten no longer than the 90th percentile.'],
    gu: ['ડિલિવરીથી તપાસ', 'ડિલિવરી પછી પહેલી તપાસમાં લાગેલા કલાક: અડધી ડિલિવરીમાં અને દસમાંથી નવમાં વધુમાં વધુ કેટલા.'],
  },
  reach: {
    en: ['Reach', 'The sheds, villages and cattle that got fodder; a shed’s cattle count once, as at its latest delivery.'],
    gu: ['પહોંચ', 'ઘાસચારો મળ્યો હોય તે ગૌશાળા, ગામ અને પશુ; દરેક ગૌશાળાનાં પશુ છેલ્લી ડિલિવરી મુજબ એક જ વાર ગણાય છે.'],
  },
  kgPerAnimal: {
    en: ['Kg per animal per day', 'The kilograms received, divided by the cattle reached and by the period’s days up to today; bundles are not in it.'],
    gu: ['પશુ દીઠ રોજના કિલો', 'મળેલા કિલોને પશુની સંખ્યા અને આજ સુધીના દિવસોથી ભાગતાં આવતો આંકડો; પૂળા આમાં ગણાતા નથી.'],
  },
  unserved: {
    en: ['Unserved sheds', 'Active sheds that got no fodder in the last 7 days and have none scheduled in the next 7.'],
    gu: ['ઘાસચારા વગરની ગૌશાળા', 'છેલ્લા 7 દિવસમાં ઘાસચારો ન મળ્યો હોય અને આવતા 7 દિવસમાં પણ નક્કી ન હોય તેવી ચાલુ ગૌશાળા.'],
  },
  sharedShed: {
    en: ['Shared sheds', 'A shed that serves several villages has its quantities split equally among them, and its deliveries count in each.'],
    gu: ['સહિયારી ગૌશાળા', 'એકથી વધુ ગામની ગૌશાળાનો જથ્થો તે ગામોમાં સરખે ભાગે વહેંચાય છે, અને તેની ડિલિવરી દરેક ગામમાં ગણાય છે.'],
  },
  reconciliation: {
    en: ['Reconciliation', 'What was ordered always equals received, plus shortfall, plus cancelled, plus not yet delivered.'],
    gu: ['જથ્થાનો મેળ', 'મંગાવેલો જથ્થો હંમેશાં મળેલો, ઘટ, રદ અને આવવાનો બાકી, એ ચારના સરવાળા જેટલો હોય છે.'],
  },
};

export function figureName(figure: FigureName, language: Language): string {
  return WORDS[figure][language][0];
}

export function figureExplanation(
  figure: FigureName,
  language: Language,
): string {
  return WORDS[figure][language][1];
}
