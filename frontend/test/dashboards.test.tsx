import { fireEvent, render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { Meter } from '@/components/charts/Meter';
import { Change } from '@/components/dashboards/parts/Change';
import { chooseLanguage } from '@/services/language';
import { colors, tints } from '@/styles/theme';

const HIDDEN = { includeHiddenElements: true };
const COLOR = '#123456';

beforeEach(() => chooseLanguage('en'));

function layOut(width) {
  for (const view of screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  ))
    fireEvent(view, 'layout', { nativeEvent: { layout: { width } } });
}

const bars = () =>
  screen
    .UNSAFE_queryAllByType(Rect)
    .map(({ props }) => props)
    .filter(({ fill }) => fill === COLOR);

function renderColumns(values, opened = []) {
  render(
    <ColumnChart
      height={100}
      series={[{ label: 'Dry', color: COLOR }]}
      columns={values.map((value, index) => ({
        id: `${index}`,
        name: `Day ${index}`,
        tick: `${index}`,
        parts: [value],
        value: `${value} kg`,
        onPress: () => opened.push(index),
      }))}
    />,
  );
  layOut(240);
}

describe('a column chart', () => {
  it('draws columns to the scale of its axis, grouped the Indian way', () => {
    renderColumns([50_000, 190_000]);
    expect(screen.getByText('2,00,000', HIDDEN)).toBeTruthy();
    expect(bars().map(({ height }) => Math.round(height))).toEqual([25, 95]);
  });

  it.each([[[]], [[0, 0, 0]], [[0.4]]])(
    'has a whole-number axis for %j',
    (values) => {
      renderColumns(values);
      expect(screen.getAllByText('2', HIDDEN)).not.toEqual([]);
      expect(bars().every(({ height }) => height >= 0 && height <= 100)).toBe(
        true,
      );
    },
  );

  it('chooses a column on the first tap and opens it on the second', () => {
    const opened = [];
    renderColumns([5, 0, 7, 0], opened);
    expect(screen.getByLabelText('Day 2, 7 kg')).toBeTruthy();

    fireEvent.press(screen.getAllByTestId('column', HIDDEN)[0]);
    expect(screen.getByLabelText('Day 0, 5 kg')).toBeTruthy();
    expect(opened).toEqual([]);
    fireEvent.press(screen.getAllByTestId('column', HIDDEN)[0]);
    expect(opened).toEqual([0]);
  });

  it('lists every value as text, each opening its rows', () => {
    const opened = [];
    renderColumns([5, 0, 7], opened);
    fireEvent.press(screen.getByText('Show values'));
    fireEvent.press(screen.getByLabelText('Day 1, 0 kg'));
    expect(opened).toEqual([1]);
  });
});

it('draws a meter in proportion to its maximum', () => {
  render(<Meter parts={[30]} palette={[COLOR]} max={120} />);
  layOut(200);
  expect(bars().map(({ width }) => Math.round(width))).toEqual([50]);
});

it.each([
  [12, 10, 'up', 'Up from 10', tints.done.ink],
  [12, 10, 'down', 'Up from 10', tints.trouble.ink],
  [8, 10, 'down', 'Down from 10', tints.done.ink],
  [10.2, 10, 'up', 'Before: 10', colors.quiet],
] as const)(
  'words %s after %s, where %s is better, as "%s"',
  (now, before, better, words, color) => {
    render(
      <Change {...{ now, before, better }} show={(value) => value.toFixed()} />,
    );
    expect(screen.getByText(words)).toHaveStyle({ color });
  },
);

test('shows no change when there is no earlier figure', () => {
  render(<Change now={10} before={null} show={String} />);
  expect(screen.toJSON()).toBeNull();
});
