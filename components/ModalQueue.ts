/** Longer than the dismissal animation of an iOS view controller. */
const DISMISSAL_DURATION_MS = 550;

/** Delays a modal while another is closing, because iOS would silently refuse to present it. */
export class ModalQueue {
  private readonly waitingCallbacks = new Set<() => void>();
  private closingCount = 0;

  /** Calls `present` once no modal is closing. Call the result when the modal starts to close. */
  requestPresentation(present: () => void): () => void {
    if (this.closingCount === 0) present();
    else this.waitingCallbacks.add(present);

    return () => {
      const wasWaiting = this.waitingCallbacks.delete(present);
      if (wasWaiting) return;
      this.closingCount += 1;
      setTimeout(() => this.finishDismissal(), DISMISSAL_DURATION_MS);
    };
  }

  private finishDismissal(): void {
    this.closingCount -= 1;
    if (this.closingCount > 0) return;
    this.waitingCallbacks.forEach((present) => present());
    this.waitingCallbacks.clear();
  }
}
