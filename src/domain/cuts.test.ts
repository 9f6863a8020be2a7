import Big from 'big.js';
import fc from 'fast-check';

import { computeLongestCut, findQtyError, pickSmallestSufficient } from './cuts';

const rollMeters = fc.integer({ min: 10, max: 100_000 }).map(n => new Big(n).div(100));
const sources = ['32', '2', '4.2'].map(meters => ({ available: new Big(meters) }));

test.each([
  ['0.05', 'belowMinimum'],
  ['1.23', 'offStep'],
  ['3', 'exceedsStock'],
  ['2', null],
])('a cut of %s from 2 m has error %s', (meters, expected) => {
  expect(findQtyError(meters, 'meter', '2')).toBe(expected);
});

test('the longest cut is valid', () => {
  const property = fc.property(rollMeters, meters => {
    expect(findQtyError(computeLongestCut(meters), 'meter', meters)).toBeNull();
  });

  fc.assert(property, { seed: 1 });
});

test('the longest cut leaves less than one step', () => {
  const property = fc.property(rollMeters, meters => {
    expect(meters.minus(computeLongestCut(meters)).lt('0.05')).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});

test('pickSmallestSufficient skips rolls that are too short', () => {
  expect(pickSmallestSufficient(sources, '3.5').available.toString()).toBe('4.2');
});

test('pickSmallestSufficient falls back to the longest roll', () => {
  expect(pickSmallestSufficient(sources, '40').available.toString()).toBe('32');
});
