export interface Reporter {
  /** A step has begun, or has come `share` of its way. */
  step(label: string, share?: number): void;
  say(line: string): void;
}

/** A terminal gets one line that updates; a log gets a line per step and per quarter. */
export const reportTo = (stream: NodeJS.WriteStream): Reporter => {
  const clearLine = stream.isTTY ? '\r\x1b[K' : '';
  const grain = stream.isTTY ? 1 : 25;
  let shown = '';
  return {
    step: (label, share) => {
      const percent = share === undefined ? '' : ` ${Math.floor((share * 100) / grain) * grain}%`;
      const line = `${label}…${percent}`;
      if (line !== shown) {
        shown = line;
        stream.write(stream.isTTY ? clearLine + line : `${line}\n`);
      }
    },
    say: line => stream.write(`${clearLine}${line}\n`),
  };
};
