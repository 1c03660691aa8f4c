import fs from 'node:fs';

export interface Watched<T> {
  current(): T;
  close(): void;
}

/**
 * What `load` makes of a file, made again whenever the file has been replaced. This is how a
 * running server picks up a new build.
 */
export const watched = <T>(
  file: string,
  load: () => T,
  release: (value: T) => void = () => {},
): Watched<T> => {
  let held: {identity: string; value: T} | undefined;
  const close = (): void => {
    if (held) {
      release(held.value);
      held = undefined;
    }
  };
  return {
    current: () => {
      const {ino, size, mtimeMs} = fs.statSync(file);
      const identity = `${ino} ${size} ${mtimeMs}`;
      if (held?.identity !== identity) {
        const value = load();
        close();
        held = {identity, value};
      }
      return held.value;
    },
    close,
  };
};
