export const review = {
  delivery: 'Delivery',
  proof: 'Proof',
  map: 'Map',
  noPosition: 'The vehicle has not sent its position yet.',
  people: 'Who brings it',
  vehicle: 'Vehicle',
  driver: 'Driver',
  openRequest: 'Open the request',
  less: '{{gap}} ({{share}}) less than the {{ordered}} ordered',
  more: '{{gap}} ({{share}}) more than the {{ordered}} ordered',
  locked:
    'Locked after too many wrong codes. Ask the shed whether the vehicle is there before it is reset.',
  photo: {
    fodder: 'Fodder photo',
    bill: 'Bill photo',
    failed: 'Photo not loaded',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  reset: {
    action: 'Reset',
    title: 'Reset the lock?',
    message: 'The driver gets {{tries}} more tries. The code stays the same.',
  },
  verdict: {
    verify: {
      action: 'Verify',
      title: 'Verify this delivery?',
      message: '{{shed}} received {{received}}. This cannot be undone.',
    },
    flag: {
      action: 'Flag',
      title: 'Flag this delivery?',
      message: 'Say what is wrong. The vendor and the shed will read it.',
    },
    accept: {
      action: 'Accept',
      title: 'Settle as verified?',
      message: 'Say how it was settled. This cannot be undone.',
    },
    reject: {
      action: 'Cancel delivery',
      title: 'Settle as cancelled?',
      message:
        'It will not count as delivered. Say why. This cannot be undone.',
    },
  },
  acceptedQuantity: 'Accepted quantity in {{unit}}',
  acceptedHint: "Leave it empty to accept the driver's {{received}}.",
  after: {
    verify: 'That one is verified. Here is the next.',
    flag: 'That one is flagged. Here is the next.',
  },
  show: 'Show',
  choose: 'Choose to cancel',
  chooseAll: 'Choose all {{count}}',
  view: {
    today: {
      name: 'Today',
      none: 'No deliveries today',
      hint: 'See Upcoming for the days ahead.',
    },
    locked: {
      name: 'Locked',
      none: 'Nothing is locked',
      hint: 'A delivery shows here after too many wrong codes, for you to reset.',
    },
    missed: {
      name: 'Missed',
      none: 'Nothing was missed',
      hint: 'A delivery shows here if its day passes before it is started.',
    },
    upcoming: {
      name: 'Upcoming',
      none: 'Nothing is scheduled',
      hint: 'Approve a request to schedule its deliveries.',
    },
    verification: {
      name: 'To verify',
      none: 'Nothing to verify',
      hint: 'A delivery shows here once the driver has entered its code.',
    },
    flagged: {
      name: 'Flagged',
      none: 'No open flags',
      hint: 'A delivery that you flag waits here until you settle it.',
    },
  },
};
