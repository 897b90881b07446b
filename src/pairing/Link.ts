import type {Crypto, SessionDescription, Subnet, WebRtc} from '../services';
import {createQueue, resolvesWithin} from '../utils';
import {computeCheckNumber} from './checkNumber';
import {Lane, type LaneHealth, type LaneListener} from './Lane';

/** One connection collapses under packet loss; several side by side do not. */
const LANE_COUNT = 4;
const GATHER_LIMIT_MS = 3_000;

export interface LinkContext {
  webRtc: WebRtc;
  crypto: Crypto;
  getSubnet(): Subnet | null;
}

export interface LinkListener extends LaneListener {
  onDescriptions(descriptions: string[]): void;
  onCandidates(candidates: string[]): void;
}

/** One attempt at a direct connection. A failed lane fails all of it. */
export class Link {
  health: LaneHealth = 'waiting';
  lanes: Lane[] = [];
  /** Candidates must wait for the description that they belong to. */
  private readonly enqueue = createQueue();
  private isAnswered = false;

  constructor(
    private readonly context: LinkContext,
    private readonly listener: LinkListener,
  ) {}

  get checkNumber(): string {
    const descriptions = this.lanes.flatMap(lane => lane.descriptions);
    return computeCheckNumber(descriptions, this.context.crypto);
  }

  offer(): void {
    this.negotiate(async () => {
      this.createLanes(LANE_COUNT);
      await this.describeSelf('offer');
    });
  }

  answer(offers: string[]): void {
    this.negotiate(async () => {
      this.createLanes(Math.min(offers.length, LANE_COUNT));
      await this.describePeer('offer', offers);
      await this.describeSelf('answer');
    });
  }

  takeAnswers(answers: string[]): void {
    if (this.isAnswered) {
      return;
    }
    this.isAnswered = true;
    this.negotiate(async () => {
      const unanswered = this.lanes.splice(answers.length);
      unanswered.forEach(lane => lane.close());
      await this.describePeer('answer', answers);
    });
  }

  takeCandidates(candidatesByLane: string[]): void {
    this.negotiate(async () => {
      this.lanes.forEach((lane, index) => {
        const candidates = candidatesByLane[index]?.split('\n') ?? [];
        candidates.forEach(candidate => lane.addPeerCandidate(candidate));
      });
    });
  }

  /** Closes without telling the listener. */
  close(): void {
    this.health = 'failed';
    this.lanes.forEach(lane => lane.close());
  }

  private negotiate(step: () => Promise<void>): void {
    this.enqueue(async () => {
      if (this.health !== 'failed') {
        await step();
      }
    }).catch(() => this.setHealth('failed'));
  }

  private createLanes(count: number): void {
    const {webRtc, getSubnet} = this.context;
    const listener = {
      ...this.listener,
      onHealthChange: () => this.checkLanes(),
    };
    while (this.lanes.length < count) {
      this.lanes.push(
        new Lane(webRtc.createConnection(), getSubnet(), listener),
      );
    }
  }

  private async describeSelf(type: SessionDescription['type']): Promise<void> {
    const descriptions = await Promise.all(
      this.lanes.map(lane => lane.describeSelf(type)),
    );
    if (this.health !== 'failed') {
      this.listener.onDescriptions(descriptions);
      this.announceCandidates();
    }
  }

  private async describePeer(
    type: SessionDescription['type'],
    descriptions: string[],
  ): Promise<void> {
    await Promise.all(
      descriptions.map((sdp, index) =>
        this.lanes[index]?.describePeer({type, sdp}),
      ),
    );
  }

  private async announceCandidates(): Promise<void> {
    const gathered = Promise.all(this.lanes.map(lane => lane.gathered));
    await resolvesWithin(gathered, GATHER_LIMIT_MS);
    if (this.health !== 'failed') {
      this.listener.onCandidates(
        this.lanes.map(lane => lane.localCandidates.join('\n')),
      );
    }
  }

  private checkLanes(): void {
    const healths = this.lanes.map(lane => lane.health);
    if (healths.includes('failed')) {
      this.setHealth('failed');
    } else {
      this.setHealth(healths.includes('waiting') ? 'waiting' : 'open');
    }
  }

  private setHealth(health: LaneHealth): void {
    if (this.health === health || this.health === 'failed') {
      return;
    }
    this.health = health;
    if (health === 'failed') {
      this.close();
    }
    this.listener.onHealthChange();
  }
}
