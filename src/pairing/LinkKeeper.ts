import type {Lane, LaneListener} from './Lane';
import {Link, type LinkContext} from './Link';
import type {Candidates, Hello} from './sessionSignals';

export type Role = 'host' | 'guest';

/** How long a rebuilt link may take to open once the host has answered. */
const RETRY_MS = 5_000;
/** These outlast a transfer's 30 s. Later waits double, as each try costs writes. */
const QUICK_RETRIES = 8;
/** A lane whose network has gone may read "disconnected" and never fail. */
const RECOVERY_LIMIT_MS = 10_000;

export interface LinkKeeperListener extends LaneListener {
  onNewLink(): void;
  sendHello(attempt: number, descriptions: string[]): void;
  sendCandidates(candidates: Candidates): void;
}

/**
 * Builds a session's link, and a new one whenever it fails. Only the guest
 * builds; the host answers, or asks. The highest attempt number wins.
 */
export class LinkKeeper {
  checkNumber: string | null = null;
  private link: Link | null = null;
  private hasLinkOpened = false;
  private attempt = 0;
  private retriesInARow = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly role: Role,
    private readonly context: LinkContext,
    private readonly listener: LinkKeeperListener,
  ) {}

  get isOpen(): boolean {
    return this.link?.health === 'open';
  }

  /** Also during a short cut, when the lanes hold what is sent until it ends. */
  get usableLanes(): readonly Lane[] {
    return this.link && this.hasLinkOpened ? this.link.lanes : [];
  }

  /** Starts on a link unless there is a usable one. */
  connect(): void {
    if (!this.hasLinkOpened) {
      this.retriesInARow = 0;
      this.renew();
    }
  }

  takeHello({attempt, descriptions}: Hello): void {
    const hasDescriptions = descriptions.length > 0;
    if (this.role === 'host') {
      if (attempt > this.attempt && hasDescriptions) {
        this.startLink(attempt).answer(descriptions);
      }
    } else if (hasDescriptions) {
      this.takeAnswers(attempt, descriptions);
    } else if (attempt === this.attempt || !this.link) {
      this.close();
      this.connect();
    }
  }

  takeCandidates({attempt, candidates}: Candidates): void {
    if (attempt === this.attempt) {
      this.link?.takeCandidates(candidates);
    }
  }

  close(): void {
    clearTimeout(this.retryTimer);
    this.link?.close();
    this.link = null;
    this.hasLinkOpened = false;
  }

  private takeAnswers(attempt: number, answers: string[]): void {
    if (attempt !== this.attempt || !this.link || this.hasLinkOpened) {
      return;
    }
    this.link.takeAnswers(answers);
    // A link built with Wi-Fi off has no candidates, so it would never fail.
    if (attempt > 1) {
      this.retryLater();
    }
  }

  private retryLater(): void {
    const doublings = Math.max(0, this.retriesInARow - QUICK_RETRIES);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => {
      this.retriesInARow += 1;
      this.renew();
    }, RETRY_MS * 2 ** doublings);
  }

  private renew(): void {
    if (this.role === 'host') {
      this.listener.sendHello(this.attempt, []);
    } else {
      this.startLink(this.attempt + 1).offer();
    }
  }

  private startLink(attempt: number): Link {
    this.close();
    this.attempt = attempt;
    const link: Link = new Link(this.context, {
      ...this.listener,
      onHealthChange: () => this.handleHealthChange(link),
      onDescriptions: descriptions =>
        this.listener.sendHello(attempt, descriptions),
      onCandidates: candidates =>
        this.listener.sendCandidates({attempt, candidates}),
    });
    this.link = link;
    return link;
  }

  private handleHealthChange(link: Link): void {
    clearTimeout(this.retryTimer);
    if (link.health === 'failed') {
      this.replaceLostLink();
    } else if (link.health === 'waiting') {
      this.retryTimer = setTimeout(
        () => this.replaceLostLink(),
        RECOVERY_LIMIT_MS,
      );
    } else if (!this.hasLinkOpened) {
      this.hasLinkOpened = true;
      this.retriesInARow = 0;
      this.checkNumber = link.checkNumber;
      this.listener.onNewLink();
    }
    this.listener.onHealthChange();
  }

  private replaceLostLink(): void {
    const hadOpened = this.hasLinkOpened;
    this.close();
    if (hadOpened) {
      this.renew();
    } else if (this.role === 'guest') {
      this.retryLater();
    }
  }
}
