export interface Sha256 {
  update(bytes: Uint8Array): void;
  /** Lower-case hex. */
  digest(): string;
}

export interface Crypto {
  createSha256(): Sha256;
  randomHex(byteCount: number): string;
}
