import { notices } from '@latchway/db/schema/messages';
import type { LiveMessage, Notice } from '@latchway/shared/contracts/live';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import type { Response } from 'express';
import { MINUTE, SECOND } from '../clock.ts';
import { Database, SIGNAL_CHANNEL } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { Log } from '../log.ts';
import { tooManyRequests } from '../security/limits.ts';
import type { FreshNotice, Signal } from './live.ts';

const MOST_REPLAYED = 50;
const MOST_STREAMS_A_SESSION = 20;
const HEARTBEAT = 20 * SECOND;
// Connecting again checks the session again.
const LIFETIME = 30 * MINUTE;
const MOST_UNSENT_BYTES = 1 << 20;

export const toNotice = (row: typeof notices.$inferSelect): Notice => {
  const { id, sequence, kind, title, body, link, createdAt } = row;
  return { id, sequence, kind, title, body, link, createdAt: createdAt.toISOString() };
};

/** This instance's open event streams. */
@Injectable()
export class Streams {
  private readonly all = new Set<Response>();
  private readonly byAudience = new Map<string, Set<Response>>();
  private heartbeat: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  get count(): number {
    return this.all.size;
  }

  async start(): Promise<void> {
    await this.db.engine.listen(SIGNAL_CHANNEL, {
      onMessage: (payload) => this.dispatch(payload),
      // Clients catch up when they connect again.
      onGap: () => this.endAll(),
    });
    this.heartbeat = setInterval(
      () => this.all.forEach((stream) => write(stream, ':\n\n')),
      HEARTBEAT,
    );
  }

  stop(): void {
    clearInterval(this.heartbeat);
    this.endAll();
  }

  async open(caller: Caller, after: number | undefined, stream: Response): Promise<void> {
    if (stream.destroyed) return;
    if (this.streamsOf(caller.credential.id).size >= MOST_STREAMS_A_SESSION)
      throw tooManyRequests();
    stream.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
    this.join(stream, [
      caller.credential.id,
      caller.userId,
      ...caller.tenantIds,
      ...caller.storeIds,
      ...caller.roles,
    ]);

    const missed = await this.db.orm
      .select()
      .from(notices)
      .where(and(eq(notices.userId, caller.userId), gt(notices.sequence, after ?? 0)))
      .orderBy(desc(notices.sequence))
      .limit(after === undefined ? 1 : MOST_REPLAYED);
    if (after !== undefined) {
      for (const row of missed.toReversed())
        send(stream, { type: 'notice', notice: toNotice(row) });
    }
    send(stream, { type: 'ready', sequence: missed[0]?.sequence ?? after ?? 0 });
  }

  private join(stream: Response, audiences: string[]): void {
    const timer = setTimeout(() => stream.end(), LIFETIME);
    this.all.add(stream);
    for (const audience of audiences)
      this.byAudience.set(audience, this.streamsOf(audience).add(stream));
    stream.once('close', () => {
      clearTimeout(timer);
      this.all.delete(stream);
      for (const audience of audiences) {
        const streams = this.streamsOf(audience);
        streams.delete(stream);
        if (streams.size === 0) this.byAudience.delete(audience);
      }
    });
  }

  private dispatch(payload: string): void {
    const changed = new Set<Response>();
    const fresh: FreshNotice[] = [];
    for (const item of payload.split(' ')) {
      const [signal, audience, sequence] = item.split(':') as [Signal, string, string?];
      const streams = this.byAudience.get(audience);
      if (!streams) continue;
      if (signal === 'notice') fresh.push({ userId: audience, sequence: Number(sequence) });
      else streams.forEach((stream) => (signal === 'end' ? stream.end() : changed.add(stream)));
    }
    changed.forEach((stream) => send(stream, { type: 'change' }));
    if (fresh.length > 0) {
      this.push(fresh).catch((error) => this.log.failure('Notices were not pushed', error));
    }
  }

  private async push(fresh: FreshNotice[]): Promise<void> {
    const userIds = fresh.map(({ userId }) => userId);
    const sequences = fresh.map(({ sequence }) => sequence);
    const rows = await this.db.inBackground(() =>
      this.db.orm
        .select()
        .from(notices)
        .where(and(inArray(notices.userId, userIds), inArray(notices.sequence, sequences)))
        .orderBy(notices.sequence),
    );
    for (const row of rows) {
      this.streamsOf(row.userId).forEach((stream) =>
        send(stream, { type: 'notice', notice: toNotice(row) }),
      );
    }
  }

  private streamsOf(audience: string): Set<Response> {
    return this.byAudience.get(audience) ?? new Set();
  }

  private endAll(): void {
    this.all.forEach((stream) => stream.end());
  }
}

const send = (stream: Response, message: LiveMessage): void =>
  write(stream, `data: ${JSON.stringify(message)}\n\n`);

function write(stream: Response, text: string): void {
  if (stream.writableLength > MOST_UNSENT_BYTES) stream.destroy();
  else if (!stream.writableEnded) stream.write(text);
}
