import fc from 'fast-check';
import { addDays } from './days';
import { formatRate } from './figures';
import {
  financialYearOf,
  lastDays,
  lengthOf,
  monthOf,
  previousPeriod,
} from './periods';

test.each([
  [monthOf('2027-03'), '2027-06-01', '2027-02-01', '2027-02-28'],
  [monthOf('2027-03'), '2027-03-10', '2027-02-01', '2027-02-10'],
  [monthOf('2027-03'), '2027-03-30', '2027-02-01', '2027-02-28'],
  [financialYearOf('2027-03-31'), '2027-04-01', '2025-04-01', '2026-03-31'],
  [financialYearOf('2027-04-01'), '2027-04-02', '2026-04-01', '2026-04-02'],
  [lastDays(7, '2027-03-03'), '2027-03-03', '2027-02-18', '2027-02-24'],
])('%j, on %s, is compared with %s to %s', (period, today, from, to) => {
  expect(previousPeriod(period, today)).toEqual({ from, to });
});

test('the previous period has days, and ends before the period starts', () => {
  const day = fc.nat(1500).map((offset) => addDays('2025-01-01', offset));
  fc.assert(
    fc.property(day, fc.nat(400), day, (from, span, today) => {
      const previous = previousPeriod({ from, to: addDays(from, span) }, today);
      return lengthOf(previous) > 0 && previous.to < from;
    }),
    { seed: 20270301 },
  );
});

test('a rate reads as all or none only when it is', () => {
  expect([null, 0, 1 / 300, 0.9, 199 / 200, 1].map(formatRate)).toEqual([
    '–',
    '0%',
    '1%',
    '90%',
    '99%',
    '100%',
  ]);
});
