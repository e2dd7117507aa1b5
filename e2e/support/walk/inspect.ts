import AxeBuilder from '@axe-core/playwright';

/** What a Gujarati reader meets in Latin letters: abbreviations, codes and the other language's name. */
const LATIN_BY_DESIGN =
  /SMS|PDF|CSV|Excel|xlsx|JPEG|PNG|WebP|English|GJ \d+ [A-Z]+|\b[FS]-\d+/g;
/** The records that a trial begins with. */
const SAMPLE_NAMES = /Sample [A-Za-z ]+|SAMPLE-\d|Tempo/g;

/** Runs in the page. Screens behind the one in front are hidden, and are passed over. */
function readScreen() {
  const root =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const words = [];
  const tooWide = [];
  for (const element of [root, ...root.querySelectorAll('*')]) {
    const shown = element.closest('select') ?? element;
    if (!shown.checkVisibility({ visibilityProperty: true })) continue;
    const text = [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .map((node) => node.textContent)
      .join('');
    const labels = ['aria-label', 'aria-valuetext', 'alt', 'placeholder'].map(
      (name) => element.getAttribute(name),
    );
    words.push(text, ...(element.closest('[aria-hidden=true]') ? [] : labels));
    if (!text.trim() && !element.matches('input, select, [role=button]'))
      continue;

    let scroller = element.parentElement;
    while (scroller && getComputedStyle(scroller).overflowX !== 'auto')
      scroller = scroller.parentElement;
    const { left, right } = (scroller ?? element).getBoundingClientRect();
    const spills =
      text.trim() &&
      element.scrollWidth > element.clientWidth + 2 &&
      element.clientWidth > 1 &&
      getComputedStyle(element).overflowX === 'visible';
    if (left < -1 || right > innerWidth + 1 || spills)
      tooWide.push(element.textContent || element.outerHTML.slice(0, 80));
  }
  if (document.documentElement.scrollWidth > innerWidth) tooWide.push('page');
  return { words: words.filter(Boolean), tooWide };
}

/** What is wrong with the screen in front. `allowed` is English that belongs there. */
export async function problemsOn(page, allowed?: RegExp): Promise<string[]> {
  const { words, tooWide } = await page.evaluate(readScreen);
  // Loading axe takes as long as a scan, and the app stays on one page.
  const axeSource = (await page.evaluate("'axe' in window")) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const english = words.filter((text) =>
    /[A-Za-z]{2}/.test(
      text
        .replace(allowed ?? '', '')
        .replace(LATIN_BY_DESIGN, '')
        .replace(SAMPLE_NAMES, ''),
    ),
  );
  // An icon that the build left out is drawn as a question mark.
  const unfilled = words.filter((text) => /\{\{|^\?$/.test(text));
  return [
    ...new Set([
      ...english.map((text) => `English: ${text}`),
      ...unfilled.map((text) => `unfilled: ${text}`),
      ...tooWide.map((text) => `too wide: ${text}`),
      ...violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes: [{ html, failureSummary }] }) =>
            `axe ${id}: ${html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)} ${failureSummary}`,
        ),
    ]),
  ];
}
