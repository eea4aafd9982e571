/** Longer than the dismissal animation of an iOS view controller. */
const DISMISSAL_DURATION_MS = 550;

/** Presents sibling modals in turn: iOS silently refuses one while another is open or closing. */
export class ModalQueue {
  private readonly waitingCallbacks = new Set<() => void>();
  private isBusy = false;

  /** Calls `callback` once no modal is open or closing. */
  runWhenIdle(callback: () => void): void {
    if (this.isBusy) this.waitingCallbacks.add(callback);
    else callback();
  }

  /** Calls `present` when its turn comes. Call the result when the modal starts to close. */
  requestPresentation(present: () => void): () => void {
    const acquireQueue = () => {
      this.isBusy = true;
      present();
    };
    this.runWhenIdle(acquireQueue);

    return () => {
      const wasWaiting = this.waitingCallbacks.delete(acquireQueue);
      if (!wasWaiting) setTimeout(() => this.finishDismissal(), DISMISSAL_DURATION_MS);
    };
  }

  private finishDismissal(): void {
    const callbacks = [...this.waitingCallbacks];
    this.waitingCallbacks.clear();
    this.isBusy = false;
    for (const callback of callbacks) this.runWhenIdle(callback);
  }
}
