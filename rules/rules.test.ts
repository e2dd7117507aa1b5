import fc from 'fast-check';
import {
  addDays,
  dayOf,
  daysBetween,
  isDay,
  startOfDay,
  weekdayOf,
} from './days';
import { parseNumber } from './digits';
import { FREQUENCIES } from './enums';
import { formatDay, formatNumber, formatTime } from './format';
import { metresBetween } from './geo';
import { normalizePhone } from './phones';
import {
  fromMilli,
  hasVariance,
  orderedQuantityProblem,
  toKg,
  toMilli,
} from './quantities';
import { deliveryDates } from './schedule';
import { PROOF_WARNINGS, warningBits, warningsIn } from './warnings';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 20270301, numRuns: 300 });

const instant = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});
const day = instant.map(dayOf);
const milli = fc.integer({ min: 1, max: 100_000_000 });
const inGujarati = (text) =>
  text.replace(/\d/g, (digit) => '૦૧૨૩૪૫૬૭૮૯'[digit]);

describe('days', () => {
  const inKolkata = new Intl.DateTimeFormat('en-CA', {
    timeZone: 'Asia/Kolkata',
  });

  test('agree with the time zone database', () => {
    holds(instant, (time) => dayOf(time) === inKolkata.format(time));
  });

  test("begin at India's midnight", () => {
    holds(
      day,
      (date) =>
        dayOf(startOfDay(date)) === date &&
        dayOf(new Date(+startOfDay(date) - 1)) === addDays(date, -1),
    );
  });

  test('must exist', () => {
    expect(
      [
        '2028-02-29',
        '2027-02-29',
        '2027-13-01',
        '2027-3-1',
        '2027-03-01T00:00',
        20270301,
      ].map(isDay),
    ).toEqual([true, false, false, false, false, false]);
  });

  test('read in both languages', () => {
    expect(formatDay('2027-03-01', 'en', { weekday: true, year: true })).toBe(
      'Mon, 1 Mar 2027',
    );
    expect(formatDay('2027-03-01', 'gu', { weekday: true })).toBe(
      'સોમ, 1 માર્ચ',
    );
    expect(formatTime('2027-03-01T18:35:00Z', 'en')).toBe('12:05 am');
    expect(formatTime('2027-03-01T08:35:00Z', 'gu')).toBe('બપોરે 2:05');
  });
});

describe('a schedule', () => {
  test('holds exactly the days that stepping through its range reaches', () => {
    holds(
      day,
      fc.nat(90),
      fc.constantFrom(...FREQUENCIES),
      fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      (startDate, span, frequency, customDays) => {
        const endDate = addDays(startDate, span);
        const expected = [];
        for (
          let date = startDate;
          date <= endDate;
          date = addDays(date, { alternate: 2, weekly: 7 }[frequency] ?? 1)
        ) {
          if (frequency !== 'custom' || customDays.includes(weekdayOf(date)))
            expected.push(date);
        }
        expect(
          deliveryDates({ frequency, customDays, startDate, endDate }),
        ).toEqual(expected);
        expect(daysBetween(startDate, endDate)).toBe(span);
      },
    );
  });
});

describe('quantities', () => {
  test('of three decimals are stored exactly', () => {
    holds(
      milli,
      (stored) =>
        toMilli(fromMilli(stored)) === stored &&
        !orderedQuantityProblem(fromMilli(stored), 'kg'),
    );
  });

  test('convert without drift, and a bundle has no weight', () => {
    holds(
      milli,
      (stored) =>
        toKg(fromMilli(stored), 'tonne') === stored &&
        toKg(stored, 'bundle') === null,
    );
  });

  test('vary only beyond exactly 10%', () => {
    holds(
      fc.integer({ min: 1, max: 9_000_000 }),
      fc.constantFrom(1, -1),
      (tenth, sign) => {
        const differs = (by) =>
          hasVariance(fromMilli(tenth * 10), fromMilli(tenth * 10 + sign * by));
        return !differs(tenth) && differs(tenth + 1);
      },
    );
  });

  test('are grouped the Indian way, and read back in either script', () => {
    const indian = new Intl.NumberFormat('en-IN');
    holds(milli.map(fromMilli), (quantity) => {
      const text = formatNumber(quantity);
      return (
        text === indian.format(quantity) &&
        parseNumber(text) === quantity &&
        parseNumber(inGujarati(text)) === quantity
      );
    });
  });

  test.each(['', ' ', '1,5', '0,500', '1.2.3', '1e3', '5 kg', '0x10'])(
    'are never guessed from %j',
    (typed) => {
      expect(parseNumber(typed)).toBeNull();
    },
  );
});

describe('a phone number', () => {
  const number = fc
    .oneof(
      fc.integer({ min: 6e9, max: 1e10 - 1 }),
      fc.integer({ min: 91e8, max: 92e8 - 1 }),
    )
    .map(String);

  test('is the same however it is typed', () => {
    holds(
      number,
      fc.constantFrom('', '0', '91', '+91', '+91 ', '0091-'),
      fc.constantFrom('', ' ', '-'),
      fc.boolean(),
      (digits, prefix, gap, isGujarati) => {
        const typed = prefix + digits.slice(0, 5) + gap + digits.slice(5);
        return (
          normalizePhone(isGujarati ? inGujarati(typed) : typed) ===
          `+91${digits}`
        );
      },
    );
  });

  test.each([
    '987654321',
    '98765432101',
    '5876543210',
    '+9198765432',
    '+19876543210',
    '98765x43210',
  ])('is not %s', (typed) => {
    expect(normalizePhone(typed)).toBeNull();
  });
});

test('warnings survive being stored as bits', () => {
  holds(
    fc.subarray([...PROOF_WARNINGS]),
    (warnings) =>
      void expect(warningsIn(warningBits(warnings))).toEqual(warnings),
  );
});

test('Ahmedabad is about 198 km from Rajkot', () => {
  expect(
    metresBetween(
      { lat: 23.0225, lng: 72.5714 },
      { lat: 22.3039, lng: 70.8022 },
    ) / 1000,
  ).toBeCloseTo(198, -1);
});
