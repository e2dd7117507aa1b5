// A notification stores facts, and is put into words when it is read.
import type { Day } from '#rules/days';
import type { Language, NotificationType, Unit } from '#rules/enums';
import {
  formatDay,
  formatQuantity,
  localName,
  type Named,
} from '#rules/format';
import { wordReason } from '#rules/reject-reasons';
import type { NotificationDto } from './dto/notification.dto';

export interface Facts {
  shed?: Named;
  fodder?: Named;
  amount?: { quantity: number; unit: Unit };
  day?: Day;
  count?: number;
  /** What somebody typed: a reason, a comment, a subject. */
  text?: string;
}

type Words = Record<keyof Facts, string>;

interface Template extends Record<
  Language,
  (words: Words) => [title: string, body: string]
> {
  type: NotificationType;
  refKind: NotificationDto['refKind'];
}

const decided = { type: 'request_decided', refKind: 'request' } as const;
const moved = { type: 'delivery_status', refKind: 'delivery' } as const;
const reviewed = { type: 'verification', refKind: 'delivery' } as const;

/** The keys are stored in the database: never rename one. */
const TEMPLATES = {
  submitted: {
    type: 'request_submitted',
    refKind: 'request',
    en: (w) => [
      'New request',
      `${w.shed} asks for ${w.amount} of ${w.fodder}, from ${w.day}.`,
    ],
    gu: (w) => [
      'નવી વિનંતી',
      `${w.shed}: ${w.day}થી ${w.amount} ${w.fodder} જોઈએ છે.`,
    ],
  },
  approved: {
    ...decided,
    en: (w) => [
      'Request approved',
      `${w.amount} of ${w.fodder}. The first delivery is on ${w.day}.`,
    ],
    gu: (w) => [
      'વિનંતી મંજૂર થઈ',
      `${w.amount} ${w.fodder}. પહેલી ડિલિવરી ${w.day}ના રોજ આવશે.`,
    ],
  },
  rejected: {
    ...decided,
    en: (w) => [
      'Request rejected',
      `${w.amount} of ${w.fodder}. Reason: ${wordReason(w.text, 'en')}`,
    ],
    gu: (w) => [
      'વિનંતી નામંજૂર થઈ',
      `${w.amount} ${w.fodder}. કારણ: ${wordReason(w.text, 'gu')}`,
    ],
  },
  assigned: {
    ...moved,
    en: (w) => [
      `New deliveries: ${w.count}`,
      `${w.amount} of ${w.fodder} to ${w.shed}, from ${w.day}.`,
    ],
    gu: (w) => [
      `નવી ડિલિવરી: ${w.count}`,
      `${w.shed}: ${w.day}થી ${w.amount} ${w.fodder} પહોંચાડવાનું છે.`,
    ],
  },
  unassigned: {
    ...moved,
    refKind: 'request',
    en: (w) => [
      `Deliveries moved to another vendor: ${w.count}`,
      `Do not take ${w.fodder} to ${w.shed} from ${w.day}.`,
    ],
    gu: (w) => [
      `બીજા વિક્રેતાને સોંપેલી ડિલિવરી: ${w.count}`,
      `${w.shed}: ${w.day}થી ${w.fodder} લઈ જવાનું નથી.`,
    ],
  },
  started: {
    ...moved,
    en: (w) => [
      'Delivery in progress',
      `${w.amount} of ${w.fodder} is being loaded.`,
    ],
    gu: (w) => [
      'ડિલિવરીની તૈયારી ચાલુ છે',
      `${w.amount} ${w.fodder} વાહનમાં ભરાય છે.`,
    ],
  },
  departed: {
    ...moved,
    en: (w) => [
      'Out for delivery',
      `${w.amount} of ${w.fodder} is on its way. Give the code only after unloading.`,
    ],
    gu: (w) => [
      'ડિલિવરી રસ્તામાં છે',
      `${w.amount} ${w.fodder} રસ્તામાં છે. માલ ઉતાર્યા પછી જ કોડ આપજો.`,
    ],
  },
  delivered: {
    ...moved,
    en: (w) => [
      'Delivered',
      `The driver entered ${w.amount} of ${w.fodder}. If that is wrong, tell your supervisor.`,
    ],
    gu: (w) => [
      'ડિલિવરી પહોંચી ગઈ',
      `ડ્રાઇવરે ${w.amount} ${w.fodder} નોંધ્યું છે. ખોટું હોય તો સુપરવાઇઝરને જણાવો.`,
    ],
  },
  locked: {
    ...moved,
    en: (w) => [
      'Delivery locked',
      `A wrong code was entered five times for ${w.shed}. Call the shed, then reset it.`,
    ],
    gu: (w) => [
      'ડિલિવરી લૉક થઈ',
      `${w.shed}: પાંચ વાર ખોટો કોડ નાખ્યો. ગૌશાળામાં ફોન કરીને પછી લૉક ખોલો.`,
    ],
  },
  unlocked: {
    ...moved,
    en: (w) => [
      'Delivery unlocked',
      `You can enter the code of ${w.shed} again.`,
    ],
    gu: (w) => ['ડિલિવરીનું લૉક ખૂલ્યું', `${w.shed}: હવે ફરી કોડ નાખી શકો છો.`],
  },
  cancelled: {
    ...moved,
    en: (w) => [
      `Deliveries cancelled: ${w.count}`,
      `${w.fodder} for ${w.shed}, ${w.day}. ${w.text}`,
    ],
    gu: (w) => [
      `રદ થયેલી ડિલિવરી: ${w.count}`,
      `${w.shed}: ${w.fodder}, ${w.day}. ${w.text}`,
    ],
  },
  to_verify: {
    ...reviewed,
    en: (w) => [
      'Delivery to verify',
      `${w.amount} of ${w.fodder} reached ${w.shed}.`,
    ],
    gu: (w) => [
      'ડિલિવરી ચકાસવાની છે',
      `${w.shed}: ${w.amount} ${w.fodder} પહોંચ્યું.`,
    ],
  },
  verified: {
    ...reviewed,
    en: (w) => [
      'Delivery verified',
      `${w.amount} of ${w.fodder} at ${w.shed}, ${w.day}.`,
    ],
    gu: (w) => [
      'ડિલિવરી ચકાસાઈ ગઈ',
      `${w.shed}: ${w.amount} ${w.fodder}, ${w.day}.`,
    ],
  },
  flagged: {
    ...reviewed,
    en: (w) => [
      'Delivery flagged',
      `${w.fodder} at ${w.shed}, ${w.day}: ${w.text}`,
    ],
    gu: (w) => [
      'ડિલિવરી પર વાંધો',
      `${w.shed}: ${w.fodder}, ${w.day}. ${w.text}`,
    ],
  },
  feedback_reply: {
    type: 'feedback_reply',
    refKind: 'feedback',
    en: (w) => ['New reply', w.text],
    gu: (w) => ['નવો જવાબ', w.text],
  },
} satisfies Record<string, Template>;

export type TemplateName = keyof typeof TEMPLATES;

export function wordNotification(
  name: TemplateName,
  facts: Facts,
  language: Language,
): Pick<NotificationDto, 'type' | 'refKind' | 'title' | 'body'> {
  const { shed, fodder, amount, day, count = 1, text = '' } = facts;
  const template: Template = TEMPLATES[name];
  const [title, body] = template[language]({
    shed: shed ? localName(shed, language) : '',
    fodder: fodder ? localName(fodder, language) : '',
    amount: amount
      ? formatQuantity(amount.quantity, amount.unit, language)
      : '',
    day: day ? formatDay(day, language) : '',
    count: String(count),
    text,
  });
  return {
    type: template.type,
    refKind: template.refKind,
    title,
    body: body.trimEnd(),
  };
}
