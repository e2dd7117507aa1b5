import { dayOf } from '#rules/days';
import {
  figureExplanation,
  figureName,
  type FigureName,
} from '#rules/figure-words';
import {
  type CountFigure,
  formatRate,
  type QuantityFigure,
} from '#rules/figures';
import {
  formatDay,
  formatNumber,
  formatQuantity,
  formatTime,
  localName,
} from '#rules/format';
import type { Period } from '#rules/periods';
import type { RateDto } from '../dto/figures.dto';
import { amountOf } from './amounts';
import { drawTrend, drawVillages } from './charts';
import { drawHeadlines } from './headlines';
import type { Report } from './report-contents.service';
import {
  BOTTOM,
  COLOURS,
  LEFT,
  PAGE,
  Sheet,
  type TableColumn,
  WIDTH,
} from './sheet';
import { REPORT_WORDS } from './words';

const EXCEPTIONS: CountFigure[] = [
  'total',
  'missed',
  'excused',
  'varied',
  'everFlagged',
  'warned',
];
const DEFINED: FigureName[] = [
  'received',
  'verified',
  'due',
  'missed',
  'excused',
  'onTime',
  'onTimeInFullRate',
  'fillRate',
  'flagRate',
  'approvalRate',
  'reach',
  'kgPerAnimal',
  'shortfall',
  'warned',
];

const number = (title: string, part: number): TableColumn => ({
  title,
  part,
  align: 'right',
});

function periodText({ from, to }: Period, { language }: Report): string {
  return [from, to]
    .map((day) => formatDay(day, language, { year: true }))
    .join(' – ');
}

function rateText({ rate, count, of }: RateDto, { language }: Report): string {
  return `${formatRate(rate)}\n${REPORT_WORDS[language].outOf(formatNumber(count), formatNumber(of))}`;
}

function drawTitle(sheet: Sheet, report: Report): void {
  const words = REPORT_WORDS[report.language];
  const filters = report.filters.map(
    ([filter, name]) => `${words.filters[filter]}: ${name}`,
  );
  const covers = filters.join('  ·  ') || words.wholeProgramme;
  const style = { size: 10, colour: COLOURS.chip };
  const height = 118 + sheet.heightOf(covers, WIDTH, style);
  sheet.doc.rect(0, 0, PAGE.width, height).fill(COLOURS.band);
  if (report.isDemo)
    sheet.text(words.demo, LEFT, 18, WIDTH, {
      ...style,
      size: 8.5,
      align: 'right',
    });
  sheet.text(words.title, LEFT, 34, WIDTH, {
    size: 24,
    bold: true,
    colour: COLOURS.white,
  });
  sheet.text(periodText(report.summary, report), LEFT, 71, WIDTH, {
    size: 13,
    bold: true,
    colour: COLOURS.white,
  });
  sheet.text(covers, LEFT, 94, WIDTH, style);
  sheet.y = height + 4;
}

function drawVendors(sheet: Sheet, report: Report): void {
  const { language, vendors } = report;
  const words = REPORT_WORDS[language];
  const name = (figure: FigureName): string => figureName(figure, language);
  sheet.section(
    words.vendors,
    vendors.length > 0 ? 70 : 0,
    vendors.length > 0 ? words.worstFirst : words.nothing,
  );
  sheet.table(
    [
      { title: words.filters.vendor, part: 0.21 },
      number(name('received'), 0.18),
      number(name('onTimeRate'), 0.17),
      number(name('onTimeInFullRate'), 0.17),
      number(name('fillRate'), 0.11),
      number(name('flagRate'), 0.16),
    ],
    vendors.map((vendor) => [
      vendor.name,
      amountOf(vendor, 'received', language, '\n'),
      rateText(vendor.rates.onTime, report),
      rateText(vendor.rates.onTimeInFull, report),
      formatRate(vendor.kg.fillRate ?? vendor.bundles.fillRate),
      rateText(vendor.rates.flag, report),
    ]),
  );
}

