import { notices } from '@latchway/db/schema/messages';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import {
  NOTICE_TOPICS,
  type listNotices,
  type NoticeTopic,
  type setNoticePreference,
} from '@latchway/shared/contracts/notices';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, lte, not } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { found } from '../../infra/http/refusal.ts';
import { toNotice } from '../../infra/live/streams.ts';

const MOST_COUNTED = 100;

const KINDS: Record<NoticeTopic, string[]> = {
  dropOffs: ['drop_off'],
  collections: ['collect', 'retrieve'],
  returns: ['return'],
};

const mutesFor = (topic: NoticeTopic, channel: string) =>
  KINDS[topic].map((kind) => `${channel}:${kind}`);

function toPreferences(muted: string[]) {
  const isOn = (topic: NoticeTopic, channel: string) =>
    !mutesFor(topic, channel).some((mute) => muted.includes(mute));
  return {
    topics: NOTICE_TOPICS.map((topic) => ({
      topic,
      push: isOn(topic, 'push'),
      email: isOn(topic, 'email'),
    })),
  };
}

const unreadOf = (userId: string) => and(eq(notices.userId, userId), not(notices.isRead));

@Injectable()
export class NoticesService {
  constructor(private readonly db: Database) {}

  async list(userId: string, { cursor, limit }: InputOf<typeof listNotices>) {
    const before = readCursor(cursor, z.int());
    const rows = await this.db.orm
      .select()
      .from(notices)
      .where(
        and(
          eq(notices.userId, userId),
          before === undefined ? undefined : lt(notices.sequence, before),
        ),
      )
      .orderBy(desc(notices.sequence))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      (row) => ({ ...toNotice(row), isRead: row.isRead }),
      (row) => row.sequence,
    );
  }

  async countUnread(userId: string): Promise<number> {
    const unread = await this.db.orm
      .select({ id: notices.id })
      .from(notices)
      .where(unreadOf(userId))
      .limit(MOST_COUNTED);
    return unread.length;
  }

  async markRead(userId: string, upTo: number): Promise<void> {
    await this.db.orm
      .update(notices)
      .set({ isRead: true })
      .where(and(unreadOf(userId), lte(notices.sequence, upTo)));
  }

  async preferences(userId: string) {
    return toPreferences(found(await this.mutedBy(userId)).muted);
  }

  async setPreference(
    userId: string,
    { topic, channel, isOn }: InputOf<typeof setNoticePreference>,
  ) {
    const { muted } = found(await this.mutedBy(userId).for('no key update'));
    const mutes = mutesFor(topic, channel);
    const mutedNotices = [...muted.filter((mute) => !mutes.includes(mute)), ...(isOn ? [] : mutes)];
    await this.db.orm.update(users).set({ mutedNotices }).where(eq(users.id, userId));
    return toPreferences(mutedNotices);
  }

  private mutedBy(userId: string) {
    return this.db.orm
      .select({ muted: users.mutedNotices })
      .from(users)
      .where(eq(users.id, userId));
  }
}
