import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { UNDERWAY_STATUSES } from '#rules/transitions';
import type { Caller } from '../access/caller';
import { visible } from '../access/visibility';
import { Changes } from '../changes/changes.service';
import { type Allowance, RateLimits } from '../changes/rate-limits.service';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { newId } from '../database/ids';
import { Lifecycle } from '../deliveries/lifecycle.service';
import { aboutDelivery, EventLog } from '../events/event-log.service';
import type { Photo } from '../generated/mysql/client';
import {
  ApiError,
  found,
  invalidInput,
  refuseProblems,
} from '../http/api-error';
import { cleanImage } from './images';
import type { PhotoBody, StoredPhotoDto } from './dto/photo.dto';
import { PhotoStore } from './photo-store';

const SCREENSHOTS_PER_USER: Allowance = {
  name: 'screenshot',
  times: 60,
  perMinutes: 60,
};
const PROOF_FIELDS = ['deliveryId', 'lat', 'lng', 'takenAt'] as const;

type NewPhoto = Pick<
  Photo,
  'id' | 'ownerId' | 'storageKey' | 'digest' | 'createdAt'
>;

@Injectable()
export class PhotosService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly events: EventLog,
    private readonly lifecycle: Lifecycle,
    private readonly limits: RateLimits,
    private readonly store: PhotoStore,
  ) {}

  async upload(
    caller: Caller,
    body: PhotoBody,
    upload?: Buffer,
  ): Promise<StoredPhotoDto> {
    if (body.kind !== 'screenshot') {
      if (caller.role !== 'vendor') throw new ApiError('forbidden');
      refuseProblems(
        Object.fromEntries(
          PROOF_FIELDS.map((field) => [
            field,
            body[field] === undefined ? 'required' : undefined,
          ]),
        ),
      );
    }
    if (!upload) throw invalidInput({ file: 'required' });

    const image = await cleanImage(upload);
    const id = newId();
    const digest = createHash('sha256').update(upload).digest('hex');
    const photo = {
      id,
      ownerId: caller.id,
      storageKey: `${this.clock.today()}/${id}.jpg`,
      digest,
      createdAt: this.clock.now(),
    };
    try {
      await this.store.write(photo.storageKey, image);
      const keptId = await (body.kind === 'screenshot'
        ? this.keepScreenshot(caller, photo)
        : this.keepProof(caller, photo, body));
      return await this.db.client.photo.findUniqueOrThrow({
        where: { id: keptId },
        select: { id: true, storageKey: true },
      });
    } finally {
      // After a refusal or a replay. Only the database knows whether a failed commit took.
      if (!(await this.db.client.photo.count({ where: { id } })))
        await this.store.remove(photo.storageKey);
    }
  }

  /** A proof photo goes with its delivery. A screenshot is for its sender and for admins. */
  async storageKeyOf(caller: Caller, id: string): Promise<string> {
    const { storageKey, ownerId, delivery } = found(
      await this.db.client.photo.findUnique({
        where: { id },
        select: {
          storageKey: true,
          ownerId: true,
          delivery: {
            select: { shedId: true, supervisorId: true, vendorId: true },
          },
        },
      }),
    );
    if (delivery) visible(caller, delivery);
    else if (ownerId !== caller.id && caller.role !== 'admin')
      throw new ApiError('forbidden');
    return storageKey;
  }

  private keepScreenshot(caller: Caller, photo: NewPhoto): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      await this.limits.spend(tx, SCREENSHOTS_PER_USER, caller.id);
      await tx.photo.create({ data: { ...photo, kind: 'screenshot' } });
      return photo.id;
    });
  }

  /** A retake replaces the delivery's photo; the earlier one stays on record. */
  private keepProof(
    caller: Caller,
    photo: NewPhoto,
    body: PhotoBody,
  ): Promise<string> {
    return this.lifecycle.change(
      caller,
      found(body.deliveryId),
      async (tx, delivery) => {
        if (!UNDERWAY_STATUSES.includes(delivery.status))
          throw new ApiError('illegal_transition');
        await tx.photo.create({ data: { ...photo, ...body } });
        const column = body.kind === 'fodder' ? 'fodderPhotoId' : 'billPhotoId';
        // An upload that timed out on the phone can arrive after its retake.
        const newer = await tx.photo.count({
          where: { id: delivery[column] ?? '', takenAt: { gt: body.takenAt } },
        });
        if (!newer)
          await tx.delivery.update({
            where: { id: delivery.id },
            data: { [column]: photo.id },
          });
        const detail = { kind: body.kind, photoId: photo.id };
        await this.events.record(tx, caller, aboutDelivery(delivery), {
          type: 'photo_taken',
          occurredAt: body.takenAt,
          detail,
        });
        return photo.id;
      },
    );
  }
}
