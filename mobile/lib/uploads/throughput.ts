const WINDOW_MILLISECONDS = 10_000;
const MIN_DURATION_MILLISECONDS = 1000;

/** Estimates the time left from the throughput of the last ten seconds. */
export class ThroughputEstimator {
  private samples: { timestamp: number; remainingBytes: number }[] = [];

  /** Records a sample. Returns `undefined` while the samples allow no estimate. */
  estimateRemainingSeconds(remainingBytes: number, timestamp = Date.now()): number | undefined {
    const latest = { timestamp, remainingBytes };
    this.samples = [...this.samples, latest].filter(
      (sample) => timestamp - sample.timestamp <= WINDOW_MILLISECONDS,
    );
    const [oldest = latest] = this.samples;
    const duration = timestamp - oldest.timestamp;
    const sentBytes = oldest.remainingBytes - remainingBytes;
    if (duration < MIN_DURATION_MILLISECONDS || sentBytes <= 0) return undefined;
    return Math.ceil((remainingBytes * duration) / sentBytes / 1000);
  }
}
