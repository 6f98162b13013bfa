import AsyncStorage from '@react-native-async-storage/async-storage';

/** The format of stored values. Raising it needs a migration in `parseValue` for drafts and the queue. */
const FORMAT_VERSION = 1;

const areas = ['cache', 'drafts', 'preferences', 'queue'] as const;

type Area = (typeof areas)[number];

/** Each area's values by key. */
export type AccountData = Record<Area, Record<string, unknown>>;

// One row per value: Android limits a row to about 2 MB, and a corrupt row then affects no other.
function createStorageKey(area: Area, accountId: string, key = '') {
  return `rostra/${area}/${accountId}/${key}`;
}

function parseValue(stored: string | null): unknown {
  try {
    const { version, value } = JSON.parse(stored ?? '');
    return version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

async function listKeys(prefix: string) {
  return (await AsyncStorage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
}

async function readArea(area: Area, accountId: string) {
  const prefix = createStorageKey(area, accountId);
  const rows = await AsyncStorage.multiGet(await listKeys(prefix));
  const entries = rows.map(([storageKey, stored]) => [storageKey.slice(prefix.length), parseValue(stored)] as const);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export async function readAccountData(accountId: string): Promise<AccountData> {
  const [cache, drafts, preferences, queue] = await Promise.all([
    // An unreadable cache is refilled from the server and must not keep the app from starting.
    readArea('cache', accountId).catch(() => ({})),
    readArea('drafts', accountId),
    readArea('preferences', accountId),
    readArea('queue', accountId),
  ]);
  return { cache, drafts, preferences, queue };
}

/** When storage is full, the cache is dropped to make room for anything that the user entered. */
export async function writeValue(area: Area, accountId: string, key: string, value: unknown) {
  const writeRow = () =>
    AsyncStorage.setItem(createStorageKey(area, accountId, key), JSON.stringify({ version: FORMAT_VERSION, value }));
  try {
    await writeRow();
  } catch (error) {
    if (area === 'cache') throw error;
    await clearCaches();
    await writeRow();
  }
}

export async function removeValues(area: Area, accountId: string, keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => createStorageKey(area, accountId, key)));
}

async function removeRows(storageKeys: string[]) {
  if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
}

export async function clearCaches({ exceptAccountId = '' } = {}) {
  const keptPrefix = createStorageKey('cache', exceptAccountId);
  await removeRows((await listKeys('rostra/cache/')).filter((storageKey) => !storageKey.startsWith(keptPrefix)));
}

/** Removes everything that the phone holds for an account, unsent work included. */
export async function clearAccountData(accountId: string) {
  for (const area of areas) await removeRows(await listKeys(createStorageKey(area, accountId)));
}
