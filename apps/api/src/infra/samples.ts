import { loadedSamples } from '@latchway/db/schema/system';
import { Injectable } from '@nestjs/common';
import { Database } from './database/database.ts';

/** Sample data for local use. Each set loads once in a database's life. */
@Injectable()
export class Samples {
  private readonly sets: { name: string; order: number; load: () => Promise<unknown> }[] = [];

  constructor(private readonly db: Database) {}

  /** `load` runs as the system, in a transaction, after the sets with a lower `order`. */
  add(name: string, order: number, load: () => Promise<unknown>): void {
    this.sets.push({ name, order, load });
  }

  async load(): Promise<void> {
    for (const { name, load } of this.sets.toSorted((a, b) => a.order - b.order)) {
      await this.db.inBackground(() =>
        this.db.transaction(async () => {
          const claimed = await this.db.orm
            .insert(loadedSamples)
            .values({ name })
            .onConflictDoNothing()
            .returning();
          if (claimed.length > 0) await load();
        }),
      );
    }
  }
}
