import type { account as en } from '../en/account';

export const account: typeof en = {
  tagline: 'ગામની ગૌશાળાઓ માટે ઘાસચારો',
  language: 'ભાષા',
  signIn: {
    title: 'સાઇન ઇન કરો',
    phone: 'મોબાઇલ નંબર',
    phoneHint: 'યોજનામાં નોંધાવેલો નંબર લખો',
    sendCode: 'કોડ મોકલો',
    sentTo: '{{phone}} પર SMS થી કોડ મોકલ્યો છે.',
    sentAgain: 'નવો કોડ મોકલ્યો છે.',
    code: 'SMS માં આવેલો કોડ',
    codeIncomplete: 'પૂરા {{limit}} આંકડા લખો',
    resend: 'નવો કોડ મોકલો',
    changeNumber: 'નંબર બદલો',
  },
  help: 'મદદ',
  version: 'વર્ઝન {{version}}',
  signOut: {
    action: 'સાઇન આઉટ કરો',
    title: 'સાઇન આઉટ કરવું છે?',
    message: 'ફરી સાઇન ઇન કરવા SMS કોડ જોઈશે.',
    unsent_one:
      '{{count}} નોંધ મોકલવાની બાકી છે. તમે ફરી સાઇન ઇન કરશો ત્યાં સુધી તે આ ફોનમાં રહેશે.',
    unsent_other:
      '{{count}} નોંધ મોકલવાની બાકી છે. તમે ફરી સાઇન ઇન કરશો ત્યાં સુધી તે આ ફોનમાં રહેશે.',
  },
  office: {
    title: 'ઑફિસ',
    onWeb: 'ઑફિસનું કામ વેબ પેજ પર થાય છે',
    address: 'કમ્પ્યુટરના બ્રાઉઝરમાં {{address}} ખોલો અને આ નંબરથી સાઇન ઇન કરો.',
  },
};
