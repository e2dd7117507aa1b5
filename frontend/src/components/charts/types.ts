export interface Series {
  label: string;
  color: string;
}

/** One bar or column. */
export interface ChartItem {
  id: string;
  name: string;
  /** One for each series, stacked. They set the bar's size and are never shown. */
  parts: number[];
  /** The figure, in words. */
  value: string;
  detail?: string;
  onPress: () => void;
}

export function sizeOf({ parts }: ChartItem): number {
  return parts.reduce((sum, part) => sum + part, 0);
}
