/** Delivers in order and one at a time, and holds everything while it is shut. */
export class Pipe {
  waiting = [];
  isDelivering = false;

  constructor(isOpen, delayMs) {
    this.isOpen = isOpen;
    this.delayMs = delayMs;
  }

  push(delivery) {
    this.waiting.push(delivery);
    this.flow();
  }

  flow() {
    if (this.isDelivering || this.waiting.length === 0 || !this.isOpen()) {
      return;
    }
    this.isDelivering = true;
    setTimeout(() => {
      this.isDelivering = false;
      if (this.isOpen()) {
        this.waiting.shift()();
      }
      this.flow();
    }, this.delayMs());
  }
}
