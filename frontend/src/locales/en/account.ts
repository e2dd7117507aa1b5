export const account = {
  tagline: 'Fodder for village cow sheds',
  language: 'Language',
  signIn: {
    title: 'Sign in',
    phone: 'Mobile number',
    phoneHint: 'The number that is registered with the programme',
    sendCode: 'Send code',
    sentTo: 'We sent an SMS with a code to {{phone}}.',
    sentAgain: 'A new code is on its way.',
    code: 'Code from the SMS',
    codeIncomplete: 'Enter all {{limit}} digits',
    resend: 'Send a new code',
    changeNumber: 'Change number',
  },
  help: 'Help',
  version: 'Version {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need an SMS code to sign in again.',
    unsent_one:
      '{{count}} item has not been sent. It stays on this phone until you sign in again.',
    unsent_other:
      '{{count}} items have not been sent. They stay on this phone until you sign in again.',
  },
  office: {
    title: 'Back office',
    onWeb: 'The back office is a web page',
    address:
      'Open {{address}} in a browser on a computer, and sign in with this number.',
  },
};
