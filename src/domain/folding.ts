const ASCII = /^[ -~]*$/;

/** Letters that Unicode does not decompose into plain ones. */
const LIGATURES: Record<string, string> = {æ: 'ae', œ: 'oe', ß: 'ss'};

/** Removes what makes no difference to a search: letter case, accents, ligatures, apostrophes. */
export const foldText = (text: string): string => {
  const plain = ASCII.test(text)
    ? text.toLowerCase()
    : text
        .replace(/[™®©´]/g, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[æœß]/g, letter => LIGATURES[letter] ?? letter);
  return plain.replace(/['`‘’ʼ]/g, '');
};

/**
 * A name as the catalogue looks it up: folded words joined by single spaces, so that "Far // Away"
 * and "far/away" agree. A name made only of punctuation keeps it.
 */
export const nameKey = (name: string): string => {
  const folded = foldText(name);
  // On Hermes the Unicode pattern is five times slower, and nearly every name is ASCII.
  const separators = ASCII.test(folded) ? /[^a-z0-9]+/g : /[^\p{L}\p{N}]+/gu;
  return folded.replace(separators, ' ').trim() || folded.trim();
};
