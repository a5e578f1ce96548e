import { loadedSamples } from '@latchway/db/schema/system';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database } from './database/database.ts';

/** Both steps run as the system, in a transaction, after those of sets with a lower `order`. */
interface SampleSet {
  name: string;
  order: number;
  load(): Promise<unknown>;
  /** Makes the set harmless in a local database that has gone live. */
  retire(): Promise<unknown>;
}

/** Sample data for local use. Each set loads once, and retires once, in a database's life. */
@Injectable()
export class Samples {
  private readonly sets: SampleSet[] = [];

  constructor(private readonly db: Database) {}

  add(set: SampleSet): void {
    this.sets.push(set);
  }

  load(): Promise<void> {
    return this.once('load', (name) =>
      this.db.orm.insert(loadedSamples).values({ name }).onConflictDoNothing().returning(),
    );
  }

  retire(): Promise<void> {
    return this.once('retire', (name) =>
      this.db.orm
        .update(loadedSamples)
        .set({ isRetired: true })
        .where(and(eq(loadedSamples.name, name), eq(loadedSamples.isRetired, false)))
        .returning(),
    );
  }

  private async once(
    step: 'load' | 'retire',
    claim: (name: string) => Promise<unknown[]>,
  ): Promise<void> {
    for (const set of this.sets.toSorted((a, b) => a.order - b.order)) {
      await this.db.inBackground(() =>
        this.db.transaction(async () => {
          if ((await claim(set.name)).length > 0) await set[step]();
        }),
      );
    }
  }
}
