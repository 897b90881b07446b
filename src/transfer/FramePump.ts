import type {Lane} from '../pairing';
import type {OpenFile} from '../services';
import {encodeFrame, type Frame, PAYLOAD_BYTES} from './frames';
import {WRITE_WINDOW_BYTES} from './limits';

/** More than a link's queue can hold causes loss, and the lanes slow down. */
const FRAMES_IN_FLIGHT_PER_LANE = 4;
const FRAMES_PER_READ = 12;

export interface PumpJob {
  transferId: string;
  file: OpenFile;
  onReadError(): void;
}

interface LaneWindow {
  lane: Lane;
  unacknowledged: Set<number>;
}

/**
 * Reads a file in pieces and deals its frames out to the lanes. It is paced
 * by acknowledgements, because `bufferedAmount` is wrong on both platforms.
 */
export class FramePump {
  /** The end of the furthest frame that went out, on any link. */
  sentBytes = 0;
  private windows: LaneWindow[] = [];
  private queue: Frame[] = [];
  private readOffset = 0;
  private writtenOffset = 0;
  private isReading = false;

  constructor(private readonly job: PumpJob) {}

  /** Sends everything that is not known to be written over these lanes. */
  start(lanes: readonly Lane[]): void {
    this.windows = lanes.map(lane => ({lane, unacknowledged: new Set()}));
    this.queue = [];
    this.readOffset = this.writtenOffset - (this.writtenOffset % PAYLOAD_BYTES);
    this.pump();
  }

  stop(): void {
    this.start([]);
  }

  /** Returns false if no such frame is on its way. */
  acknowledge(offset: number): boolean {
    const wasInFlight = this.windows.some(({unacknowledged}) =>
      unacknowledged.delete(offset),
    );
    this.pump();
    return wasInFlight;
  }

  noteWritten(offset: number): void {
    this.writtenOffset = Math.max(this.writtenOffset, offset);
    this.pump();
  }

  private pump(): void {
    while (this.sendNextFrame()) {}
    if (this.windows.length > 0 && this.queue.length < FRAMES_PER_READ) {
      this.readAhead().catch(this.job.onReadError);
    }
  }

  private sendNextFrame(): boolean {
    const frame = this.queue[0];
    const [emptiest] = this.windows.sort(
      (a, b) => a.unacknowledged.size - b.unacknowledged.size,
    );
    if (
      !frame ||
      !emptiest ||
      emptiest.unacknowledged.size >= FRAMES_IN_FLIGHT_PER_LANE
    ) {
      return false;
    }
    this.queue.shift();
    emptiest.unacknowledged.add(frame.offset);
    emptiest.lane.send(encodeFrame(this.job.transferId, frame));
    this.sentBytes = Math.max(
      this.sentBytes,
      frame.offset + frame.payload.length,
    );
    return true;
  }

  private async readAhead(): Promise<void> {
    const start = this.readOffset;
    const end = Math.min(
      start + FRAMES_PER_READ * PAYLOAD_BYTES,
      this.job.file.size,
    );
    const isPastWindow = end > this.writtenOffset + WRITE_WINDOW_BYTES;
    if (this.isReading || start === end || isPastWindow) {
      return;
    }
    this.isReading = true;
    const piece = await this.job.file.read(start, end - start);
    this.isReading = false;

    // A new link may have moved the read offset back in the meantime.
    if (this.readOffset === start) {
      this.readOffset = end;
      for (let at = 0; at < piece.length; at += PAYLOAD_BYTES) {
        const payload = piece.subarray(at, at + PAYLOAD_BYTES);
        this.queue.push({offset: start + at, payload});
      }
    }
    this.pump();
  }
}
