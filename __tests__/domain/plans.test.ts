import { calculatePeriodEnd, getProductId } from '../../domain/plans/storeProducts';
import { getBrandAccess } from '../../domain/pumps/unlocks';

test('a product ID has only the characters that both stores accept', () => {
  expect(getProductId('Flint & Walling')).toBe('curves.flint_walling');
});

test.each([
  ['2027-01-10T15:00Z', '2027-01-10T15:00Z', '2027-02-10T15:00Z'],
  ['2027-01-10T15:00Z', '2027-02-10T15:00Z', '2027-03-10T15:00Z'],
  ['2027-01-31T15:00Z', '2027-02-01T00:00Z', '2027-02-28T15:00Z'],
  ['2027-01-31T15:00Z', '2027-03-01T00:00Z', '2027-03-31T15:00Z'],
])('a subscription from %s is, at %s, paid until %s', (purchasedAt, now, expectedEnd) => {
  expect(calculatePeriodEnd(new Date(purchasedAt), new Date(now))).toEqual(new Date(expectedEnd));
});

const planUnlock = { brand: 'Grundfos', source: 'plan', expiresAt: null };
const activeUnlock = { brand: 'Grundfos', source: 'store', expiresAt: '2027-02-10T00:00:00Z' };
const expiredUnlock = { ...activeUnlock, expiresAt: '2027-01-01T00:00:00Z' };

test.each([
  ['locked', 'an unlock of another brand', [{ ...planUnlock, brand: 'Pedrollo' }]],
  ['expired', 'an ended subscription', [expiredUnlock]],
  ['included', 'the plan and an ended subscription', [expiredUnlock, planUnlock]],
  ['subscribed', 'the plan and an active subscription', [planUnlock, activeUnlock]],
])('a brand is %s with %s', (expectedStatus, _title, unlocks) => {
  expect(getBrandAccess(unlocks, 'Grundfos', new Date('2027-01-10')).status).toBe(expectedStatus);
});
