import { createHash } from 'node:crypto';

import { v4 as createUuidV4 } from 'uuid';

/** A sequence of choices that depends only on its seed. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 to `limit` − 1. */
  pickInteger(limit: number): number {
    return this.drawBytes().readUInt32BE() % limit;
  }

  pickBoolean(truePercent: number): boolean {
    return this.pickInteger(100) < truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.pickInteger(items.length)];
  }

  createUuid(): string {
    return createUuidV4({ random: this.drawBytes() });
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
  }
}
