import { findCodeConflict, suggestNextCode } from '../../src/domain/uniqueness';
import { createDie } from '../../test/factories';

it.each([
  ['HD-2041', 'HD-2042'],
  ['M8-009', 'M8-010'],
  ['A99', 'A100'],
  ['PUNCH', 'PUNCH-2'],
  ['ABCDEFGHIJKLMNOPQRST', 'ABCDEFGHIJKLMNOPQR-2'],
  ['12345678901234567890', '12345678901234567891'],
])('suggests the successor of %s as %s', (code, expectedCode) => {
  expect(suggestNextCode(code, [])).toBe(expectedCode);
});

it('skips the codes of active dies', () => {
  expect(
    suggestNextCode('A1', [
      createDie({ code: 'a2' }),
      createDie({ code: 'A3' }),
    ]),
  ).toBe('A4');
});

it('treats composed and decomposed accents as the same code', () => {
  expect(
    findCodeConflict('su\u0308d', [createDie({ code: 'SÜD' })]),
  ).toBeDefined();
});
