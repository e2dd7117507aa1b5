// Finds stored records by what people know of them.
import type { Transaction } from '../database/database';
import { type Cell, code, nameKey, phone, text, wordKey } from './cells';
import { CellError } from './problems';

interface Known {
  id: string;
  active: boolean;
}

/** Records by key. Several may share one. */
export class Lookup {
  private readonly byKey = new Map<string, Set<Known>>();

  static of<Kept extends Known>(
    records: Kept[],
    keysOf: (record: Kept) => string[],
  ): Lookup {
    const lookup = new Lookup();
    for (const record of records)
      for (const key of keysOf(record))
        lookup.byKey.set(key, (lookup.byKey.get(key) ?? new Set()).add(record));
    return lookup;
  }

  /** The id of the one record with this key. An active record hides its deactivated namesakes. */
  find(key: string, typed?: string): string | undefined {
    const all = [...(this.byKey.get(key) ?? [])];
    const active = all.filter((record) => record.active);
    const matches = active.length > 0 ? active : all;
    if (matches.length > 1) throw new CellError('many_matches', typed);
    return matches[0]?.id;
  }
}

function matched(id: string | undefined, typed?: string): string {
  if (!id) throw new CellError('no_match', typed);
  return id;
}

export async function userByPhone(
  tx: Transaction,
): Promise<(cell: Cell) => string> {
  const users = Lookup.of(
    await tx.user.findMany({ select: { id: true, active: true, phone: true } }),
    (user) => [user.id, user.phone],
  );
  return (cell) => matched(users.find(text(cell)) ?? users.find(phone(cell)));
}

export async function shedByCode(
  tx: Transaction,
): Promise<(cell: Cell) => string> {
  const sheds = Lookup.of(
    await tx.shed.findMany({ select: { id: true, active: true, code: true } }),
    (shed) => [nameKey(shed.id), nameKey(shed.code)],
  );
  return (cell) => matched(sheds.find(nameKey(code(cell))));
}

/** Reads "Rampur; Vasna (Anand)". A village with no district of its own is in the row's. */
export async function villagesByName(
  tx: Transaction,
): Promise<(cell: Cell, district: Cell) => string[]> {
  const all = await tx.village.findMany();
  const namesOf = ({ name, nameGu }: (typeof all)[number]): string[] =>
    nameGu ? [name, nameGu] : [name];
  const byName = Lookup.of(all, (village) => namesOf(village).map(wordKey));
  const byPlace = Lookup.of(all, (village) => [
    wordKey(village.id),
    ...namesOf(village).map((name) => wordKey(name + village.district)),
  ]);

  function idsIn(typed: string, district: string): string[] {
    const key = wordKey(typed);
    const id =
      (district
        ? byPlace.find(key + wordKey(district), typed)
        : byName.find(key, typed)) ?? byPlace.find(key, typed);
    // A comma parts villages only where it does not join one to its district.
    return !id && typed.includes(',')
      ? listed(typed.split(','), district)
      : [matched(id, typed)];
  }
  const listed = (names: string[], district: string): string[] =>
    names
      .map(text)
      .filter(Boolean)
      .flatMap((name) => idsIn(name, district));

  return (cell, district) =>
    listed(String(cell).split(/[;|\n]/), text(district));
}