function drawExceptions(sheet: Sheet, report: Report): void {
  const { language, warned, summary } = report;
  const words = REPORT_WORDS[language];
  const { counts } = summary;
  sheet.section(words.exceptions, 60);
  sheet.table(
    EXCEPTIONS.map((figure) =>
      number(figureName(figure, language), 1 / EXCEPTIONS.length),
    ),
    [EXCEPTIONS.map((figure) => formatNumber(counts[figure]))],
    () => true,
  );
  if (warned.length === 0) return;

  sheet.y += 12;
  sheet.makeRoom(90);
  sheet.note(words.latestWarned(warned.length, formatNumber(counts.warned)));
  sheet.table(
    [
      { title: words.day, part: 0.1 },
      { title: words.filters.shed, part: 0.25 },
      { title: words.filters.vendor, part: 0.19 },
      number(figureName('ordered', language), 0.13),
      number(figureName('received', language), 0.13),
      { title: words.warning, part: 0.2 },
    ],
    warned.map((delivery) => {
      const counted = delivery.acceptedQuantity ?? delivery.receivedQuantity;
      return [
        formatDay(delivery.scheduledDate, language),
        localName(delivery.shed, language),
        delivery.vendorName,
        formatQuantity(delivery.quantity, delivery.unit, language),
        counted === null || delivery.status === 'cancelled'
          ? '–'
          : formatQuantity(counted, delivery.unit, language),
        (delivery.warnings ?? [])
          .map((warning) => words.warnings[warning])
          .join('\n'),
      ];
    }),
  );
}

function drawReconciliation(sheet: Sheet, { language, summary }: Report): void {
  const words = REPORT_WORDS[language];
  const lines: [sign: string, figure: QuantityFigure][] = [
    ['', 'verified'],
    ['+ ', 'awaiting'],
    ['+ ', 'flagged'],
    ['= ', 'received'],
    ['+ ', 'shortfall'],
    ['+ ', 'cancelled'],
    ['+ ', 'open'],
    ['= ', 'ordered'],
  ];
  sheet.section(
    figureName('reconciliation', language),
    172,
    figureExplanation('reconciliation', language),
  );
  sheet.table(
    [
      { title: '', part: 0.56 },
      number(words.kg, 0.22),
      number(words.bundles, 0.22),
    ],
    lines.map(([sign, figure]) => [
      sign + figureName(figure, language),
      formatNumber(summary.kg[figure]),
      formatNumber(summary.bundles[figure]),
    ]),
    (row) => lines[row]?.[0] === '= ',
  );
}

function drawDefinitions(sheet: Sheet, { language }: Report): void {
  const words = REPORT_WORDS[language];
  const nameWidth = 125;
  sheet.section(words.definitions, DEFINED.length * 19, words.periodRule);
  for (const figure of DEFINED) {
    const explanation = figureExplanation(figure, language);
    const height =
      sheet.heightOf(explanation, WIDTH - nameWidth, { size: 8.5 }) + 4;
    sheet.makeRoom(height);
    sheet.fitted(figureName(figure, language), LEFT, sheet.y, nameWidth - 8, {
      size: 8.5,
      bold: true,
    });
    sheet.text(explanation, LEFT + nameWidth, sheet.y, WIDTH - nameWidth, {
      size: 8.5,
    });
    sheet.y += height;
  }
}

function drawFooters(sheet: Sheet, { language, madeAt, isDemo }: Report): void {
  const words = REPORT_WORDS[language];
  const time = `${formatDay(dayOf(madeAt), language, { year: true })}, ${formatTime(madeAt, language)}`;
  const style = { size: 7.5, colour: COLOURS.quiet };
  const { count } = sheet.doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    sheet.doc.switchToPage(page);
    sheet.rule(BOTTOM + 16);
    sheet.text(
      `${isDemo ? words.demo : words.title}  ·  ${words.madeAt(time)}`,
      LEFT,
      BOTTOM + 22,
      WIDTH,
      style,
    );
    sheet.text(words.page(page + 1, count), LEFT, BOTTOM + 22, WIDTH, {
      ...style,
      align: 'right',
    });
  }
}

export async function drawReport(
  report: Report,
): Promise<AsyncIterable<string | Uint8Array>> {
  const words = REPORT_WORDS[report.language];
  const sheet = await Sheet.open(words.title, report.language);
  drawTitle(sheet, report);
  sheet.section(
    words.headlines,
    0,
    words.comparedWith(periodText(report.summary.previous, report)),
  );
  for (const draw of [
    drawHeadlines,
    drawTrend,
    drawReconciliation,
    drawVillages,
    drawVendors,
    drawExceptions,
    drawDefinitions,
    drawFooters,
  ])
    draw(sheet, report);
  sheet.doc.end();
  return sheet.doc;
}
