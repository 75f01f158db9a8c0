/** Cryptographically secure randomness. */
export interface RandomService {
  createId(): string;
  createBytes(byteCount: number): Uint8Array;
}
