const MAX_IN_FLIGHT_COUNT = 3;

interface PartGroupOptions {
  fileSizeBytes: number;
  partIndexes: number[];
  sendPart: (partIndex: number) => Promise<void>;
  signal: AbortSignal;
}

interface PartGroup extends PartGroupOptions {
  inFlightCount: number;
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
      const partIndexes = [...options.partIndexes];
      this.groups.push({ ...options, partIndexes, inFlightCount: 0, resolve, reject });
      this.groups.sort((left, right) => left.fileSizeBytes - right.fileSizeBytes);
      this.dispatchParts();
    }).finally(() => options.signal.removeEventListener('abort', onAbort));
  }

  private dispatchParts(): void {
    for (const group of this.groups) {
      if (group.signal.aborted) group.error ??= new Error('part transfer was aborted');
      if (group.error) group.partIndexes = [];
      for (const partIndex of group.partIndexes.splice(0, this.countFreeSlots())) {
        void this.runPart(group, partIndex);
      }
      if (group.partIndexes.length === 0 && group.inFlightCount === 0) this.settleGroup(group);
    }
  }

  private countFreeSlots(): number {
    return this.groups.reduce((count, group) => count - group.inFlightCount, MAX_IN_FLIGHT_COUNT);
  }

  private async runPart(group: PartGroup, partIndex: number): Promise<void> {
    group.inFlightCount += 1;
    try {
      await group.sendPart(partIndex);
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
