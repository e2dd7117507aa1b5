import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database';
import type { FodderTypeBody } from '../directory/dto/fodder-type.dto';
import type { UserBody } from '../directory/dto/user.dto';
import { FodderTypesService } from '../directory/fodder-types.service';
import { ShedsService } from '../directory/sheds.service';
import { UsersService } from '../directory/users.service';
import { VehiclesService } from '../directory/vehicles.service';
import { VillagesService } from '../directory/villages.service';

const FODDER_TYPES: FodderTypeBody[] = [
  { nameEn: 'Makai', nameGu: 'મકાઈ', category: 'green', defaultUnit: 'kg' },
  { nameEn: 'Gajar', nameGu: 'ગાજર', category: 'green', defaultUnit: 'kg' },
  { nameEn: 'Bajra', nameGu: 'બાજરી', category: 'dry', defaultUnit: 'kg' },
  { nameEn: 'Jowar', nameGu: 'જુવાર', category: 'dry', defaultUnit: 'kg' },
];

export const SAMPLE_USERS = {
  cowshed: { role: 'cowshed', name: 'Sample Keeper', phone: '+919000000001' },
  supervisor: {
    role: 'supervisor',
    name: 'Sample Supervisor',
    phone: '+919000000002',
  },
  vendor: {
    role: 'vendor',
    name: 'Sample Fodder Traders',
    phone: '+919000000003',
  },
  admin: { role: 'admin', name: 'Sample Admin', phone: '+919000000004' },
} satisfies Record<string, UserBody>;

/** What an empty database is given. */
@Injectable()
export class StartingRecords {
  constructor(
    private readonly fodderTypes: FodderTypesService,
    private readonly sheds: ShedsService,
    private readonly users: UsersService,
    private readonly vehicles: VehiclesService,
    private readonly villages: VillagesService,
  ) {}

  async addFodderTypes(tx: Transaction): Promise<void> {
    for (const fodderType of FODDER_TYPES)
      await this.fodderTypes.create(tx, fodderType);
  }

  /** A made-up directory for a trial. It has no request or delivery. */
  async addSamples(tx: Transaction): Promise<void> {
    await this.users.create(tx, SAMPLE_USERS.admin);
    const supervisorId = await this.users.create(tx, SAMPLE_USERS.supervisor);
    const vendorId = await this.users.create(tx, SAMPLE_USERS.vendor);
    await this.vehicles.create(tx, {
      vendorId,
      regNumber: 'GJ 00 AA 0001',
      type: 'Tempo',
      capacityKg: 2000,
      driverName: 'Sample Driver',
      driverPhone: '+919000000005',
    });

    const village = (name: string, nameGu: string): Promise<string> =>
      this.villages.create(tx, {
        name,
        nameGu,
        district: 'Sample District',
        supervisorId,
      });
    const shedId = await this.sheds.create(tx, {
      code: 'SAMPLE-1',
      name: 'Kamdhenu Gaushala',
      nameGu: 'કામધેનુ ગૌશાળા',
      villageIds: [await village('Gokulpur', 'ગોકુલપુર')],
      cattleCount: 80,
      capacity: 100,
      lat: 23.0225,
      lng: 72.5714,
      supervisorId,
    });
    await this.sheds.create(tx, {
      code: 'SAMPLE-2',
      name: 'Surabhi Gaushala',
      nameGu: 'સુરભિ ગૌશાળા',
      villageIds: [
        await village('Nandgam', 'નંદગામ'),
        await village('Madhuvan', 'મધુવન'),
      ],
      cattleCount: 140,
      capacity: 150,
      lat: 23.1102,
      lng: 72.4986,
      supervisorId,
    });
    await this.users.create(tx, { ...SAMPLE_USERS.cowshed, shedId });
  }
}
