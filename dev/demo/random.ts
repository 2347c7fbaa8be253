/** A lookup table, since `toString(16)` is slow for the half a million ids of a large shop. */
const HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** A seeded pseudo-random generator (mulberry32). Equal seeds give equal sequences. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed >>> 0;
  }

  /** Returns a number from 0 inclusive to 1 exclusive. */
  nextFraction(): number {
    return this.nextUint32() / 2 ** 32;
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  /** Returns true with the given probability. */
  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** Returns a version 4 UUID. */
  nextUuid(): string {
    const hex = this.nextHex() + this.nextHex() + this.nextHex() + this.nextHex();
    const head = `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}`;
    return `${head}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
  }

  /** Returns one of `items`. A `skew` above 1 favours the first ones. */
  pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(this.nextFraction() ** skew * items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  private nextHex(): string {
    const value = this.nextUint32();
    const highDigits = `${HEX_BYTES[value >>> 24]}${HEX_BYTES[(value >>> 16) & 255]}`;
    return `${highDigits}${HEX_BYTES[(value >>> 8) & 255]}${HEX_BYTES[value & 255]}`;
  }

  private nextUint32(): number {
    this.state = (this.state + 0x6d2b79f5) >>> 0;
    let value = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return (value ^ (value >>> 14)) >>> 0;
  }
}
