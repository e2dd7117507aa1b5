// A4 pages in the app's look, written from the top down.

export const COLOURS = {
  page: '#fff3f4',
  action: '#ab1e24',
  heading: '#7a181d',
  body: '#4f1c20',
  quiet: '#7d4a4f',
  border: '#e8c3c4',
  chip: '#f9ebec',
  band: '#7f1b21',
  white: '#ffffff',
  green: '#4a8a26',
  dry: '#d9ad3c',
};

export const PAGE = { width: 595.28, height: 841.89 };
export const LEFT = 42;
export const WIDTH = PAGE.width - 2 * LEFT;
export const BOTTOM = PAGE.height - 58;
const TOP = 44;
const LINE_HEIGHT = 1.45;

const FONTS = {
  latin:
    require.resolve('@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf'),
  latinBold:
    require.resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
  gujarati:
    require.resolve('@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf'),
  gujaratiBold:
    require.resolve('@expo-google-fonts/noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf'),
};

export interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

export interface TableColumn {
  title: string;
  /** Its part of the page's width. */
  part: number;
  align?: 'right';
}

export class Sheet {
  /** Where the next block starts. */
  y = TOP;

  private constructor(readonly doc: PDFKit.PDFDocument) {}

  static async open(title: string, lang: string): Promise<Sheet> {
    // Large, and seldom needed, so it is loaded with the first report.
    const { default: PDFDocument } = await import('pdfkit');
    const doc = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      font: FONTS.latin,
      lang,
      info: { Title: title },
    });
    for (const [name, file] of Object.entries(FONTS))
      doc.registerFont(name, file);
    return new Sheet(doc);
  }

  heightOf(text: string, width: number, style: TextStyle = {}): number {
    return this.doc.heightOfString(
      text || ' ',
      this.prepare(text, width, style),
    );
  }

  /** Wraps within `width`, and returns its height. */
  text(
    text: string,
    x: number,
    y: number,
    width: number,
    style: TextStyle = {},
  ): number {
    const { size = 9, colour = COLOURS.body } = style;
    const height = this.heightOf(text, width, style);
    this.doc.fillColor(colour).text(text, x, y + size * 1.05, {
      ...this.prepare(text, width, style),
      baseline: 'alphabetic',
    });
    return height;
  }

  /** One line, in smaller letters if need be. */
  fitted(
    text: string,
    x: number,
    y: number,
    width: number,
    style: TextStyle = {},
  ): void {
    const { size = 9 } = style;
    this.prepare(text, width, style);
    const fitting = Math.min(
      size,
      (size * (width - 2)) / this.doc.widthOfString(text),
    );
    this.text(text, x, y + size - fitting, width, { ...style, size: fitting });
  }

  rule(y: number, from = LEFT): void {
    this.doc
      .moveTo(from, y)
      .lineTo(LEFT + WIDTH, y)
      .lineWidth(0.5)
      .stroke(COLOURS.border);
  }

  /** Turns the page unless that much still fits, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM) return false;
    this.doc.addPage();
    this.y = TOP;
    return true;
  }

  note(text: string): void {
    this.y +=
      this.text(text, LEFT, this.y, WIDTH, {
        size: 8.5,
        colour: COLOURS.quiet,
      }) + 6;
  }

  /** `keep` is how much of what follows must share its page. */
  section(title: string, keep: number, note?: string): void {
    this.y += 16;
    this.makeRoom(keep + 50);
    this.y +=
      this.text(title, LEFT, this.y, WIDTH, {
        size: 13.5,
        bold: true,
        colour: COLOURS.heading,
      }) + 2;
    if (note) this.note(note);
    else this.y += 4;
  }

  /** The titles repeat on each page. */
  table(
    columns: TableColumn[],
    rows: string[][],
    isBold: (row: number) => boolean = () => false,
  ): void {
    const titles = columns.map((column) => column.title);
    const heading = { size: 8, bold: true, colour: COLOURS.heading };
    const widthOf = (index: number): number =>
      (columns[index]?.part ?? 0) * WIDTH;
    const heightOf = (cells: string[], style: TextStyle): number =>
      8 +
      Math.max(
        ...cells.map((cell, index) =>
          this.heightOf(cell, widthOf(index) - 12, style),
        ),
      );
    const write = (cells: string[], style: TextStyle): void => {
      let x = LEFT;
      cells.forEach((cell, index) => {
        this.text(cell, x + 6, this.y + 4, widthOf(index) - 12, {
          ...style,
          align: columns[index]?.align,
        });
        x += widthOf(index);
      });
      this.y += heightOf(cells, style);
    };
    rows.forEach((cells, row) => {
      const style = { size: 8.5, bold: isBold(row) };
      const titlesHeight = heightOf(titles, heading);
      if (
        this.makeRoom(
          heightOf(cells, style) + (row === 0 ? titlesHeight : 0),
        ) ||
        row === 0
      ) {
        this.doc
          .roundedRect(LEFT, this.y, WIDTH, titlesHeight, 6)
          .fill(COLOURS.chip);
        write(titles, heading);
      }
      write(cells, style);
      this.rule(this.y);
    });
  }

  /** Chooses the font by the text's script, and gives both scripts one line height. */
  private prepare(
    text: string,
    width: number,
    { size = 9, bold, align }: TextStyle,
  ): PDFKit.Mixins.TextOptions {
    const script = /\p{Script=Gujarati}/u.test(text) ? 'gujarati' : 'latin';
    this.doc.font(bold ? `${script}Bold` : script).fontSize(size);
    return {
      width,
      align,
      lineGap: size * LINE_HEIGHT - this.doc.currentLineHeight(true),
    };
  }
}
