// What the user draws on a picture, in that picture's own pixels.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Mark {
  tool: 'pen' | 'box';
  points: [Point, ...Point[]];
}

export const PEN_COLOR = '#e5171f';

export function penWidthFor({ width, height }: Size): number {
  return Math.max(width, height) / 120;
}

/** An SVG path. It begins with a line of no length, so that a tap leaves a dot. */
export function pathOf({ points }: Mark): string {
  return `M${[points[0], ...points].map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** From where the thumb came down to where it is. A tap covers a thumb's width. */
export function boxOf({ points }: Mark, picture: Size): Point & Size {
  const [start] = points;
  const end = points.at(-1) ?? start;
  const least = Math.max(picture.width, picture.height) / 24;
  const span = (from: number, to: number): [number, number] => {
    const length = Math.max(Math.abs(to - from), least);
    return [Math.floor((from + to - length) / 2), Math.ceil(length) + 1];
  };
  const [x, width] = span(start.x, end.x);
  const [y, height] = span(start.y, end.y);
  return { x, y, width, height };
}

export interface Drawing {
  uri: string;
  size: Size;
  marks: Mark[];
}
