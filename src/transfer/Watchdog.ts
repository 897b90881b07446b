import type {FailureReason} from './record';
import {ABSENCE_LIMIT, type TimeLimit} from './stateTable';

type Side = 'self' | 'peer';

/**
 * Ends a transfer that has gone quiet. While either app is in the background,
 * the state's limit is paused and the absence limit runs instead. Timers stop
 * in the background, so every decision compares times.
 */
export class Watchdog {
  private limit: TimeLimit | null = null;
  private lastProgressAt = 0;
  private pausedAt: number | null = null;
  private readonly leftAt = new Map<Side, number>();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onExpire: (reason: FailureReason) => void) {}

  /** Starts a state's limit, or stops watching. */
  watch(limit: TimeLimit | null): void {
    this.limit = limit;
    this.noteProgress();
    this.schedule();
  }

  noteProgress(): void {
    this.lastProgressAt = this.pausedAt ?? Date.now();
  }

  isAway(side: Side): boolean {
    return this.leftAt.has(side);
  }

  setAway(side: Side, isAway: boolean): void {
    if (isAway === this.isAway(side) || this.expireIfDue()) {
      return;
    }
    const now = Date.now();
    this.pausedAt ??= now;
    if (isAway) {
      this.leftAt.set(side, now);
    } else {
      this.leftAt.delete(side);
    }
    if (this.leftAt.size === 0) {
      this.lastProgressAt += now - this.pausedAt;
      this.pausedAt = null;
    }
    this.schedule();
  }

  private get deadline(): {at: number; reason: FailureReason} | null {
    if (!this.limit) {
      return null;
    }
    if (this.leftAt.size > 0) {
      const firstLeftAt = Math.min(...this.leftAt.values());
      return {at: firstLeftAt + ABSENCE_LIMIT.ms, reason: ABSENCE_LIMIT.reason};
    }
    return {at: this.lastProgressAt + this.limit.ms, reason: this.limit.reason};
  }

  private schedule(): void {
    clearTimeout(this.timer);
    if (this.deadline) {
      this.timer = setTimeout(() => {
        if (!this.expireIfDue()) {
          this.schedule();
        }
      }, this.deadline.at - Date.now());
    }
  }

  private expireIfDue(): boolean {
    const {deadline} = this;
    if (!deadline || Date.now() < deadline.at) {
      return false;
    }
    this.onExpire(deadline.reason);
    return true;
  }
}
