import { Injectable } from '@nestjs/common';
import { fromMilli } from '#rules/quantities';
import { Clock } from '../config/clock';
import type { Transaction } from '../database/database';
import { newId } from '../database/ids';
import type { Delivery, FodderRequest } from '../generated/mysql/client';
import type { Facts, TemplateName } from './wording';

export type Party = 'shed' | 'supervisor' | 'vendor';

/** Writes notifications in the transaction of the change that they announce. */
@Injectable()
export class Notifier {
  constructor(private readonly clock: Clock) {}

  async tell(
    tx: Transaction,
    userIds: string[],
    template: TemplateName,
    refId: string,
    facts: Facts,
  ): Promise<void> {
    const shared = {
      template,
      refId,
      facts: JSON.stringify(facts),
      createdAt: this.clock.now(),
    };
    await tx.notification.createMany({
      data: userIds.map((userId) => ({ id: newId(), userId, ...shared })),
    });
  }

  /** Tells the parties to a request or delivery; `more` overrides the facts taken from it. */
  async announce(
    tx: Transaction,
    parties: Party[],
    template: TemplateName,
    about: FodderRequest | Delivery,
    more: Facts = {},
  ): Promise<void> {
    const { keepers, ...shed } = await tx.shed.findUniqueOrThrow({
      where: { id: about.shedId },
      select: {
        name: true,
        nameGu: true,
        keepers: { where: { active: true }, select: { id: true } },
      },
    });
    const fodder = await tx.fodderType.findUniqueOrThrow({
      where: { id: about.fodderTypeId },
    });
    const users: Record<Party, string[]> = {
      shed: keepers.map((keeper) => keeper.id),
      supervisor: [about.supervisorId],
      vendor: about.vendorId ? [about.vendorId] : [],
    };
    await this.tell(
      tx,
      parties.flatMap((party) => users[party]),
      template,
      about.id,
      {
        shed,
        fodder: { name: fodder.nameEn, nameGu: fodder.nameGu },
        amount: { quantity: fromMilli(about.quantityMilli), unit: about.unit },
        day: 'scheduledDate' in about ? about.scheduledDate : about.startDate,
        ...more,
      },
    );
  }
}
