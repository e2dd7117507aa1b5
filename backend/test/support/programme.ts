import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import { dayOf } from '#rules/days';
import { Actor, ok } from './actor';

export const ADMIN_PHONE = '+919999900000';

export const newPhone = () => `+918${String(randomInt(1e9)).padStart(9, '0')}`;

/** A small JPEG unlike any other. */
export function picture() {
  const noise = {
    type: 'gaussian',
    mean: randomInt(60, 200),
    sigma: 30,
  } as const;
  return sharp({
    create: { width: 64, height: 48, channels: 3, background: 'black', noise },
  })
    .jpeg()
    .toBuffer();
}

/** Sets a running server up through its API, as its users would. */
export abstract class Programme {
  private adminActor;

  constructor(readonly url: string) {}

  /** Runs `send`, and gives the sign-in code that it made the server send. */
  abstract codeSentBy(
    phone: string,
    send: () => Promise<unknown>,
  ): Promise<string>;
  abstract now(): Date;

  today() {
    return dayOf(this.now());
  }

  get stranger() {
    return new Actor(this.url);
  }

  async signIn(phone) {
    const code = await this.codeSentBy(phone, () =>
      ok(this.stranger.post('/auth/otp/request', { phone })),
    );
    const { token, user } = await ok(
      this.stranger.post('/auth/otp/verify', { phone, code }),
    );
    return new Actor(this.url, token, user);
  }

  admin(): Promise<Actor> {
    return (this.adminActor ??= this.signIn(ADMIN_PHONE));
  }

  /** After the clock has moved by more than a token's life. */
  forgetAdmin() {
    this.adminActor = undefined;
  }

  async create(kind, body) {
    return ok((await this.admin()).post(`/admin/${kind}`, body));
  }

  async newUser(role, more = {}) {
    const { phone } = await this.create('users', {
      phone: newPhone(),
      name: `Test ${role}`,
      role,
      ...more,
    });
    return this.signIn(phone);
  }

  /** A shed with people of its own. Pass `supervisor`, `vendor` or `village` to share them, `shed` for its fields. */
  async newTeam(shared: any = {}) {
    const supervisor = shared.supervisor ?? (await this.newUser('supervisor'));
    const vendor = shared.vendor ?? (await this.newUser('vendor'));
    const village =
      shared.village ??
      (await this.create('villages', {
        name: 'Rampur',
        nameGu: 'રામપુર',
        district: 'Kheda',
        supervisorId: supervisor.id,
      }));
    const shed = await this.create('sheds', {
      code: `S-${randomInt(1e9)}`,
      name: 'Gopal Gaushala',
      nameGu: 'ગોપાલ ગૌશાળા',
      villageIds: [village.id],
      cattleCount: 40,
      capacity: 60,
      lat: 22.75,
      lng: 72.68,
      supervisorId: supervisor.id,
      ...shared.shed,
    });
    const keeper = await this.newUser('cowshed', { shedId: shed.id });
    const vehicle = await this.create('vehicles', {
      vendorId: vendor.id,
      regNumber: `GJ 07 AB ${randomInt(1e5, 1e6)}`,
      type: 'Tempo',
      capacityKg: 1500,
      driverName: 'Test driver',
      driverPhone: newPhone(),
    });
    const fodder = Object.fromEntries(
      (await keeper.all('/fodder-types')).map((type) => [type.nameEn, type]),
    );
    return new Team(
      this,
      supervisor,
      vendor,
      keeper,
      shed,
      village,
      vehicle,
      fodder,
    );
  }
}

const STEPS = [
  'scheduled',
  'in_progress',
  'out_for_delivery',
  'photographed',
  'delivered',
  'verified',
];

export class Team {
  constructor(
    readonly programme: Programme,
    readonly supervisor: Actor,
    readonly vendor: Actor,
    readonly keeper: Actor,
    readonly shed: any,
    readonly village: any,
    readonly vehicle: any,
    /** By English name. */
    readonly fodder: any,
  ) {}

  /** 50 kg of Bajra, once, today. */
  requestBody(fields: any = {}) {
    const startDate = fields.startDate ?? this.programme.today();
    return {
      fodderTypeId: this.fodder.Bajra.id,
      quantity: 50,
      unit: 'kg',
      frequency: 'daily',
      startDate,
      endDate: startDate,
      ...fields,
    };
  }

  request(fields = {}) {
    return ok(this.keeper.post('/requests', this.requestBody(fields)));
  }

  approve({ id, version }) {
    return this.supervisor.post(`/requests/${id}/decision`, {
      decision: 'approve',
      vendorId: this.vendor.id,
      version,
    });
  }

  /** An approved request's deliveries as the shed sees them, with their codes. */
  async schedule(fields = {}) {
    const request = await this.request(fields);
    await ok(this.approve(request));
    return this.keeper.all('/deliveries', { requestId: request.id });
  }

  setStatus({ id }, status, more = {}) {
    return this.vendor.post(`/deliveries/${id}/status`, { status, ...more });
  }

  async sendPhoto({ id }, kind, { file = undefined, ...fields }: any = {}) {
    const place = {
      lat: this.shed.lat,
      lng: this.shed.lng,
      takenAt: this.programme.now().toISOString(),
    };
    return this.vendor.upload('/photos', file ?? (await picture()), {
      deliveryId: id,
      kind,
      ...place,
      ...fields,
    });
  }

  enterCode({ id, code, quantity }, more = {}) {
    return this.vendor.post(`/deliveries/${id}/verify-code`, {
      code,
      receivedQuantity: quantity,
      ...more,
    });
  }

  review({ id }, outcome, more = {}) {
    return this.supervisor.post(`/deliveries/${id}/verification`, {
      outcome,
      ...more,
    });
  }

  /** Takes a scheduled delivery up to one of STEPS. */
  async advance(
    delivery,
    step,
    { receivedQuantity = delivery.quantity, photo = {} } = {},
  ) {
    const reaches = (other) => STEPS.indexOf(step) >= STEPS.indexOf(other);
    if (reaches('in_progress')) {
      await ok(this.vendor.post(`/vehicles/${this.vehicle.id}/activate`));
      await ok(this.setStatus(delivery, 'in_progress'));
    }
    if (reaches('out_for_delivery'))
      await ok(this.setStatus(delivery, 'out_for_delivery'));
    if (reaches('photographed'))
      for (const kind of ['fodder', 'bill'])
        await ok(this.sendPhoto(delivery, kind, photo));
    if (reaches('delivered'))
      await ok(this.enterCode(delivery, { receivedQuantity }));
    if (reaches('verified')) await ok(this.review(delivery, 'verified'));
    return {
      ...(await ok(this.supervisor.get(`/deliveries/${delivery.id}`))),
      code: delivery.code,
    };
  }

  /** A new delivery for today, at one of STEPS, with its code. */
  async delivery(
    step = 'scheduled',
    { receivedQuantity = undefined, photo = {}, ...fields }: any = {},
  ) {
    const [delivery] = await this.schedule(fields);
    return this.advance(delivery, step, { receivedQuantity, photo });
  }
}

export const wrongCode = ({ code }) =>
  String((Number(code) + 1) % 1e6).padStart(6, '0');
