import { DIRECTORY_KINDS } from '#rules/directory';
import { gu } from '../../../frontend/src/locales/gu';
import { directory as office } from '../../../frontend/src/locales/gu/office/directory';

/** An address, then the buttons to press there: the walk looks after each one. */
export type Stop = [path: string, ...buttons: string[]];

const { account, analytics, common, feedback, proof, requests, review } = gu;

const at = (...paths: string[]) => paths.map((path): Stop => [path]);
const each = (prefix: string, names: string) =>
  at(...names.split(' ').map((name) => prefix + name));

export const STOPS: Record<string, Stop[]> = {
  newcomer: at('/language'),
  stranger: [
    ['/sign-in', account.signIn.sendCode],
    ['/sign-in-help', feedback.form.send],
    ['/nowhere'],
  ],
  keeper: [
    ['/shed', common.menu.open],
    ['/shed/new', requests.form.send, requests.field.startDate],
    ...at('/shed/requests', '/shed/profile'),
    ['/requests/:pending', requests.detail.withdraw],
    ['/requests/:pending/edit'],
    ...each('/requests/:', 'approved rejected withdrawn completed'),
    ...each('/deliveries/:', 'scheduled onTheWay flagged cancelled'),
    ...at('/deliveries/none', '/outbox', '/feedback', '/feedback/:bug'),
    ['/feedback/bug', feedback.diagnostics.show, feedback.form.send],
    ['/settings', account.signOut.action],
    ['/feedback/enquiry', feedback.form.send],
    ['/inbox'],
  ],
  supervisor: [
    ...at('/supervisor', '/supervisor/approvals', '/supervisor/sheds'),
    ...each('/supervisor/deliveries?view=', 'today missed'),
    ...each('/supervisor/verify?view=', 'verification flagged'),
    ['/requests/:pending', requests.decide.approve],
    ['/requests/:pending', requests.decide.reject],
    ['/requests/:approved', requests.schedule.cancel],
    ['/deliveries/:delivered', review.verdict.verify.action],
    ['/deliveries/:flagged', review.verdict.accept.action],
    ['/deliveries/:locked', review.reset.action],
    ['/deliveries/:missed', gu.deliveries.cancel.confirm_one],
    ...each('/deliveries/:', 'onTheWay verified'),
    ['/insights', analytics.filter.title],
    ...each('/rows?figure=', 'total approved'),
    ...at('/sheds/:shed', '/feedback/enquiries', '/feedback/:enquiry'),
    ['/inbox'],
  ],
  vendor: [
    ['/vendor'],
    ...each('/vendor/deliveries?view=', 'today upcoming'),
    ['/vendor/vehicles', proof.vehicle.editDriver],
    ...each(
      '/deliveries/:',
      'upcoming scheduled loading onTheWay locked delivered flagged missed cancelled',
    ),
    ['/delivered/:onTheWay', proof.photo.take.fodder],
    ['/inbox'],
  ],
  admin: [
    ...at('/office', '/office/rows', '/office/desk', '/office/desk/:bug'),
    ...DIRECTORY_KINDS.map((kind): Stop => [
      `/office/${kind}`,
      office.add[kind],
    ]),
    ['/office/sheds/import'],
  ],
};

/** Addresses that only lead on: who opens it, and where it leads. */
export const REDIRECTS = [
  ['vendor', '/', '/vendor'],
  ['admin', '/admin', '/office'],
];
