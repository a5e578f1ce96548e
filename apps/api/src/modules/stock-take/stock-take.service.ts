import { stockTakes } from '@latchway/db/schema/fobs';
import { keys } from '@latchway/db/schema/keys';
import { properties } from '@latchway/db/schema/properties';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  finishStockTake,
  StockLine,
  StockTake,
  StockTakeSummary,
} from '@latchway/shared/contracts/stock-take';
import { stockFinding, type StockFinding } from '@latchway/shared/rules/stock-take';
import { Injectable } from '@nestjs/common';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { forbidden, found } from '../../infra/http/refusal.ts';

const HISTORY_LENGTH = 50;

const { differences, ...counts } = getTableColumns(stockTakes);
const SUMMARY = { ...counts, takenBy: users.name };

const withIsoTimes = <Row extends { startedAt: Date; finishedAt: Date }>(row: Row) => ({
  ...row,
  startedAt: row.startedAt.toISOString(),
  finishedAt: row.finishedAt.toISOString(),
});

@Injectable()
export class StockTakeService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async finish(
    { orgId, userId }: Caller,
    count: InputOf<typeof finishStockTake>,
  ): Promise<StockTake> {
    if (!orgId) throw forbidden();
    const finishedAt = this.clock.now();
    const startedAt = Math.min(Date.parse(count.startedAt), finishedAt.getTime());
    const seenKeys = new Set(count.keyIds.map((id) => id.toLowerCase()));
    const unknownFobs = new Set(count.fobUids);

    const lines: Record<StockFinding, StockLine[]> = {
      found: [],
      missing: [],
      unexpected: [],
      away: [],
    };
    for (const { fobUid, movedAt, ...line } of await this.keysOf(orgId)) {
      const wasTapped = fobUid !== null && unknownFobs.delete(fobUid);
      const key = { status: line.status, movedAt: movedAt?.getTime() ?? null };
      const finding = stockFinding(key, wasTapped || seenKeys.has(line.keyId), startedAt);
      lines[finding].push({ ...line, hasFob: fobUid !== null });
    }

    const { missing, unexpected } = lines;
    const saved = await this.db.orm
      .insert(stockTakes)
      .values({
        tenantId: orgId,
        userId,
        startedAt: new Date(startedAt),
        finishedAt,
        foundCount: lines.found.length,
        missingCount: missing.length,
        unexpectedCount: unexpected.length + unknownFobs.size,
        differences: { missing, unexpected, unknownFobs: [...unknownFobs] },
      })
      .returning({ id: stockTakes.id });
    return this.get(found(saved).id);
  }

  async list(): Promise<StockTakeSummary[]> {
    const rows = await this.db.orm
      .select(SUMMARY)
      .from(stockTakes)
      .leftJoin(users, eq(users.id, stockTakes.userId))
      .orderBy(desc(stockTakes.finishedAt))
      .limit(HISTORY_LENGTH);
    return rows.map(withIsoTimes);
  }

  async get(id: string): Promise<StockTake> {
    const row = found(
      await this.db.orm
        .select({ ...SUMMARY, differences })
        .from(stockTakes)
        .leftJoin(users, eq(users.id, stockTakes.userId))
        .where(eq(stockTakes.id, id)),
    );
    return { ...withIsoTimes(row), ...row.differences };
  }

  private keysOf(orgId: string) {
    const { id: keyId, label, hook, status, fobUid, movedAt } = keys;
    return this.db.orm
      .select({ keyId, label, hook, status, fobUid, movedAt, propertyName: properties.name })
      .from(keys)
      .innerJoin(properties, eq(properties.id, keys.propertyId))
      .where(eq(keys.tenantId, orgId))
      .orderBy(sql`natural_order(${hook})`, properties.name, keys.sortLabel);
  }
}
