import { ThroughputEstimator } from './throughput';

test('there is no estimate during the first second', () => {
  const estimator = new ThroughputEstimator();
  estimator.estimateRemainingSeconds(1000, 0);

  expect(estimator.estimateRemainingSeconds(900, 500)).toBeUndefined();
});

test('there is no estimate without progress', () => {
  const estimator = new ThroughputEstimator();
  estimator.estimateRemainingSeconds(1000, 0);

  expect(estimator.estimateRemainingSeconds(1000, 5000)).toBeUndefined();
});

test('the estimate follows the throughput of the last ten seconds', () => {
  const estimator = new ThroughputEstimator();
  estimator.estimateRemainingSeconds(9000, 0);
  estimator.estimateRemainingSeconds(1000, 5000);

  expect(estimator.estimateRemainingSeconds(900, 15_000)).toBe(90);
});
