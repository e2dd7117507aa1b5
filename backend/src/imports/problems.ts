import {
  IMPORT_LIMITS,
  type ImportProblem,
  type ImportRowError,
  type SheetProblem,
} from '#rules/directory';
import { ApiError } from '../http/api-error';

/** Thrown while one cell is read. */
export class CellError extends Error {
  constructor(
    readonly problem: ImportProblem,
    readonly value?: string,
  ) {
    super(problem);
  }
}

const SHEET_MESSAGES: Record<SheetProblem, string> = {
  unreadable: 'This is not a CSV or xlsx file that can be read',
  not_utf8: 'The text is not UTF-8: save the sheet as xlsx or "CSV UTF-8"',
  too_big: `A sheet may have ${IMPORT_LIMITS.rows} rows and ${IMPORT_LIMITS.megabytes} MB: split it, and delete stray cells`,
  open_quote: 'A quotation mark is opened and never closed',
  no_header: 'No row of column headings was found: start from the template',
  no_rows: 'There are no rows under the headings',
  many_sheets: 'Several sheets have these headings: import one at a time',
  missing_column: 'This column is needed and missing',
  repeated_column: 'Another column means the same: delete one',
  extra_cells:
    'The row has more cells than there are headings: quote text that holds a comma',
  repeated_row: 'An earlier row gives other details for the same record',
  lost_digits:
    'The spreadsheet shortened this number and lost digits: format the column as text and type it again',
  lost_letters:
    'The letters were lost in saving: save the sheet as xlsx or "CSV UTF-8"',
  became_date:
    'The spreadsheet made this a date: format the column as text and type it again',
  unclear_number: 'The mark may be decimal or for thousands: leave it out',
  unknown_choice: 'This is not one of the allowed words',
  no_match: 'No such record: check the spelling, or add it first',
  many_matches:
    'More than one record matches: add the district, or give them different names',
  in_use: 'Open work or an active record still depends on this',
};

function messageOf({ problem, value, firstRow }: ImportRowError): string {
  const wording =
    SHEET_MESSAGES[problem as SheetProblem] ?? problem.replaceAll('_', ' ');
  const earlier = firstRow ? ` (row ${firstRow})` : '';
  return (value ? `"${value}": ` : '') + wording + earlier;
}

const VALUE_SHOWN = 60;

/** The refusal of a whole file. */
export function refusalOf(found: ImportRowError[]): ApiError {
  const errors = found
    .toSorted((one, other) => one.row - other.row)
    .slice(0, IMPORT_LIMITS.errorsListed)
    .map((error) => ({
      ...error,
      value: error.value?.slice(0, VALUE_SHOWN).toWellFormed(),
    }))
    .map((error) => ({ ...error, message: messageOf(error) }));
  const [first] = errors;
  return new ApiError(
    first?.problem === 'too_big' ? 'too_large' : 'invalid_input',
    { errors },
    `Nothing was saved. Row ${first?.row}: ${first?.message}`,
  );
}

export function fileRefusal(problem: SheetProblem, row = 1): ApiError {
  return refusalOf([{ row, column: null, problem }]);
}
