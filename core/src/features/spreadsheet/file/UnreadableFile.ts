/** Each has a sentence under `spreadsheet.unreadable` in the translations. */
export type FileProblem =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'unpacksTooLarge'
  | 'oldExcel'
  | 'pdf'
  | 'markup'
  | 'otherArchive'
  | 'notText'
  | 'unsureEncoding'
  | 'damaged'
  | 'brokenQuotes';

export class UnreadableFile extends Error {
  constructor(
    readonly problem: FileProblem,
    /** Counted from 1, where the problem is in one row. */
    readonly row?: number,
  ) {
    super(problem);
  }
}
