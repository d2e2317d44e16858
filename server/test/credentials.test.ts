import { deriveRestoreCode } from '../src/orders/credentials';

const PURCHASE = { marketplace: 'apple', purchaseKey: '1000' };
const EXPECTED_CODE = 'XYJXPJE6KGMFWK0G';

test('the derivation is stable, because buyers keep their codes', () => {
  expect(deriveRestoreCode('secret', PURCHASE)).toBe(EXPECTED_CODE);
});

test('the code depends on the secret', () => {
  expect(deriveRestoreCode('other', PURCHASE)).not.toBe(EXPECTED_CODE);
});

test('the code depends on the purchase key', () => {
  expect(deriveRestoreCode('secret', { ...PURCHASE, purchaseKey: '1001' })).not.toBe(EXPECTED_CODE);
});
