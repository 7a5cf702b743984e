import { layOutTimelineItems, splitIntoSlots } from './timeline-layout';

function listColumns(bounds: number[][]) {
  const items = layOutTimelineItems(bounds.map(([startMin, endMin]) => ({ startMin, endMin })));
  return items.map((item) => `${item.columnIndex + 1}/${item.columnCount}`);
}

describe('layOutTimelineItems', () => {
  it.each([
    [
      'gives touching items the full width',
      [
        [540, 600],
        [600, 660],
      ],
      ['1/1', '1/1'],
    ],
    [
      'puts overlapping items side by side',
      [
        [540, 660],
        [600, 720],
      ],
      ['1/2', '2/2'],
    ],
    [
      'reuses a column that has ended',
      [
        [540, 720],
        [540, 600],
        [600, 660],
      ],
      ['1/2', '2/2', '2/2'],
    ],
    [
      'puts a 5-minute item beside its successor',
      [
        [540, 545],
        [545, 600],
      ],
      ['1/2', '2/2'],
    ],
  ])('%s', (_, bounds, expectedColumns) => {
    expect(listColumns(bounds)).toEqual(expectedColumns);
  });
});

describe('splitIntoSlots', () => {
  it('merges parts shorter than a touch target into their neighbors', () => {
    expect(splitIntoSlots({ startMin: 615, endMin: 730 })).toEqual([
      { startMin: 615, endMin: 660 },
      { startMin: 660, endMin: 690 },
      { startMin: 690, endMin: 730 },
    ]);
  });
});
