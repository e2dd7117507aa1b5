import { Picker } from '@react-native-picker/picker';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import { CodeInput } from '@/components/ui/CodeInput';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/useToday';
import { en } from '@/locales/en';
import { enOffice } from '@/locales/en/office';
import { gu } from '@/locales/gu';
import { guOffice } from '@/locales/gu/office';
import { i18n } from '@/services/i18n';
import { colors, fodderTints, fonts, tints } from '@/styles/theme';

beforeEach(() => i18n.changeLanguage('en'));
afterEach(() => jest.useRealTimers());

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each([
  ...Object.values({ ...tints, ...fodderTints }).map(({ ink, fill }) => [
    ink,
    fill,
  ]),
  [colors.quiet, colors.chip],
  [colors.action, colors.chip],
  [colors.action, colors.onAction],
  [colors.drawer, colors.border],
])('%s and %s have a contrast of 4.5', (dark, light) => {
  expect(luminance(light) / luminance(dark)).toBeGreaterThanOrEqual(4.5);
});

function blanksOf(words: any): any {
  if (typeof words === 'string')
    return [...new Set(words.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(words)
      // English may say "one" in words.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, value]) => [key, blanksOf(value)]),
  );
}

test('each Gujarati text fills in the same values as its English', () => {
  expect(blanksOf({ gu, office: guOffice })).toEqual(
    blanksOf({ gu: en, office: enOffice }),
  );
});

test('plurals work on a phone without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  Object.assign(Intl, { PluralRules: undefined });
  try {
    i18n.services.pluralResolver.clearCache();
    expect([1, 2].map((count) => i18n.t('common.age.days', { count }))).toEqual(
      ['1 day ago', '2 days ago'],
    );
  } finally {
    Object.assign(Intl, { PluralRules });
  }
});

test('Gujarati text gets its font in English mode too', () => {
  render(<Text>Shed: {'ગૌશાળા'}</Text>);
  expect(screen.getByText('Shed: ગૌશાળા')).toHaveStyle({
    fontFamily: fonts.gujarati.regular,
  });
});

test('a problem names its limit, and is read out with its field', () => {
  render(
    <TextField
      label="Quantity"
      value=""
      onChange={() => {}}
      problem="too_large"
      limits={{ too_large: 100_000 }}
    />,
  );
  expect(screen.getByHintText('Enter 1,00,000 or less')).toBe(
    screen.getByLabelText('Quantity'),
  );
});

test('an error with an unknown code still gets words', () => {
  render(<ErrorNotice error={{ code: 'ERR_CAMERA' }} />);
  expect(screen.getByText(en.errors.api.internal)).toBeTruthy();
});

test('a code can be typed in Gujarati digits, or pasted with a space', () => {
  function Form() {
    const [code, setCode] = useState('');
    return <CodeInput label="Code" value={code} onChange={setCode} />;
  }
  render(<Form />);
  fireEvent.changeText(screen.getByLabelText('Code'), '૧૨૩ 456');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
  expect(screen.getByText('3')).toBeTruthy();
});

test("a group's heading in a picker cannot be chosen", () => {
  function Form() {
    const [value, setValue] = useState<string>();
    const options = [{ value: 'makai', label: 'Makai', group: 'Green' }];
    return (
      <>
        <Select
          label="Fodder"
          options={options}
          value={value}
          onChange={setValue}
        />
        <Text>{value ?? 'nothing'}</Text>
      </>
    );
  }
  render(<Form />);
  const pick = (value: string) =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  pick('group:Green');
  expect(screen.getByText('nothing')).toBeTruthy();
  pick('makai');
  expect(screen.getByText('makai')).toBeTruthy();
});

test('the calendar takes a range across months, and speaks Gujarati', async () => {
  await i18n.changeLanguage('gu');
  function Form() {
    const [range, setRange] = useState({
      start: '2027-01-10',
      end: '2027-01-10',
    });
    return (
      <>
        <MonthCalendar
          minDay="2027-01-06"
          range={range}
          onRangeChange={setRange}
        />
        <Text>{`${range.start} to ${range.end}`}</Text>
      </>
    );
  }
  render(<Form />);
  expect(screen.getByLabelText('મંગળ, 5 જાન્યુ 2027')).toBeDisabled();
  fireEvent.press(screen.getByLabelText('રવિ, 31 જાન્યુ 2027'));
  fireEvent.press(screen.getByLabelText('આવતો મહિનો'));
  fireEvent.press(screen.getByLabelText('મંગળ, 2 ફેબ્રુ 2027'));
  expect(screen.getByText('2027-01-31 to 2027-02-02')).toBeTruthy();
});

test('today changes at midnight in India', () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T18:29:59Z') });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-01-06');
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe('2027-01-07');
});
