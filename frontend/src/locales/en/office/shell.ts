export const shell = {
  readOnly: '{{name}} (read-only)',
  section: {
    programme: 'Programme',
    desk: 'Reports desk',
    villages: 'Villages',
    sheds: 'Sheds',
    'fodder-types': 'Fodder types',
    vehicles: 'Vehicles',
    users: 'Users',
  },
};
