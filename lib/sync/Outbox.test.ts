import fc from 'fast-check';

import { ApiError } from '@/lib/api/errors';
import type { SyncAction } from '@/lib/api/generated';
import { AccountStorage } from '@/lib/storage/AccountStorage';
import { failNextWrite } from '@/tests/storageFaults';

import { getUnsentEntries, Outbox, type SendEntries } from './Outbox';

const ACTION: SyncAction = { kind: 'account.update', locale: 'en' };

const acceptEntries: SendEntries = async (entries) =>
  entries.map(({ id }) => ({ id, status: 'applied', errorCode: null }));

function loadOutbox(sendEntries = acceptEntries, accountId = 'account-1') {
  return Outbox.loadFromStorage(new AccountStorage(accountId), sendEntries);
}

test('an unsent entry survives a restart', async () => {
  const entry = await (await loadOutbox()).enqueueAction(ACTION);

  const restartedOutbox = await loadOutbox();

  expect(getUnsentEntries(restartedOutbox.store.getState())).toEqual([entry]);
});

test('another account does not see the entries', async () => {
  await (await loadOutbox()).enqueueAction(ACTION);

  const otherOutbox = await loadOutbox(acceptEntries, 'account-2');

  expect(otherOutbox.store.getState().entries).toEqual([]);
});

test('entries are sent in batches of at most 50', async () => {
  const sendEntries = jest.fn(acceptEntries);
  const outbox = await loadOutbox(sendEntries);
  await Promise.all(Array.from({ length: 120 }, () => outbox.enqueueAction(ACTION)));

  await outbox.flushEntries();

  expect(sendEntries.mock.calls.map(([batch]) => batch.length)).toEqual([50, 50, 20]);
});

test('a rejected entry is dropped and the next one is kept', async () => {
  const outbox = await loadOutbox(async (entries) =>
    entries.map(({ id }, index) => ({
      id,
      status: index === 0 ? 'rejected' : 'applied',
      errorCode: null,
    })),
  );
  await outbox.enqueueAction(ACTION);
  const acceptedEntry = await outbox.enqueueAction(ACTION);

  await outbox.flushEntries();

  expect(outbox.store.getState()).toEqual({ entries: [acceptedEntry], sentSequence: 2 });
});

test('an entry that makes the server refuse its whole batch does not block the others', async () => {
  const storedIds: string[] = [];
  const outbox = await loadOutbox(async (entries) => {
    if (entries.some(({ localDate }) => localDate === '1970-01-01')) {
      throw new ApiError({ code: 'invalid_request', message: 'localDate is out of range' }, 422);
    }
    storedIds.push(...entries.map(({ id }) => id));
    return acceptEntries(entries);
  });
  const firstEntry = await outbox.enqueueAction(ACTION);
  await outbox.enqueueAction(ACTION, new Date(0));
  const lastEntry = await outbox.enqueueAction(ACTION);

  await outbox.flushEntries();

  expect(storedIds).toEqual([firstEntry.id, lastEntry.id]);
});

test('full storage does not stop stored entries from being sent', async () => {
  const outbox = await loadOutbox();
  await outbox.enqueueAction(ACTION);
  failNextWrite();

  await outbox.flushEntries();

  expect(getUnsentEntries(outbox.store.getState())).toEqual([]);
});

test.each([1, 2, 3])(
  'seed %i: 1,000 actions are stored once, in order, despite faults',
  async (seed) => {
    const faults = fc.sample(fc.constantFrom('none', 'lostRequest', 'lostResponse'), {
      seed,
      numRuns: 1_000,
    });
    const events = fc.sample(fc.constantFrom('none', 'flush', 'doubleFlush', 'restart'), {
      seed: seed + 100,
      numRuns: 1_000,
    });
    // Like the server, the set ignores an entry ID that it already holds.
    const storedIds = new Set<string>();
    const sendEntries: SendEntries = async (entries) => {
      const fault = faults.pop();
      if (fault === 'lostRequest') throw new Error('Request lost');
      for (const entry of entries) storedIds.add(entry.id);
      if (fault === 'lostResponse') throw new Error('Response lost');
      return acceptEntries(entries);
    };

    const expectedIds: string[] = [];
    let outbox = await loadOutbox(sendEntries);
    for (const event of events) {
      if (event === 'restart') outbox = await loadOutbox(sendEntries);
      const flushCount = { none: 0, restart: 0, flush: 1, doubleFlush: 2 }[event];
      const flushes = Promise.allSettled(
        Array.from({ length: flushCount }, () => outbox.flushEntries()),
      );
      expectedIds.push((await outbox.enqueueAction(ACTION)).id);
      await flushes;
    }
    faults.length = 0;
    await outbox.flushEntries();

    expect([...storedIds]).toEqual(expectedIds);
  },
);
