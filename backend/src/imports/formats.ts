// The columns of each kind's sheet.
import type { DirectoryKind } from '#rules/directory';
import type { FodderCategory, Role, Unit } from '#rules/enums';
import type { Transaction } from '../database/database';
import { regKeyOf } from '../directory/vehicles.service';
import {
  amount,
  type Cell,
  choice,
  code,
  degrees,
  flag,
  nameKey,
  phone,
  text,
} from './cells';
import { shedByCode, userByPhone, villagesByName } from './lookups';

export type Reader = (cell: Cell, district: Cell) => unknown;

export interface Column {
  /** The API's name, which works as a heading too. */
  field: string;
  /** The template's heading, then other spellings. Case, spaces and punctuation do not count. */
  headings: string[];
  /** For a column that refers to other records, `load` makes the reader. */
  read?: Reader;
  load?: (tx: Transaction) => Promise<Reader>;
  /** On the columns that tell which record a row is: equal for the same record. */
  keyOf?: (value: string) => string;
}

function column(
  field: string,
  headings: string,
  how: Pick<Column, 'read' | 'load' | 'keyOf'> = { read: text },
): Column {
  return { field, headings: headings.split(', '), ...how };
}

const NAME_KEY = { read: text, keyOf: nameKey };
const GUJARATI =
  'Gujarati name, name Gujarati, name in Gujarati, Gujarati, ગુજરાતી નામ';
const DISTRICT = 'District, district name, dist, jilla, zilla, જિલ્લો';
const MOBILE =
  'phone number, phone no, mobile, mobile number, mobile no, contact, contact number';

/** "Driver phone", "driver mobile" and so on. */
const phoneOf = (who: string): string =>
  ['phone', ...MOBILE.split(', ')].map((word) => `${who} ${word}`).join(', ');

const ACTIVE = column('active', 'Active, is active, ચાલુ', { read: flag });
const SUPERVISOR = column(
  'supervisorId',
  `${phoneOf('Supervisor')}, supervisor, સુપરવાઇઝર`,
  { load: userByPhone },
);

const role = choice<Role>({
  cowshed: 'shed, cow shed user, shed user, gaushala, ગૌશાળા',
  supervisor: 'સુપરવાઇઝર',
  vendor: 'supplier, વિક્રેતા',
  admin: 'administrator, એડમિન, વ્યવસ્થાપક',
});
const category = choice<FodderCategory>({
  dry: 'dry fodder, સૂકો, સૂકો ઘાસચારો',
  green: 'green fodder, લીલો, લીલો ઘાસચારો',
});
const unit = choice<Unit>({
  kg: 'kgs, kilo, kilogram, kilograms, કિલો',
  quintal: 'quintals, qtl, ક્વિન્ટલ',
  tonne: 'tonnes, ton, tons, ટન',
  bundle: 'bundles, પૂળા',
});

export const COLUMNS: Record<DirectoryKind, Column[]> = {
  villages: [
    column(
      'name',
      'Name, village, village name, English name, name English, name en, નામ, ગામ, ગામનું નામ',
      NAME_KEY,
    ),
    column('nameGu', GUJARATI),
    column('district', DISTRICT, NAME_KEY),
    SUPERVISOR,
    ACTIVE,
  ],
  sheds: [
    column('code', 'Code, shed code, gaushala code, કોડ', {
      read: code,
      keyOf: nameKey,
    }),
    column(
      'name',
      'Name, shed, shed name, gaushala, gaushala name, English name, નામ, ગૌશાળા',
    ),
    column('nameGu', GUJARATI),
    column(
      'villageIds',
      'Villages, village, village name, village names, ગામ, ગામો',
      { load: villagesByName },
    ),
    // Not a field of the shed: it says where the row's villages are.
    column('district', `${DISTRICT}, village district`, {}),
    column(
      'cattleCount',
      'Cattle count, cattle, no of cattle, number of cattle, animals, પશુઓની સંખ્યા',
      { read: amount },
    ),
    column('capacity', 'Capacity, ક્ષમતા', { read: amount }),
    column('lat', 'Latitude, અક્ષાંશ', { read: degrees }),
    column('lng', 'Longitude, long, lon, રેખાંશ', { read: degrees }),
    SUPERVISOR,
    ACTIVE,
  ],
  'fodder-types': [
    column(
      'nameEn',
      'Name, English name, name English, fodder, fodder name, નામ',
      NAME_KEY,
    ),
    column('nameGu', GUJARATI),
    column('category', 'Category, type, પ્રકાર', { read: category }),
    column('defaultUnit', 'Unit, usual unit, એકમ', { read: unit }),
    ACTIVE,
  ],
  vehicles: [
    column(
      'regNumber',
      'Vehicle number, vehicle no, vehicle, reg no, registration, registration no, registration number, વાહન નંબર',
      { read: code, keyOf: regKeyOf },
    ),
    column('vendorId', `${phoneOf('Vendor')}, vendor, વિક્રેતા`, {
      load: userByPhone,
      keyOf: String,
    }),
    column('type', 'Type, vehicle type, પ્રકાર'),
    column('capacityKg', 'Capacity (kg), capacity, ક્ષમતા', { read: amount }),
    column('driverName', 'Driver name, driver, ડ્રાઇવરનું નામ'),
    column('driverPhone', `${phoneOf('Driver')}, ડ્રાઇવરનો મોબાઇલ`, {
      read: phone,
    }),
    ACTIVE,
  ],
  users: [
    column('name', 'Name, full name, user name, નામ'),
    column('phone', `Phone, ${MOBILE}, મોબાઇલ, મોબાઇલ નંબર, ફોન`, {
      read: phone,
      keyOf: String,
    }),
    column('role', 'Role, ભૂમિકા', { read: role }),
    column('shedId', 'Shed code, shed, gaushala code, ગૌશાળા, ગૌશાળાનો કોડ', {
      load: shedByCode,
    }),
    column('readOnly', 'Read only', { read: flag }),
    ACTIVE,
  ],
};
