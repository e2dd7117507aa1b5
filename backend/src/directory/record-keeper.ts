import type { Database, Transaction } from '../database/database';
import { newId } from '../database/ids';
import { ApiError, found } from '../http/api-error';
import { lockedRecords, type Model, type Records, updateRows } from './batches';
import type { ActiveChange } from './dto/directory.dto';

export type Fields<Body> = Partial<Body> & ActiveChange;

/** With no id it creates a record, and `fields` is a whole body. */
export interface Edit<Body> {
  id?: string;
  fields: Fields<Body>;
}

/** A record as it is, unless it is new, and as it would be. */
export interface Draft<Kept, Body = unknown> {
  before: Kept | undefined;
  after: Kept;
  fields: Fields<Body>;
}

export interface Saved {
  id: string;
  outcome: 'created' | 'updated' | 'unchanged';
}

/** Throws an ApiError if the draft breaks a rule. */
export type Check<Kept, Body> = (draft: Draft<Kept, Body>) => void;

function differences<Kept extends object>({
  before,
  after,
}: Draft<Kept>): Partial<Kept> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([column, value]) => before?.[column as keyof Kept] !== value,
    ),
  ) as Partial<Kept>;
}

/** True if the record is stored already, and one of these columns changes. */
export function changes<Kept>(
  { before, after }: Draft<Kept>,
  ...columns: (keyof Kept)[]
): boolean {
  return !!before && columns.some((name) => before[name] !== after[name]);
}

export function deactivates(draft: Draft<{ active: boolean }>): boolean {
  return changes(draft, 'active') && !draft.after.active;
}

export function idsOf(drafts: Draft<{ id: string }>[]): string[] {
  return drafts.map(({ after }) => after.id);
}

/**
 * How every directory record is written. A form saves one edit and an import
 * a batch of them, so both meet the same rules.
 */
export abstract class RecordKeeper<Name extends Model, Body> {
  protected constructor(
    protected readonly db: Database,
    private readonly model: Name,
    /** What a new record has where its body says nothing. */
    private readonly defaults: Partial<Records[Name]> = {},
  ) {}

  /** Reads what the rules need to know about all the drafts, and gives the check of one. */
  protected abstract checkFor(
    tx: Transaction,
    drafts: Draft<Records[Name], Body>[],
  ): Promise<Check<Records[Name], Body>>;

  /** What must be stored before the accepted drafts are, and after. */
  protected beforeWrite?(
    tx: Transaction,
    drafts: Draft<Records[Name], Body>[],
  ): Promise<void>;
  protected afterWrite?(
    tx: Transaction,
    drafts: Draft<Records[Name], Body>[],
  ): Promise<void>;

  protected merge(record: Records[Name], fields: Fields<Body>): Records[Name] {
    return { ...record, ...fields };
  }

  create(tx: Transaction, body: Body & object): Promise<string> {
    return this.saveOne(tx, { fields: body });
  }

  update(tx: Transaction, id: string, fields: Fields<Body>): Promise<string> {
    return this.saveOne(tx, { id, fields });
  }

  /**
   * Writes the edits that pass, and answers for each in order. No two may be
   * of the same record, or claim the same phone, code or vehicle number.
   */
  async save(
    tx: Transaction,
    edits: Edit<Body>[],
  ): Promise<(Saved | ApiError)[]> {
    const drafts = await this.draftsOf(tx, edits);
    const changed = new Set(
      drafts.filter((draft) => Object.keys(differences(draft)).length > 0),
    );
    const check = await this.checkFor(tx, [...changed]);

    const accepted: typeof drafts = [];
    const answers = drafts.map((draft): Saved | ApiError => {
      const { id } = draft.after;
      if (!changed.has(draft)) return { id, outcome: 'unchanged' };
      try {
        check(draft);
      } catch (error) {
        if (error instanceof ApiError) return error;
        throw error;
      }
      accepted.push(draft);
      return { id, outcome: draft.before ? 'updated' : 'created' };
    });
    await this.write(tx, accepted);
    return answers;
  }

  private async saveOne(tx: Transaction, edit: Edit<Body>): Promise<string> {
    const [answer] = await this.save(tx, [edit]);
    if (answer instanceof ApiError) throw answer;
    return found(answer).id;
  }

  private async draftsOf(
    tx: Transaction,
    edits: Edit<Body>[],
  ): Promise<Draft<Records[Name], Body>[]> {
    const ids = edits.map(({ id }) => id);
    const stored = await lockedRecords(this.db, tx, this.model, ids);
    return edits.map(({ id, fields }) => {
      const before = id === undefined ? undefined : found(stored.get(id));
      const start = before ?? { id: newId(), active: true, ...this.defaults };
      return {
        before,
        after: this.merge(start as Records[Name], fields),
        fields,
      };
    });
  }

  private async write(
    tx: Transaction,
    drafts: Draft<Records[Name], Body>[],
  ): Promise<void> {
    await this.beforeWrite?.(tx, drafts);
    const data = drafts
      .filter(({ before }) => !before)
      .map(({ after }) => after);
    await this.db.insert(tx, this.model, data);
    await updateRows(
      tx,
      this.model,
      drafts
        .filter(({ before }) => before)
        .map((draft) => ({ id: draft.after.id, data: differences(draft) })),
    );
    await this.afterWrite?.(tx, drafts);
  }
}
