const MAX_IN_FLIGHT_COUNT = 3;
// On a slower connection parallel parts gain nothing, and an interruption discards all of them.
const FAST_PART_MILLISECONDS = 5000;

interface PartGroupOptions {
  fileSizeBytes: number;
  partIndexes: number[];
  sendPart: (partIndex: number) => Promise<void>;
  signal: AbortSignal;
}

interface PartGroup extends PartGroupOptions {
  inFlightCount: number;
  /** Whether the last part was fast enough to send the next ones in parallel. */
  isParallel: boolean;
  error?: unknown;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Limits the parts in flight across all uploads, and serves the smallest file first. */
export class PartScheduler {
  private groups: PartGroup[] = [];

  /** After a failure no further part starts, and the promise rejects once none is in flight. */
  sendParts(options: PartGroupOptions): Promise<void> {
    const onAbort = (): void => this.dispatchParts();
    options.signal.addEventListener('abort', onAbort);
    return new Promise<void>((resolve, reject) => {
      this.groups.push({
        ...options,
        partIndexes: [...options.partIndexes],
        inFlightCount: 0,
        isParallel: false,
        resolve,
        reject,
      });
      this.groups.sort((left, right) => left.fileSizeBytes - right.fileSizeBytes);
      this.dispatchParts();
    }).finally(() => options.signal.removeEventListener('abort', onAbort));
  }

  private dispatchParts(): void {
    for (const group of this.groups) {
      if (group.signal.aborted) group.error ??= new Error('part transfer was aborted');
      if (group.error) group.partIndexes = [];
      for (const partIndex of group.partIndexes.splice(0, this.countFreeSlots(group))) {
        void this.runPart(group, partIndex);
      }
      if (group.partIndexes.length === 0 && group.inFlightCount === 0) this.settleGroup(group);
    }
  }

  private countFreeSlots({ inFlightCount, isParallel }: PartGroup): number {
    const usedCount = this.groups.reduce((count, group) => count + group.inFlightCount, 0);
    const groupLimit = isParallel ? MAX_IN_FLIGHT_COUNT : 1;
    return Math.max(0, Math.min(MAX_IN_FLIGHT_COUNT - usedCount, groupLimit - inFlightCount));
  }

  private async runPart(group: PartGroup, partIndex: number): Promise<void> {
    const startedAt = Date.now();
    group.inFlightCount += 1;
    try {
      await group.sendPart(partIndex);
      group.isParallel = Date.now() - startedAt < FAST_PART_MILLISECONDS;
    } catch (error) {
      group.error ??= error;
    }
    group.inFlightCount -= 1;
    this.dispatchParts();
  }

  private settleGroup(group: PartGroup): void {
    this.groups = this.groups.filter((otherGroup) => otherGroup !== group);
    if (group.error) group.reject(group.error);
    else group.resolve();
  }
}
