export interface CardLine {
  quantity: number;
  name: string;
  /** Left out or empty, the line names no printing. */
  setCode?: string;
  collectorNumber?: string;
  foil?: boolean;
}

const plainLine = ({quantity, name, setCode, collectorNumber, foil}: CardLine): string =>
  [
    quantity,
    name,
    setCode && `(${setCode.toUpperCase()})`,
    setCode && collectorNumber,
    foil && '*F*',
  ]
    .filter(Boolean)
    .join(' ');

/** One card a line, as "4 Opt (XLN) 65 *F*": what deck sites, shops and our own import read. */
export const plainCardLines = (lines: readonly CardLine[]): string =>
  lines.map(plainLine).join('\n');
