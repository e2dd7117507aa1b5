import type { shell as en } from '../../en/office/shell';

export const shell: typeof en = {
  readOnly: '{{name}} (ફક્ત જોવા માટે)',
  section: {
    programme: 'કાર્યક્રમ',
    desk: 'ખામી અને પૂછપરછ',
    villages: 'ગામો',
    sheds: 'ગૌશાળાઓ',
    'fodder-types': 'ઘાસચારાના પ્રકાર',
    vehicles: 'વાહનો',
    users: 'વપરાશકર્તાઓ',
  },
};
