import { subtractRanges } from './time-range';

function createRanges(bounds: number[][]) {
  return bounds.map(([startMin, endMin]) => ({ startMin, endMin }));
}

describe('subtractRanges', () => {
  it.each([
    [
      'a range inside',
      [[20, 30]],
      [
        [10, 20],
        [30, 50],
      ],
    ],
    ['a range that only touches', [[50, 60]], [[10, 50]]],
    ['a covering range', [[0, 60]], []],
    [
      'unsorted overlapping ranges',
      [
        [25, 40],
        [0, 30],
      ],
      [[40, 50]],
    ],
    ['an empty range', [[20, 20]], [[10, 50]]],
  ])('subtracts %s from 10–50', (_, excludedBounds, expectedBounds) => {
    expect(subtractRanges(createRanges([[10, 50]]), createRanges(excludedBounds))).toEqual(
      createRanges(expectedBounds),
    );
  });
});
