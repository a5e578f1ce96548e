import {
  FOB_MAP_SHARDS,
  getFobMap,
  shardOf,
  type FobKey,
  type FobMapShard,
} from '@latchway/shared/contracts/fobs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { send, type ApiError } from '@/lib/api';
import { oneAtATime } from '@/lib/one-at-a-time';
import { useSession } from '@/lib/session';

/** Below this, a gap between the phone's clock and the server's is mostly the network's delay. */
const MIN_CLOCK_ERROR_MS = 30_000;
/** Matches no server version, so the shard is fetched again. */
const EDITED = 'x';

interface Terms {
  userId: string;
  reminderHours: number | null;
  clockErrorMs: number;
}

interface FobMap {
  /** Null until this person's keys have been loaded once on this device. */
  terms: Terms | null;
  shards: FobMapShard[];
  byId: Map<string, FobKey>;
  byUid: Map<string, FobKey>;
  error: ApiError | null;
}

const emptyMap = (): FobMap => ({
  terms: null,
  shards: Array.from({ length: FOB_MAP_SHARDS }, (_, index) => ({ index, version: '', keys: [] })),
  byId: new Map(),
  byUid: new Map(),
  error: null,
});

/** Every key the person can tap, kept on the device so that a tap never waits for the network. */
export const useFobMap = create<FobMap>(emptyMap);

// A shard to an item keeps each write small, and each item far below Android's 2 MB limit.
const TERMS_ITEM = 'latchway.fobs.terms';
const shardItem = (index: number) => `latchway.fobs.${index}`;
const allItems = () => [TERMS_ITEM, ...emptyMap().shards.map(({ index }) => shardItem(index))];

function showShards(changed: FobMapShard[]): void {
  if (changed.length === 0) return;
  const shards = [...useFobMap.getState().shards];
  for (const shard of changed) shards[shard.index] = shard;
  const keys = shards.flatMap((shard) => shard.keys);
  useFobMap.setState({
    shards,
    byId: new Map(keys.map((key) => [key.id, key])),
    byUid: new Map(keys.flatMap((key) => (key.fobUid ? [[key.fobUid, key] as const] : []))),
  });
}

function keepShards(changed: FobMapShard[]): void {
  showShards(changed);
  const items = changed.map((shard): [string, string] => [
    shardItem(shard.index),
    JSON.stringify(shard),
  ]);
  items.push([TERMS_ITEM, JSON.stringify(useFobMap.getState().terms)]);
  // With storage full the map still works until the app closes, and reloads when it opens.
  AsyncStorage.multiSet(items).catch(() => undefined);
}

async function restore(userId: string): Promise<void> {
  const [terms, ...shards] = (await AsyncStorage.multiGet(allItems())).map(([, text]) =>
    JSON.parse(text ?? 'null'),
  ) as [Terms | null, ...(FobMapShard | null)[]];
  if (terms?.userId !== userId) return AsyncStorage.multiRemove(allItems());
  if (useSession.getState().user?.id !== userId) return;
  showShards(shards.filter((shard) => shard !== null));
  useFobMap.setState({ terms });
}

let restoring: Promise<void> | null = null;

/** Resolves once the device's copy, if it has one, is in memory. */
export function restoreFobMap(): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId) return Promise.resolve();
  return (restoring ??= restore(userId).catch(() => undefined));
}

/** Counts the answers written in by `rememberKey`, which a fetch already under way may predate. */
let edits = 0;

async function fetchChanges(): Promise<void> {
  await restoreFobMap();
  const userId = useSession.getState().user?.id;
  if (!userId) return;
  const editsBefore = edits;
  const versions = useFobMap.getState().shards.map((shard) => shard.version);
  const answer = await send(getFobMap, { versions: versions.join('.') });
  if (useSession.getState().user?.id !== userId) return;

  const clockError = Date.parse(answer.now) - Date.now();
  const clockErrorMs = Math.abs(clockError) < MIN_CLOCK_ERROR_MS ? 0 : clockError;
  useFobMap.setState({
    terms: { userId, reminderHours: answer.reminderHours, clockErrorMs },
    error: null,
  });
  if (edits === editsBefore) return keepShards(answer.shards);
  const { shards } = useFobMap.getState();
  keepShards(answer.shards.filter(({ index }) => shards[index]?.version !== EDITED));
  void refreshFobMap();
}

/** Fetches what has changed. A failure is left in the map's `error`. */
export const refreshFobMap = oneAtATime(() =>
  fetchChanges().catch((error: ApiError) => useFobMap.setState({ error })),
);

const movedAt = (key: FobKey | undefined) => Date.parse(key?.movedAt ?? '') || 0;

/** Writes in a key as the server has just returned it. */
export function rememberKey(key: FobKey): void {
  const { shards, byId } = useFobMap.getState();
  // A repeated tap gets its first answer, which may be older than the map.
  if (movedAt(key) < movedAt(byId.get(key.id))) return;
  const index = shardOf(key.id);
  const others = shards[index]!.keys.filter(({ id }) => id !== key.id);
  edits += 1;
  keepShards([{ index, version: EDITED, keys: [...others, key] }]);
}

/** The time by the server's clock, as last compared. */
export const serverNow = (): number => Date.now() + (useFobMap.getState().terms?.clockErrorMs ?? 0);

useSession.subscribe(({ user }, before) => {
  if (!before.user || user?.id === before.user.id) return;
  restoring = null;
  useFobMap.setState(emptyMap());
  void AsyncStorage.multiRemove(allItems());
});
