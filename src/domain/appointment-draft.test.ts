import { createDraftLines, removeService } from './appointment-draft';

const toner = { materialId: 'toner', nameAtUse: 'Toner', unitAtUse: 'ml', costAtUse: 14 };
const gloss = {
  id: 'gloss',
  name: 'Gloss',
  durationMin: 30,
  price: 3000,
  color: 'pink',
  archived: false,
  materials: [{ ...toner, quantity: 30_000 }],
};
const balayage = {
  ...gloss,
  id: 'balayage',
  name: 'Balayage',
  durationMin: 90,
  price: 13000,
  materials: [{ ...toner, quantity: 10_000 }],
};

describe('createDraftLines', () => {
  it('adds the quantities of a material that two services need', () => {
    expect(createDraftLines(['gloss', 'balayage'], [gloss, balayage]).materials).toEqual([
      { ...toner, quantity: 40_000 },
    ]);
  });

  it('skips an archived service', () => {
    expect(createDraftLines(['gloss'], [{ ...gloss, archived: true }])).toEqual({
      services: [],
      materials: [],
    });
  });
});

describe('removeService', () => {
  it("keeps the other services' share of a material", () => {
    const lines = createDraftLines(['gloss', 'balayage'], [gloss, balayage]);

    expect(removeService(lines, gloss).materials).toEqual([{ ...toner, quantity: 10_000 }]);
  });
});
