import { figureName, type FigureName } from '#rules/figure-words';
import { formatRate } from '#rules/figures';
import { formatNumber } from '#rules/format';
import type { PeriodSummaryDto, RateDto } from '../dto/figures.dto';
import { inKg, plusBundles, rounded } from './amounts';
import type { Report } from './report-contents.service';
import { COLOURS, LEFT, type Sheet, WIDTH } from './sheet';
import { REPORT_WORDS } from './words';

type Tile = [name: string, value: string, detail: string];

const PER_ROW = 4;
const GAP = 8;
const TILE = {
  width: (WIDTH - GAP * (PER_ROW - 1)) / PER_ROW,
  height: 80,
  padding: 10,
};

function tilesOf(summary: PeriodSummaryDto, { language }: Report): Tile[] {
  const words = REPORT_WORDS[language];
  const { kg, bundles, reach, rates, kgPerAnimal } = summary;
  const name = (figure: FigureName): string => figureName(figure, language);
  const rate = (
    figure: FigureName,
    { rate: part, count, of }: RateDto,
  ): Tile => [
    name(figure),
    formatRate(part),
    words.outOf(formatNumber(count), formatNumber(of)),
  ];
  const { dry, green, partial } = kgPerAnimal;
  const [filled, unit] =
    kg.fillRate === null && bundles.fillRate !== null
      ? [bundles, words.bundles]
      : [kg, words.kg];
  return [
    [
      name('received'),
      inKg(kg.received, language),
      plusBundles(bundles.received, language),
    ],
    [
      name('verified'),
      inKg(kg.verified, language),
      plusBundles(bundles.verified, language),
    ],
    [
      words.cattle,
      formatNumber(reach.cattle),
      words.places(formatNumber(reach.sheds), formatNumber(reach.villages)),
    ],
    [
      name('kgPerAnimal'),
      dry === null || green === null
        ? '–'
        : `${formatNumber(dry, 1)} + ${formatNumber(green, 1)}`,
      partial ? words.partial : words.dryAndGreen,
    ],
    rate('onTimeRate', rates.onTime),
    rate('onTimeInFullRate', rates.onTimeInFull),
    [
      `${name('fillRate')} (${unit.toLowerCase()})`,
      formatRate(filled.fillRate),
      words.outOf(
        formatNumber(rounded(filled.filled)),
        formatNumber(rounded(filled.dueOrdered)),
      ),
    ],
    rate('approvalRate', summary.approval),
  ];
}

export function drawHeadlines(sheet: Sheet, report: Report): void {
  const words = REPORT_WORDS[report.language];
  const tiles = tilesOf(report.summary, report);
  const before = tilesOf(report.summary.previous, report);
  const { width, height, padding } = TILE;
  tiles.forEach(([name, value, detail], index) => {
    const left = LEFT + (index % PER_ROW) * (width + GAP);
    const top = sheet.y + Math.floor(index / PER_ROW) * (height + GAP);
    const [x, inner] = [left + padding, width - 2 * padding];
    const quiet = { size: 7.5, colour: COLOURS.quiet };
    sheet.doc
      .roundedRect(left, top, width, height, 11)
      .lineWidth(0.6)
      .fillAndStroke(COLOURS.page, COLOURS.border);
    sheet.fitted(name, x, top + 8, inner, { size: 8.5, bold: true });
    sheet.fitted(value, x, top + 21, inner, {
      size: 17,
      bold: true,
      colour: COLOURS.action,
    });
    sheet.fitted(detail, x, top + 47, inner, quiet);
    sheet.fitted(
      words.before(before[index]?.[1] ?? ''),
      x,
      top + 60,
      inner,
      quiet,
    );
  });
  sheet.y += Math.ceil(tiles.length / PER_ROW) * (height + GAP) - GAP;
}
