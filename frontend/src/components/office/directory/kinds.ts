// Each kind of record: its table and its form.
import type { TFunction } from 'i18next';
import type { DirectoryKind } from '#rules/directory';
import { FODDER_CATEGORIES, ROLES, UNITS } from '#rules/enums';
import { formatPhone } from '#rules/phones';
import type { AdminRecords } from '@/hooks/office/useAdminRecords';
import type { Format } from '@/hooks/useFormat';
import type { Column } from '../DataTable';
import type { FieldName, FormField, Picked } from './fields';

export interface Words {
  t: TFunction<'office'>;
  app: TFunction;
  format: Format;
}

export interface Description<Kept> {
  /** How a record is named in a message or a chooser. */
  labelOf: (record: Kept) => string;
  columns: (Omit<Column<Kept>, 'title'> & { key: FieldName })[];
  fields: FormField<Kept>[];
}

type Descriptions = {
  [Kind in DirectoryKind]: Description<AdminRecords[Kind]>;
};

const one = (id: string | null, label: string | null): Picked[] =>
  id ? [{ id, label: label ?? '' }] : [];

const NAME = { name: 'name', type: 'text' } as const;
const NAME_GU = { name: 'nameGu', type: 'text', optional: true } as const;
const SUPERVISOR = {
  name: 'supervisorId',
  type: 'record',
  kind: 'users',
  role: 'supervisor',
} as const;

export function describeKinds({ t, app, format }: Words): Descriptions {
  const placeOf = (
    village: AdminRecords['sheds']['villages'][number],
  ): string => `${format.name(village)} (${village.district})`;
  const shedOf = ({ shedName, shedNameGu }: AdminRecords['users']): string =>
    format.name({ name: shedName ?? '', nameGu: shedNameGu });

  return {
    villages: {
      labelOf: placeOf,
      columns: [
        { key: 'name', cell: (village) => village.name },
        { key: 'nameGu', cell: (village) => village.nameGu },
        { key: 'district', cell: (village) => village.district },
        { key: 'supervisorId', cell: (village) => village.supervisorName },
      ],
      fields: [
        NAME,
        NAME_GU,
        { name: 'district', type: 'text' },
        {
          ...SUPERVISOR,
          optional: true,
          picked: (village) =>
            one(village.supervisorId, village.supervisorName),
        },
      ],
    },

    sheds: {
      labelOf: (shed) => `${format.name(shed)} (${shed.code})`,
      columns: [
        { key: 'name', width: 170, cell: format.name },
        { key: 'code', width: 100, cell: (shed) => shed.code },
        {
          key: 'villageIds',
          width: 120,
          cell: (shed) => shed.villages.map(format.name).join(', '),
        },
        {
          key: 'cattleCount',
          width: 80,
          numeric: true,
          cell: (shed) => format.number(shed.cattleCount),
        },
        {
          key: 'capacity',
          width: 85,
          numeric: true,
          cell: (shed) => format.number(shed.capacity),
        },
        {
          key: 'place',
          width: 100,
          cell: ({ lat, lng }) =>
            `${format.number(lat, 4)}, ${format.number(lng, 4)}`,
        },
        { key: 'supervisorId', cell: (shed) => shed.supervisor.name },
      ],
      fields: [
        { name: 'code', type: 'text' },
        NAME,
        NAME_GU,
        {
          name: 'villageIds',
          type: 'record',
          kind: 'villages',
          many: true,
          picked: (shed) =>
            shed.villages.map((each) => ({
              id: each.id,
              label: placeOf(each),
            })),
        },
        { name: 'cattleCount', type: 'number' },
        { name: 'capacity', type: 'number' },
        { name: 'lat', type: 'number', hint: t('directory.hint.lat') },
        { name: 'lng', type: 'number', hint: t('directory.hint.lng') },
        {
          ...SUPERVISOR,
          hint: t('directory.hint.supervisor'),
          picked: (shed) => one(shed.supervisorId, shed.supervisor.name),
        },
      ],
    },

    'fodder-types': {
      labelOf: format.name,
      columns: [
        { key: 'nameEn', cell: (type) => type.nameEn },
        { key: 'nameGu', cell: (type) => type.nameGu },
        {
          key: 'category',
          cell: (type) => app(`status.category.${type.category}`),
        },
        { key: 'defaultUnit', cell: (type) => format.unit(type.defaultUnit) },
      ],
      fields: [
        { name: 'nameEn', type: 'text' },
        { name: 'nameGu', type: 'text' },
        {
          name: 'category',
          type: 'choice',
          options: FODDER_CATEGORIES.map((value) => ({
            value,
            label: app(`status.category.${value}`),
          })),
        },
        {
          name: 'defaultUnit',
          type: 'choice',
          options: UNITS.map((value) => ({ value, label: format.unit(value) })),
        },
      ],
    },

    vehicles: {
      labelOf: (vehicle) => vehicle.regNumber,
      columns: [
        { key: 'regNumber', width: 150, cell: (vehicle) => vehicle.regNumber },
        { key: 'vendorId', cell: (vehicle) => vehicle.vendorName },
        { key: 'type', width: 100, cell: (vehicle) => vehicle.type },
        {
          key: 'capacityKg',
          width: 100,
          numeric: true,
          cell: (vehicle) => format.number(vehicle.capacityKg),
        },
        { key: 'driverName', cell: (vehicle) => vehicle.driverName },
        {
          key: 'driverPhone',
          width: 155,
          cell: (vehicle) => formatPhone(vehicle.driverPhone),
        },
      ],
      fields: [
        { name: 'regNumber', type: 'text' },
        {
          name: 'vendorId',
          type: 'record',
          kind: 'users',
          role: 'vendor',
          picked: (vehicle) => one(vehicle.vendorId, vehicle.vendorName),
        },
        { name: 'type', type: 'text', hint: t('directory.hint.vehicleType') },
        { name: 'capacityKg', type: 'number' },
        { name: 'driverName', type: 'text' },
        { name: 'driverPhone', type: 'phone' },
      ],
    },

    users: {
      labelOf: (user) => `${user.name} (${formatPhone(user.phone)})`,
      columns: [
        { key: 'name', cell: (user) => user.name },
        { key: 'phone', width: 155, cell: (user) => formatPhone(user.phone) },
        {
          key: 'role',
          cell: ({ role, readOnly }) => {
            const name = app(`status.role.${role}`);
            return readOnly ? t('shell.readOnly', { name }) : name;
          },
        },
        { key: 'shedId', cell: shedOf },
      ],
      fields: [
        NAME,
        { name: 'phone', type: 'phone', hint: t('directory.hint.phone') },
        {
          name: 'role',
          type: 'choice',
          options: ROLES.map((value) => ({
            value,
            label: app(`status.role.${value}`),
          })),
        },
        {
          name: 'shedId',
          type: 'record',
          kind: 'sheds',
          appliesTo: ({ role }) => role === 'cowshed',
          picked: (user) => one(user.shedId, shedOf(user)),
        },
        {
          name: 'readOnly',
          type: 'flag',
          appliesTo: ({ role }) => role === 'admin',
        },
      ],
    },
  };
}
