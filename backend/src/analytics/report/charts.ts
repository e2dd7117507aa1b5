import { figureExplanation, figureName } from '#rules/figure-words';
import type { Measure, QuantityFigure } from '#rules/figures';
import {
  formatDay,
  formatNumber,
  localName,
  SHORT_MONTH_NAMES,
} from '#rules/format';
import { mapValues } from '../totals';
import { amountOf, type Quantities } from './amounts';
import type { Report } from './report-contents.service';
import { COLOURS, LEFT, type Sheet, WIDTH } from './sheet';
import { REPORT_WORDS } from './words';

const CATEGORIES = ['green', 'dry'] as const;
const TREND_HEIGHT = 100;
const AXIS_WIDTH = 52;
const MOST_LABELS = 13;
const VILLAGES_SHOWN = 15;
const NAME_WIDTH = 140;
const VALUE_WIDTH = 140;

/** Kilograms, unless only bundles came. */
const measureOf = ({ summary }: Report): Measure =>
  summary.kg.received === 0 && summary.bundles.received > 0 ? 'bundles' : 'kg';

function drawLegend(sheet: Sheet, report: Report): void {
  const { language, summary } = report;
  CATEGORIES.forEach((category, index) => {
    const x = LEFT + (index * WIDTH) / 2;
    sheet.doc.roundedRect(x, sheet.y + 2, 8, 8, 2).fill(COLOURS[category]);
    const label = `${figureName(category, language)}: ${amountOf(summary, category, language)}`;
    sheet.fitted(label, x + 13, sheet.y, WIDTH / 2 - 13, { size: 8.5 });
  });
  sheet.y += 20;
}

/** The smallest round step of which four reach `highest`. */
function gridStep(highest: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(1, highest / 4)));
  return (
    power * ([1, 2, 2.5, 5].find((step) => step * power * 4 >= highest) ?? 10)
  );
}

export function drawTrend(sheet: Sheet, report: Report): void {
  const { language, trend, summary } = report;
  const words = REPORT_WORDS[language];
  const measure = measureOf(report);
  if (summary[measure].received === 0)
    return sheet.section(words.trend, 0, words.nothing);

  sheet.section(
    `${words.trend} (${words[measure].toLowerCase()})`,
    TREND_HEIGHT + 40,
  );
  drawLegend(sheet, report);
  const step = gridStep(Math.max(...trend.map((row) => row[measure].received)));
  const base = sheet.y + TREND_HEIGHT + 6;
  const heightOf = (quantity: number): number =>
    (quantity / step / 4) * TREND_HEIGHT;
  const small = { size: 7, colour: COLOURS.quiet };
  for (let line = 0; line <= 4; line++) {
    const y = base - heightOf(line * step);
    sheet.rule(y, LEFT + AXIS_WIDTH);
    sheet.fitted(formatNumber(line * step), LEFT, y - 5, AXIS_WIDTH - 6, {
      ...small,
      align: 'right',
    });
  }

  const slot = (WIDTH - AXIS_WIDTH) / trend.length;
  const barWidth = Math.min(30, slot * 0.68);
  const labelEvery = Math.ceil(trend.length / MOST_LABELS);
  trend.forEach(({ id, [measure]: quantities }, index) => {
    const middle = LEFT + AXIS_WIDTH + slot * (index + 0.5);
    let top = base;
    for (const category of CATEGORIES) {
      const height = heightOf(quantities[category]);
      if (height > 0)
        sheet.doc
          .rect(middle - barWidth / 2, (top -= height), barWidth, height)
          .fill(COLOURS[category]);
    }
    const write = (text: string, y: number): void =>
      sheet.fitted(
        text,
        middle - (slot * labelEvery) / 2,
        y,
        slot * labelEvery,
        { ...small, align: 'center' },
      );
    if (labelEvery === 1) write(formatNumber(quantities.received, 0), top - 12);
    if (index % labelEvery > 0) return;
    const isMonth = id.length === 7;
    write(
      isMonth
        ? `${SHORT_MONTH_NAMES[language][Number(id.slice(5)) - 1]} ${id.slice(0, 4)}`
        : formatDay(id, language),
      base + 3,
    );
  });
  sheet.y = base + 16;
}

function sumOf(rows: Quantities[]): Quantities {
  const total = (measure: Measure): Quantities[Measure] => ({
    ...mapValues(
      rows[0]?.[measure] as Record<QuantityFigure, number>,
      (_, figure) => rows.reduce((sum, row) => sum + row[measure][figure], 0),
    ),
    fillRate: null,
  });
  return { kg: total('kg'), bundles: total('bundles') };
}

export function drawVillages(sheet: Sheet, report: Report): void {
  const { language, villages, summary } = report;
  const words = REPORT_WORDS[language];
  const measure = measureOf(report);
  if (summary[measure].received === 0)
    return sheet.section(words.villages, 0, words.nothing);

  const shown = villages.slice(0, VILLAGES_SHOWN);
  sheet.section(
    words.villages,
    40 + shown.length * 18,
    figureExplanation('sharedShed', language),
  );
  drawLegend(sheet, report);
  const drawRow = (name: string, row: Quantities, bold = false): number => {
    const style = { size: 8.5, bold };
    const height = sheet.heightOf(name, NAME_WIDTH - 8, style) + 5;
    sheet.makeRoom(height);
    const top = sheet.y;
    sheet.text(name, LEFT, top, NAME_WIDTH - 8, style);
    sheet.fitted(
      amountOf(row, 'received', language),
      LEFT + WIDTH - VALUE_WIDTH,
      top,
      VALUE_WIDTH,
      { ...style, align: 'right' },
    );
    sheet.y += height;
    return top;
  };

  const scale =
    (WIDTH - NAME_WIDTH - VALUE_WIDTH) /
    Math.max(...shown.map((row) => row[measure].received));
  for (const village of shown) {
    const top = drawRow(localName(village, language), village);
    let x = LEFT + NAME_WIDTH;
    for (const category of CATEGORIES) {
      const width = village[measure][category] * scale;
      if (width > 0)
        sheet.doc.rect(x, top + 1, width, 10).fill(COLOURS[category]);
      x += width;
    }
  }
  const others = villages.slice(VILLAGES_SHOWN);
  if (others.length > 0)
    drawRow(words.otherVillages(others.length), sumOf(others));
  sheet.rule(sheet.y);
  sheet.y += 4;
  drawRow(figureName('received', language), summary, true);
}
