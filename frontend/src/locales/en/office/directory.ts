import type { Dependant, SheetProblem } from '#rules/directory';

export const directory = {
  howToEdit: 'Choose a name to change the record.',
  add: {
    villages: 'Add a village',
    sheds: 'Add a shed',
    'fodder-types': 'Add a fodder type',
    vehicles: 'Add a vehicle',
    users: 'Add a user',
  },
  search: {
    label: 'Search',
    villages: 'Type a village or district',
    sheds: 'Type a name or code',
    'fodder-types': 'Type a name',
    vehicles: 'Type a number, driver or vendor',
    users: 'Type a name or mobile number',
  },
  empty: {
    title: 'Nothing here yet',
    message: 'Add the first one, or import a sheet.',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'Check the spelling, or type less.',
  },
  field: {
    name: 'Name',
    nameEn: 'English name',
    nameGu: 'Gujarati name',
    district: 'District',
    supervisorId: 'Supervisor',
    code: 'Code',
    villageIds: 'Villages',
    cattleCount: 'Cattle',
    capacity: 'Capacity',
    place: 'Location',
    lat: 'Latitude',
    lng: 'Longitude',
    category: 'Category',
    defaultUnit: 'Usual unit',
    regNumber: 'Vehicle number',
    vendorId: 'Vendor',
    type: 'Type',
    capacityKg: 'Capacity (kg)',
    driverName: "Driver's name",
    driverPhone: "Driver's mobile",
    phone: 'Mobile number',
    role: 'Role',
    shedId: 'Shed',
    readOnly: 'Read-only',
  },
  hint: {
    lat: 'Such as 22.7507. Proof photos are compared with this place.',
    lng: 'Such as 72.6847',
    supervisor: "Decides the shed's requests and sees all its records",
    vehicleType: 'Such as tempo, tractor or truck',
    phone: 'The sign-in code is sent to this number',
  },
  chooser: {
    remove: 'Remove {{name}}',
    more: 'There are more. Type to narrow the list.',
    none: 'Nothing matches. Check the spelling, or add it on its own page first.',
  },
  yes: 'Yes',
  no: 'No',
  save: 'Save',
  saved: 'Saved: {{name}}',
  discard: { title: 'Discard your changes?', action: 'Discard' },
  status: 'Status',
  active: 'Active',
  inactive: 'Inactive',
  deactivate: {
    named: 'Deactivate {{name}}',
    action: 'Deactivate',
    message:
      'Once deactivated, a record cannot be chosen, and a user cannot sign in. Its history stays, and you can activate it again.',
  },
  activate: {
    named: 'Activate {{name}}',
    action: 'Activate',
    message: 'Once activated, it can be used again.',
    outdated:
      'What it has under "{{field}}" is no longer in use. Change or activate that first.',
  },
  usedBy: {
    requests:
      'Open requests still need this. Wait until they are completed, rejected or withdrawn.',
    deliveries:
      'Unfinished deliveries still need this. Have the supervisor finish, move or cancel them.',
    sheds:
      'Active sheds still need this. Change or deactivate those sheds first.',
    programme:
      'This is the last administrator who can make changes. Add another first.',
  } satisfies Record<Dependant, string>,
  import: {
    open: 'Import a sheet',
    title: '{{kind}}: import a sheet',
    columns: {
      villages:
        'Each village needs a Name and a District. Give its supervisor by mobile number.',
      sheds:
        'A shed is known by its Code. List its Villages as "Rampur; Vasna", with their District, and give its supervisor by mobile number. Add the villages and supervisors first.',
      'fodder-types':
        'A fodder type is known by its English Name. Category is dry or green. Unit is kg, quintal, tonne or bundle.',
      vehicles:
        "A vehicle is known by its number and its vendor's mobile number. Add the vendors first.",
      users:
        'A user is known by Phone. Role is cowshed, supervisor, vendor or admin. A cowshed user needs a Shed code, so add those users after their sheds.',
    },
    rules:
      'Use an xlsx or CSV file. A row adds a record, or changes the one that it matches. An empty cell changes nothing. You see a preview before anything is saved.',
    template: 'Download the template',
    choose: 'Choose a file',
    preview: 'The file is in order. Nothing is saved yet.',
    nothingNew: 'Everything in this file is already saved.',
    saved: 'The file is imported.',
    created: 'New',
    updated: 'Changed',
    unchanged: 'Unchanged',
    ignored: 'These columns were not understood and are left out: {{columns}}',
    save: 'Import',
    showList: 'Show the list',
    refused: 'Nothing was saved',
    correct: 'Correct the sheet, save it, and choose it again.',
    correctFirst:
      'These are the first {{listed}} problems. Correct the sheet, save it, and choose it again.',
    row: 'Row',
    column: 'Column',
    value: 'Cell',
    problem: 'Problem',
  },
  problem: {
    unreadable:
      'This file cannot be read. Save it as xlsx, without a password.',
    not_utf8: 'The text is not UTF-8. Save the sheet as xlsx or "CSV UTF-8".',
    too_big:
      'A sheet can have {{rows}} rows and {{megabytes}} MB. Split it, and delete stray cells.',
    open_quote: 'A quotation mark (") is opened and never closed.',
    no_header: 'No row of column headings was found. Start from the template.',
    no_rows: 'There are no rows under the headings.',
    many_sheets:
      'Several sheets of this file have these headings. Import one at a time.',
    missing_column: 'This column is needed, and the sheet does not have it.',
    repeated_column: 'Another column means the same. Delete one of them.',
    extra_cells:
      'This row has more cells than there are headings. Put text that holds a comma in quotation marks.',
    repeated_row: 'Row {{firstRow}} gives other details for the same record.',
    lost_digits:
      'The spreadsheet shortened this number and lost digits. Format the column as text and type it again.',
    lost_letters:
      'The letters were lost in saving. Save the sheet as xlsx or "CSV UTF-8".',
    became_date:
      'The spreadsheet made this a date. Format the column as text and type it again.',
    unclear_number: 'The point may be decimal or for thousands. Leave it out.',
    unknown_choice: 'This is not one of the words allowed here.',
    no_match: 'There is no such record. Check the spelling, or add it first.',
    many_matches:
      'More than one record matches. Add the district, or give them different names.',
  } satisfies Record<Exclude<SheetProblem, 'in_use'>, string>,
};
