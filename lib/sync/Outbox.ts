import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode } from '@/lib/api/errors';
import type { SyncAction, SyncEntry, SyncResult } from '@/lib/api/generated';
import { formatLocalDate } from '@/lib/i18n/dates';
import type { AccountStorage } from '@/lib/storage/AccountStorage';
import { attemptWrite } from '@/lib/storage/errors';

const ENTRY_PREFIX = 'outbox/entries/';
const SENT_SEQUENCE_KEY = 'outbox/sent-sequence';
const BATCH_SIZE = 50;
const RETAINED_SENT_COUNT = 500;
/** The server refuses a whole request with these codes, and would refuse it on every retry. */
const REFUSAL_CODES = ['invalid_request', 'request_entity_too_large'];

export interface OutboxEntry extends SyncEntry {
  action: SyncAction;
  sequence: number;
}

interface OutboxState {
  /** In sequence order. Sent entries are retained to update local copies fetched before them. */
  entries: OutboxEntry[];
  /** The server has answered for every entry up to this sequence. */
  sentSequence: number;
}

export type SendEntries = (entries: OutboxEntry[]) => Promise<SyncResult[]>;

export function getUnsentEntries({ entries, sentSequence }: OutboxState): OutboxEntry[] {
  return entries.filter((entry) => entry.sequence > sentSequence);
}

/** One account's persisted, ordered queue of writes. The server ignores a repeated entry ID. */
export class Outbox {
  readonly store: StoreApi<OutboxState>;
  private readonly enqueueMutex = new Mutex();
  private readonly flushMutex = new Mutex();

  private constructor(
    private readonly storage: AccountStorage,
    private readonly sendEntries: SendEntries,
    initialState: OutboxState,
  ) {
    this.store = createStore(() => initialState);
  }

  static async loadFromStorage(storage: AccountStorage, sendEntries: SendEntries): Promise<Outbox> {
    const storedEntries = await storage.readEntries<OutboxEntry>(ENTRY_PREFIX);
    const entries = storedEntries
      .map(([, entry]) => entry)
      .sort((left, right) => left.sequence - right.sequence);
    const sentSequence = (await storage.readValue<number>(SENT_SEQUENCE_KEY)) ?? 0;
    return new Outbox(storage, sendEntries, { entries, sentSequence });
  }

  /** Resolves once the action is stored on the phone; it is sent later. */
  enqueueAction(action: SyncAction, occurredAt = new Date()): Promise<OutboxEntry> {
    return this.enqueueMutex.runExclusive(async () => {
      const { entries, sentSequence } = this.store.getState();
      const entry: OutboxEntry = {
        id: randomUUID(),
        sequence: Math.max(sentSequence, entries.at(-1)?.sequence ?? 0) + 1,
        occurredAt: occurredAt.toISOString(),
        localDate: formatLocalDate(occurredAt),
        action,
      };
      await this.storage.writeValue(ENTRY_PREFIX + entry.id, entry);
      this.store.setState((state) => ({ entries: [...state.entries, entry] }));
      return entry;
    });
  }

  /** Sends every unsent entry. On failure it rejects, and the rest stay queued. */
  flushEntries(): Promise<void> {
    return this.flushMutex.runExclusive(async () => {
      let batch = this.getNextBatch();
      while (batch.length > 0) {
        await this.acknowledgeBatch(batch, await this.sendBatch(batch));
        batch = this.getNextBatch();
      }
    });
  }

  private getNextBatch(): OutboxEntry[] {
    return getUnsentEntries(this.store.getState()).slice(0, BATCH_SIZE);
  }

  /** Bisects a refused batch, so that only the entry that causes the refusal is rejected. */
  private async sendBatch(batch: OutboxEntry[]): Promise<SyncResult[]> {
    try {
      return await this.sendEntries(batch);
    } catch (error) {
      if (!hasErrorCode(error, ...REFUSAL_CODES)) throw error;
      if (batch.length === 1)
        return batch.map(({ id }) => ({ id, status: 'rejected', errorCode: null }));

      const middleIndex = Math.ceil(batch.length / 2);
      const firstResults = await this.sendBatch(batch.slice(0, middleIndex));
      return [...firstResults, ...(await this.sendBatch(batch.slice(middleIndex)))];
    }
  }

  private async acknowledgeBatch(batch: OutboxEntry[], results: SyncResult[]): Promise<void> {
    const sentSequence = Math.max(...batch.map((entry) => entry.sequence));
    const rejectedResults = results.filter((result) => result.status === 'rejected');
    const expiredEntries = this.store
      .getState()
      .entries.filter((entry) => entry.sequence <= sentSequence - RETAINED_SENT_COUNT);
    const removedIds = [...rejectedResults, ...expiredEntries].map(({ id }) => id);

    await this.storage.deleteValues(removedIds.map((id) => ENTRY_PREFIX + id));
    // If this is not stored, the next start only repeats entries that the server ignores.
    await attemptWrite(this.storage.writeValue(SENT_SEQUENCE_KEY, sentSequence));
    this.store.setState(({ entries }) => ({
      sentSequence,
      entries: entries.filter((entry) => !removedIds.includes(entry.id)),
    }));
  }
}
