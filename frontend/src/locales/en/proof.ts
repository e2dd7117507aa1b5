export const proof = {
  title: 'Delivery',
  finish: 'Finish delivery',
  sendingPhotos: 'Sending the photos first',
  list: {
    today: { name: 'Today', empty: 'No deliveries today' },
    upcoming: { name: 'Upcoming', empty: 'No upcoming deliveries' },
    emptyHint: 'Deliveries appear here when a supervisor gives them to you.',
    seeUpcoming: 'See upcoming deliveries',
  },
  step: {
    start: 'Start',
    depart: 'Out for Delivery',
    deliver: 'Mark Delivered',
    toList: 'Back to deliveries',
  },
  state: {
    early: { title: 'Not due yet', advice: 'You can start this on {{day}}.' },
    scheduled: {
      title: 'Due today',
      advice: 'Tap Start when you begin loading.',
    },
    in_progress: {
      title: 'Load the fodder',
      advice:
        'Tap Out for Delivery as you leave. Your location is then shared until the delivery is done.',
    },
    delivered: {
      title: 'Delivery complete',
      advice:
        'The supervisor will check the photos. You have nothing more to do.',
    },
    verified: {
      title: 'Proof accepted',
      advice: 'The supervisor has verified this delivery.',
    },
    missed: {
      title: 'This day has passed',
      advice:
        'It was due on {{day}} and can no longer be started. Call the supervisor.',
    },
    locked: {
      title: 'Locked after wrong codes',
      advice:
        'The code was wrong {{attempts}} times. Call the supervisor to unlock it, then enter the code again. Your photos are safe.',
    },
    flagged: {
      title: 'The supervisor has a question',
      advice: 'Call the supervisor to settle it.',
    },
    cancelled: {
      title: 'This delivery is cancelled',
      advice: 'Do not deliver it. If you already have, call the supervisor.',
    },
  },
  vehicle: {
    first: 'Choose a vehicle first',
    firstHint: 'Tap today’s vehicle, and the delivery starts.',
    chooseHint: 'Choose today’s vehicle before you start a delivery.',
    none: 'No vehicles yet',
    noneHint: 'Ask your supervisor to have your vehicle added.',
    active: 'Active today',
    use: 'Use today',
    driverName: 'Driver’s name',
    driverPhone: 'Driver’s phone',
    editDriver: 'Change driver',
    save: 'Save',
  },
  photo: {
    title: 'Two photos',
    take: { fodder: 'Take the fodder photo', bill: 'Take the bill photo' },
    aim: {
      fodder: 'Show all of the unloaded fodder.',
      bill: 'Fill the picture with the bill, out of the glare.',
    },
    open: 'Add',
    retake: 'Retake',
    shoot: 'Take photo',
    sent: 'Sent',
    waiting: 'Waiting for location',
    waitingHint: 'Stand under the open sky. This needs no signal.',
    deniedTitle: 'The camera is not allowed',
    denied: 'A delivery cannot be finished without its two photos.',
    broken: 'The camera did not start. Close other apps that use it.',
  },
  quantity: {
    title: 'How much was unloaded?',
    label: 'Received quantity ({{unit}})',
    all: 'All of it: {{ordered}}',
    differs:
      'The order is for {{ordered}}. Check your number; the shed and the supervisor will see it.',
  },
  code: {
    title: 'The shed’s code',
    label: 'Delivery code',
    hint: 'Ask for it after unloading.',
    short: 'Enter all 6 digits',
    attemptsLeft_one: '{{count}} attempt left',
    attemptsLeft_other: '{{count}} attempts left',
    offlineTitle: 'No signal: enter the code later',
    offline:
      'The photos and quantity stay on this phone. Write the code down and enter it when you have signal, even tomorrow.',
  },
};
