import { stores } from '@latchway/db/schema/stores';
import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import type { importStores } from '@latchway/shared/contracts/network';
import type { Translate } from '@latchway/shared/contracts/validation';
import { readStoreRow, type ImportedStore } from '@latchway/shared/rules/store-rows';
import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { FieldRefusal } from '../../infra/http/refusal.ts';
import { InvitationsService } from '../invitations/invitations.service.ts';
import { PlacesService } from '../places/places.service.ts';
import { StoresService, type StoreDraft } from '../stores/stores.service.ts';

type Import = InputOf<typeof importStores>;
type Outcome = OutputOf<typeof importStores>;

interface Accepted {
  row: number;
  draft: StoreDraft;
  partnerEmail?: string;
}

const identityOf = ({ name, address }: Pick<StoreDraft, 'name' | 'address'>): string =>
  `${name}\n${address}`;

@Injectable()
export class StoreImportService {
  constructor(
    private readonly db: Database,
    private readonly invitations: InvitationsService,
    private readonly places: PlacesService,
    private readonly stores: StoresService,
  ) {}

  /** A bad row is reported and the rest go in. A store that exists is skipped, so a file can be sent again. */
  async import(caller: Caller, { rows, preview }: Import, t: Translate): Promise<Outcome> {
    const { accepted, errors } = await this.read(rows, t);
    const known = await this.existing(accepted);
    const fresh = accepted.filter(({ row, draft }) => {
      const isNew = !known.has(identityOf(draft));
      known.add(identityOf(draft));
      if (!isNew) errors.push({ row, reason: t('network:import.duplicate') });
      return isNew;
    });
    if (!preview && fresh.length > 0) await this.open(caller, fresh);
    return { created: fresh.length, errors: errors.sort((a, b) => a.row - b.row) };
  }

  private async read(rows: Import['rows'], t: Translate) {
    const accepted: Accepted[] = [];
    const errors: Outcome['errors'] = [];
    for (const { row, values } of rows) {
      const reject = (column: string, reason: string) =>
        errors.push({
          row,
          reason: t('network:import.cell', { column: t(`admin:field.${column}`), reason }),
        });
      const read = readStoreRow(values, t);
      if (!('store' in read)) {
        reject(read.column, read.reason);
        continue;
      }
      try {
        accepted.push({
          row,
          draft: await this.draft(read.store),
          partnerEmail: read.store.partnerEmail,
        });
      } catch (error) {
        if (!(error instanceof FieldRefusal)) throw error;
        reject(error.field, t(error.textKey, error.values));
      }
    }
    return { accepted, errors };
  }

  /** Nobody looks at a map here, so swapped columns or a lost minus sign must be caught. */
  private async draft(store: ImportedStore): Promise<StoreDraft> {
    const country = store.country ?? (await this.places.describe(store)).country ?? '';
    const draft = await this.stores.draft({ ...store, country });
    if (await this.places.isInReachOf(draft.country, draft)) return draft;
    throw new FieldRefusal('position', 'network:import.elsewhere', { country });
  }

  /** The lock makes a second import of the same file wait, and then find these stores. */
  private async existing(accepted: Accepted[]): Promise<Set<string>> {
    await this.db.query({ text: `select pg_advisory_xact_lock(hashtext('store import'))` });
    const names = accepted.map(({ draft }) => draft.name);
    const rows = await this.db.orm
      .select({ name: stores.name, address: stores.address })
      .from(stores)
      .where(inArray(stores.name, names));
    return new Set(rows.map(identityOf));
  }

  private async open(caller: Caller, fresh: Accepted[]): Promise<void> {
    const made = await this.stores.create(fresh.map(({ draft }) => draft));
    const ids = new Map(made.map((store) => [identityOf(store), store.id]));
    for (const { draft, partnerEmail: email } of fresh) {
      if (email)
        await this.invitations.invite(caller, {
          email,
          role: 'partner',
          storeId: ids.get(identityOf(draft)),
        });
    }
  }
}
