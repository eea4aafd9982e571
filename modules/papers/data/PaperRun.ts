import { createStore, type StoreApi } from 'zustand';

import type { PaperRead } from '@/lib/api/generated';
import type { AccountStorage } from '@/lib/storage/AccountStorage';

import {
  advanceClock,
  computeRemainingSeconds,
  hasDeadlinePassed,
  type PaperClock,
} from '../logic/deadline';

const PAPER_KEY = 'paper-run/paper';
const STATE_KEY = 'paper-run/state';
/** On iOS, each write rewrites the one file that holds all of AsyncStorage's small values. */
const CLOCK_SAVE_INTERVAL_SECONDS = 10;

export interface PaperProgress {
  /** In the order of the paper's items. */
  answers: string[];
  flaggedIndexes: number[];
  itemIndex: number;
}

interface StoredRunState {
  clock: PaperClock;
  progress: PaperProgress;
}

interface RunState extends StoredRunState {
  hasSaveFailed: boolean;
}

/** The paper that is running on this phone. Every change is shown at once and then stored. */
export class PaperRun {
  readonly store: StoreApi<RunState>;

  private constructor(
    private readonly storage: AccountStorage,
    readonly paper: PaperRead,
    state: StoredRunState,
  ) {
    this.store = createStore<RunState>(() => ({ ...state, hasSaveFailed: false }));
  }

  static async createInStorage(
    storage: AccountStorage,
    paper: PaperRead,
    clock: PaperClock,
  ): Promise<PaperRun> {
    const progress = { answers: paper.items.map(() => ''), flaggedIndexes: [], itemIndex: 0 };
    await storage.writeEntries([
      [PAPER_KEY, paper],
      [STATE_KEY, { clock, progress }],
    ]);
    return new PaperRun(storage, paper, { clock, progress });
  }

  static async loadFromStorage(storage: AccountStorage): Promise<PaperRun | null> {
    const paper = await storage.readValue<PaperRead>(PAPER_KEY);
    const state = await storage.readValue<StoredRunState>(STATE_KEY);
    if (paper === undefined || state === undefined) return null;
    const run = new PaperRun(storage, paper, state);
    run.updateClock();
    return run;
  }

  deleteFromStorage(): Promise<void> {
    return this.storage.deleteValues([PAPER_KEY, STATE_KEY]);
  }

  /** Stores the state once per save interval, which also retries a failed save. */
  updateClock(): void {
    const countIntervals = () =>
      Math.ceil(this.getRemainingSeconds() / CLOCK_SAVE_INTERVAL_SECONDS);
    const previousCount = countIntervals();
    this.store.setState(({ clock }) => ({ clock: advanceClock(this.paper, clock, new Date()) }));
    if (countIntervals() !== previousCount) this.saveState();
  }

  getRemainingSeconds(): number {
    return computeRemainingSeconds(this.paper, this.store.getState().clock);
  }

  setAnswer(itemIndex: number, answer: string): void {
    this.updateProgress(({ answers }) => ({
      answers: answers.map((previous, index) => (index === itemIndex ? answer : previous)),
    }));
  }

  toggleFlag(itemIndex: number): void {
    this.updateProgress(({ flaggedIndexes }) => ({
      flaggedIndexes: flaggedIndexes.includes(itemIndex)
        ? flaggedIndexes.filter((index) => index !== itemIndex)
        : [...flaggedIndexes, itemIndex],
    }));
  }

  selectItem(itemIndex: number): void {
    this.updateProgress(() => ({ itemIndex }));
  }

  private updateProgress(getChanges: (progress: PaperProgress) => Partial<PaperProgress>): void {
    this.updateClock();
    const { clock, progress } = this.store.getState();
    if (hasDeadlinePassed(this.paper, clock)) return;
    this.store.setState({ progress: { ...progress, ...getChanges(progress) } });
    this.saveState();
  }

  private saveState(): void {
    const { clock, progress } = this.store.getState();
    this.storage.writeValue(STATE_KEY, { clock, progress }).then(
      () => this.store.setState({ hasSaveFailed: false }),
      () => this.store.setState({ hasSaveFailed: true }),
    );
  }
}
