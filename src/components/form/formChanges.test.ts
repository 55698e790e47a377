import { pickChanges } from './formChanges';

const buildValues = (overrides) => ({ name: 'Flour', unit: 'kg', unitCost: '2', allergens: ['wheat'], ...overrides });

it('compares lists by content', () => {
  expect(pickChanges(buildValues(), buildValues())).toEqual({});
});

it('returns a field that was cleared', () => {
  expect(pickChanges(buildValues({ unitCost: null }), buildValues())).toEqual({ unitCost: null });
});

it('returns the whole group of a changed field', () => {
  const changes = pickChanges(buildValues({ unitCost: '3' }), buildValues(), [['unit', 'unitCost']]);
  expect(changes).toEqual({ unit: 'kg', unitCost: '3' });
});
