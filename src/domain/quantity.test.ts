import { calculateLineCost, createQuantityFieldSchema, formatQuantity } from './quantity';

describe('calculateLineCost', () => {
  it.each([
    [500, 201, 101],
    [499, 201, 100],
    [2000, 10000, 20000],
    [1001, 99999999999, 100099999999],
  ])(
    'multiplies quantity %p by unit cost %p and rounds half up to %p',
    (quantity, unitCost, expectedCost) => {
      expect(calculateLineCost(quantity, unitCost)).toBe(expectedCost);
    },
  );
});

describe('createQuantityFieldSchema', () => {
  it.each([
    ['0,5', 500],
    ['0,125', 125],
    ['1.250', 1250],
    ['60', 60000],
  ])('parses %p as %p', (quantityText, expectedQuantity) => {
    expect(createQuantityFieldSchema('.').parse(quantityText)).toBe(expectedQuantity);
  });

  it('reads an empty field as a material that is not used', () => {
    expect(createQuantityFieldSchema('.').parse(' ')).toBe(0);
  });
});

describe('formatQuantity', () => {
  it.each([
    [500, '0,5'],
    [20000, '20'],
    [1005, '1,005'],
  ])('formats %p as %p', (quantity, expectedText) => {
    expect(formatQuantity(quantity, ',')).toBe(expectedText);
  });
});
