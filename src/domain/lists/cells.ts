import Papa from 'papaparse';

/** A whole number, also as "4x" or a spreadsheet's "4.0". Null for "1.5", "-1" and "1.000". */
export const quantityOf = (cell: string): number | null => {
  const digits = /^[x×]?\s*(\d{1,9})(?:[.,]00?)?\s*[x×]?$/i.exec(cell.normalize('NFKC'))?.[1];
  return digits === undefined ? null : Number(digits);
};

/** Starts of a cell that a spreadsheet runs as a formula, and the apostrophe that guards them. */
export const FORMULA_START = /^['=+\-@＝＋－＠\t\r]/;

/** Undoes the apostrophe that keeps a cell text. */
export const unguarded = (cell: string): string =>
  cell[0] === "'" && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;

/** Tags share a cell as a CSV line of their own, so that a tag can hold commas and quotes. */
export const joinTags = (tags: readonly string[]): string => Papa.unparse([tags]);

export const splitTags = (cell: string): string[] => {
  const {data, errors} = Papa.parse<string[]>(cell, {delimiter: ',', newline: '\n'});
  // Other apps join tags with bare commas, so a quote there is only a character.
  const tags = errors.length > 0 ? cell.split(/[,\n]/) : data.flat();
  return tags.map(tag => tag.trim()).filter(Boolean);
};

/** Keeps each answer: a column repeats a few values thousands of times. */
export const remembered = <Value>(work: (cell: string) => Value): ((cell: string) => Value) => {
  const answers = new Map<string, Value>();
  return cell => {
    let answer = answers.get(cell);
    if (answer === undefined && !answers.has(cell)) {
      answer = work(cell);
      answers.set(cell, answer);
    }
    return answer as Value;
  };
};
