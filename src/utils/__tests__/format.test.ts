import fc from 'fast-check';
import { dec } from '../../../domain/decimal';
import { readTypedNumber } from '../../../domain/typedNumber';
import { formats } from '../format';

const AT = '2027-01-08T02:05:09.000Z';
const MINUTE = 60_000;

test.each(
  [
    [(f) => f.money('10234.5', 'USD'), '$10,234.50', 'US$ 10.234,50'],
    [(f) => f.money('-0.004', 'EUR'), '€0.00', '€ 0,00'],
    [(f) => f.money('150000', 'USC'), 'USC 150,000.00', 'USC 150.000,00'],
    [(f) => f.money(null, 'USD'), '—', '—'],
    [(f) => f.signedMoney('12', 'USD'), '+$12.00', '+US$ 12,00'],
    [(f) => f.signedMoney('-101', 'USDT'), '−101.00 USDT', '−101,00 USDT'],
    [(f) => f.price('1.1', 5), '1.10000', '1,10000'],
    [(f) => f.lots('0.5'), '0.50', '0,50'],
    [(f) => f.lots('0.001'), '0.001', '0,001'],
    [(f) => f.signedPips('13'), '+13.0', '+13,0'],
    [(f) => f.percent('33.333'), '33.3%', '33,3%'],
    [(f) => f.percent(50), '50%', '50%'],
    [(f) => f.latency(0.416), '0.42 ms', '0,42 ms'],
    [(f) => f.latency(75_000), '1 min 15 s', '1 min 15 s'],
    [(f) => f.duration(125 * MINUTE + 9000), '2 h 5 min', '2 h 5 min'],
    [(f) => f.duration(24 * 60 * MINUTE + MINUTE), '1 d', '1 d'],
    [(f) => f.duration(400), '<1 s', '<1 s'],
    [(f) => f.countdown(30 * MINUTE - 400), '30:00', '30:00'],
    [(f) => f.countdown(61 * MINUTE), '1:01:00', '1:01:00'],
    [(f) => f.countdown(-5), '00:00', '00:00'],
    [(f) => f.time(AT, { zone: 'Europe/Prague', seconds: true }), '03:05:09', '03:05:09'],
    [(f) => f.time(AT, { zone: 'America/Noronha' }), '00:05', '00:05'],
    [(f) => f.dateTime(AT, { zone: 'America/Sao_Paulo' }), 'Jan 7, 2027, 23:05', '7 de jan. de 2027, 23:05'],
    [(f) => f.calendarDate('2027-01-01'), 'Jan 1, 2027', '1 de jan. de 2027'],
    [(f) => f.dayHeading(f.dayOf(Date.now())), 'Today', 'Hoje'],
    [(f) => f.dayHeading('2024-02-29'), 'Thu, Feb 29, 2024', 'qui., 29 de fev. de 2024'],
  ].map(([print, english, portuguese]) => ({ print, english, portuguese })),
)('$english is $portuguese in Portuguese', ({ print, english, portuguese }) => {
  const printed = [formats.en, formats['pt-BR']].map((format) => print(format).replace(/\s/g, ' '));
  expect(printed).toEqual([english, portuguese]);
});

test("a field's first text reads back as the number that it came from", () => {
  fc.assert(
    fc.property(
      fc.nat(9_999_999),
      fc.nat(6),
      fc.constantFrom(...Object.values(formats)),
      (digits, places, format) => {
        const value = dec(digits).shiftedBy(-places);
        expect(String(readTypedNumber(format.typed(value)).value)).toBe(value.toString());
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
