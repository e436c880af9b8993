import { parseEntry } from "../core/records/storageFormat";
import { waitForDelay } from "../utils/timing";

const BATCH_SIZE = 200;

/**
 * Reads and validates `keys` in batches, yielding to the event loop between them, and calls `onEntry` for each
 * valid entry. Returns {entries, unreadableCount}. Unreadable entries stay in storage.
 */
export async function readEntries({ storage, keys, schema, onEntry }) {
  const entries = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await waitForDelay(0);
    for (const text of await readBatch(storage, keys.slice(startIndex, startIndex + BATCH_SIZE))) {
      const entry = parseEntry(text, schema);
      if (entry === null) continue;
      entries.push(entry);
      onEntry?.(entry);
    }
  }
  return { entries, unreadableCount: keys.length - entries.length };
}

async function readBatch(storage, keys) {
  try {
    return await storage.readItems(keys);
  } catch {
    // One unreadable row rejects the whole batch, so read the rows separately.
    return Promise.all(keys.map((key) => storage.readItem(key).catch(() => null)));
  }
}
