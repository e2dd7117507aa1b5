export const outbox = {
  waitingCount: '{{count}} to send',
  refusedCount: '{{count}} not accepted',
  empty: 'Everything is sent',
  emptyHint:
    'What you do without signal waits here, and goes by itself when the signal is back.',
  offline:
    'These are safe on this phone. They will go by themselves when the signal is back.',
  sendNow: 'Send now',
  refused: 'Not accepted',
  held: 'Held back until this is accepted:',
  edit: 'Change and send again',
  discard: 'Discard',
  discardTitle: 'Discard this?',
  discardMessage:
    'It will be removed from this phone and never sent, along with anything held back for it.',
  item: {
    request: 'New request',
    vehicle: 'Vehicle for the day',
    positions: 'Trip location',
    fodder: 'Fodder photo',
    bill: 'Bill photo',
    bug: 'Bug report',
    enquiry: 'Enquiry',
    reply: 'Reply',
  },
};
