const WINDOW_MS = 3_000;

/** Speed over the last few seconds, so that it recovers after a cut. */
export class SpeedMeter {
  bytesPerSecond = 0;
  private samples: {at: number; totalBytes: number}[] = [];

  add(totalBytes: number): void {
    const now = Date.now();
    const oldest = this.samples[0];
    if (oldest && now > oldest.at) {
      const seconds = (now - oldest.at) / 1000;
      this.bytesPerSecond = (totalBytes - oldest.totalBytes) / seconds;
    }
    this.samples = this.samples.filter(({at}) => now - at < WINDOW_MS);
    this.samples.push({at: now, totalBytes});
  }
}
