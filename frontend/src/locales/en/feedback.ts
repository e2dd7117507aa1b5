import { feedbackTopics } from './feedbackTopics';

export const feedback = {
  askAboutThis: 'Ask about this',
  reportThis: 'Report this',
  reference: 'Reference',
  topic: feedbackTopics,
  form: {
    bugTopic: 'What went wrong?',
    enquiryTopic: 'What is it about?',
    subject: 'Subject',
    message: 'Message',
    messageHint:
      'To speak instead of typing, tap the microphone on your keyboard.',
    severity: 'How bad is it?',
    send: 'Send',
    tooOften:
      'Too many reports in one hour. This one is kept on the phone; send it later.',
  },
  severity: {
    blocking: "I can't work",
    slowing: 'It slows me down',
    minor: 'It is minor',
  },
  statusLabel: 'Status',
  status: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  link: {
    request: 'About a request',
    delivery: 'About a delivery',
    remove: 'Remove the link',
  },
  picture: {
    title: 'Screenshot',
    lastScreen: 'Add the screen I was on',
    gallery: 'Choose from gallery',
    replace: 'Replace',
    remove: 'Remove',
    edit: 'Draw or black out',
    notOne: 'This file is not a picture. Choose a JPEG, PNG or WebP picture.',
  },
  editor: {
    board: 'Picture to draw on',
    tool: 'Tool',
    pen: 'Pen',
    box: 'Black out',
    penHint: 'Circle the problem with your finger',
    boxHint: 'Drag over what must not leave this phone',
    undo: 'Undo',
    save: 'Save',
    leaveTitle: 'Discard your marks?',
    leaveMessage:
      'The picture will stay as it was, and what you just blacked out will show.',
  },
  diagnostics: {
    include: 'Send details of this phone',
    hint: 'They help us find the fault. They never hold a code or where you are.',
    show: 'See what is sent',
    hide: 'Hide the details',
    appVersion: 'App version',
    device: 'Device',
    os: 'System',
    language: 'Language',
    screen: 'Screen',
    connection: 'Connection',
    outboxWaiting: 'Items waiting',
    outboxRefused: 'Items not accepted',
    camera: 'Camera',
    location: 'Location',
    backgroundLocation: 'Background location',
    notifications: 'Notifications',
    error: 'Error',
    screens: 'Last screens',
    failedCalls: 'Last failed calls',
    noAnswer: 'no answer',
  },
  permission: {
    granted: 'Allowed',
    denied: 'Refused',
    undetermined: 'Not asked yet',
    unknown: 'Not known',
  },
  sent: {
    sending: 'Sending',
    waiting:
      'It is safe on this phone, and goes by itself when there is a signal. You can leave this screen.',
    title: 'Sent',
    message:
      'We will tell you when there is an answer. You can read it in My reports.',
    noPicture: 'Your words arrived, but the picture could not be sent.',
    done: 'Done',
  },
  error: {
    subject: 'The app showed an error',
    message: 'The app said: “{{shown}}”',
  },
  crash: {
    title: 'The app stopped working',
    message:
      'This is our fault. Your drafts and what is waiting to send are safe.',
    restart: 'Start again',
  },
  notLoaded: {
    title: 'This screen has not loaded',
    message:
      'It needs a signal the first time. Your drafts and what is waiting to send are safe.',
  },
  signedOut: {
    title: "Can't sign in?",
    phone: 'Number to phone you on',
    sent: 'The programme office will phone you on that number.',
  },
  list: {
    unread: 'New reply',
    empty: 'No reports yet',
    emptyHint: 'What you report or ask shows here, with its answers.',
  },
  thread: {
    you: 'You',
    noteBy: 'Internal note · {{author}}',
    writeBack: 'Write back',
    answer: 'Your answer',
    reopens: 'Writing back opens this again.',
    close: 'Close this report',
    reopen: 'Open it again',
  },
  helped: {
    question: 'Did this help?',
    yes: 'Yes',
    no: 'No',
    thanks: 'Thank you. Glad that it helped.',
    reopened: 'It is open again, and we will take another look.',
  },
  enquiries: {
    title: 'Enquiries',
    waiting: 'Enquiries to answer',
    empty: 'No enquiries here',
    emptyHint:
      'Questions from your sheds, and from vendors about their deliveries, come here.',
  },
  readyIn: {
    en: 'Ready answers, written in English',
    gu: 'Ready answers, written in Gujarati',
  },
  ready: {
    looking: {
      name: 'Looking into it',
      text: 'Thank you for telling us. We are looking into it and will write again soon.',
    },
    more: {
      name: 'Tell us more',
      text: 'Please tell us a little more: what happened, and on which day?',
    },
    update: {
      name: 'Update the app',
      text: 'Please install the newest version of the app and try again.',
    },
    fixed: {
      name: 'Fixed',
      text: 'This is fixed now. Please try again, and write back if it still happens.',
    },
    calling: {
      name: 'Will phone',
      text: 'We will phone you about this today.',
    },
    coming: {
      name: 'On its way',
      text: 'We have spoken to the vendor. The fodder is on its way.',
    },
    changed: {
      name: 'Change made',
      text: 'We have made the change that you asked for.',
    },
  },
};
