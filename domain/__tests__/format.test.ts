import { formatAmount, formatNumber } from '../format';

const plainSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  ['1234.5', 'USD', 'en', '$1,234.50'],
  ['-1234.5', 'USD', 'pt-BR', '−US$ 1.234,50'],
  ['1.005', 'EUR', 'en', '€1.01'],
  ['-0.004', 'USD', 'en', '$0.00'],
  ['250', 'USC', 'en', 'USC 250.00'],
  ['250', 'USDT', 'en', '250.00 USDT'],
  ['250', null, 'pt-BR', '250,00'],
])('%s %s in %s reads %s', (amount, currency, language, text) => {
  expect(plainSpaces(formatAmount(amount, currency, language))).toBe(text);
});

test('a signed amount has a plus for a gain, and no sign for nothing', () => {
  const signed = ['12', '0.001', '-12'].map((amount) => formatAmount(amount, 'USD', 'en', { signed: true }));
  expect(signed).toEqual(['+$12.00', '$0.00', '−$12.00']);
});

test('a number keeps its own decimals unless told otherwise', () => {
  expect(formatNumber('1.09899', 'pt-BR')).toBe('1,09899');
  expect(formatNumber('2650', 'en', { decimals: 3 })).toBe('2,650.000');
});
