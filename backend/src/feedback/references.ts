// A report's short name, for reading over the phone.
export const FIRST_REPORT_NUMBER = 1001;

export const referenceOf = (number: number | string): string => `F-${number}`;
