import {parseTerms} from './terms';
import {
  hasOpenEnd,
  INSIDE_NAME_LENGTH,
  type Phrase,
  phrasesOf,
  placedWordsOf,
  spellingsOf,
  wordsOf,
} from './words';

export interface Mark {
  start: number;
  end: number;
}

export interface MatchingLine {
  line: string;
  /** In order, apart from each other, and never through a word or a symbol. */
  marks: Mark[];
}

const standsAt = (phrase: Phrase, words: readonly string[], at: number): boolean =>
  phrase.length === 1
    ? spellingsOf(words[at]!).some(spelling => spelling.startsWith(phrase[0]!))
    : phrase.every((word, offset) =>
        offset === phrase.length - 1 && hasOpenEnd(phrase)
          ? words[at + offset]?.startsWith(word)
          : words[at + offset] === word,
      );

const isInName = (phrase: Phrase, name: readonly string[]): boolean =>
  name.some(
    (word, at) =>
      standsAt(phrase, name, at) ||
      (phrase.length === 1 && phrase[0]!.length >= INSIDE_NAME_LENGTH && word.includes(phrase[0]!)),
  );

const joined = (line: string, marks: Mark[]): Mark[] => {
  const result: Mark[] = [];
  for (const mark of marks.sort((a, b) => a.start - b.start)) {
    const last = result[result.length - 1];
    if (last && line.slice(last.end, mark.start).trim() === '') {
      last.end = Math.max(last.end, mark.end);
    } else {
      result.push(mark);
    }
  }
  return result;
};

/**
 * The line of rules text that best shows why a card was found by `typed`, which may hold terms.
 * Null when its name is reason enough.
 */
export const matchingLine = (
  {name, rulesText}: {name: string; rulesText: string},
  typed: string,
): MatchingLine | null => {
  const {text, filters} = parseTerms(typed);
  const nameWords = wordsOf(name);
  const wanted = [
    ...phrasesOf(text).filter(phrase => !isInName(phrase, nameWords)),
    ...filters.flatMap(filter =>
      filter.field === 'rules' && !filter.exclude ? [wordsOf(filter.value)] : [],
    ),
  ];
  if (wanted.length === 0) {
    return null;
  }

  const placed = placedWordsOf(rulesText);
  const words = placed.map(({word}) => word);
  const hits = wanted.flatMap(phrase =>
    placed.flatMap(({start}, at) =>
      standsAt(phrase, words, at)
        ? [{phrase, start, end: placed[at + phrase.length - 1]!.end}]
        : [],
    ),
  );

  let best: MatchingLine | null = null;
  let mostShown = 0;
  for (const {0: line, index} of rulesText.matchAll(/.+/g)) {
    const inLine = hits.filter(({start}) => start >= index && start < index + line.length);
    const shown = new Set(inLine.map(hit => hit.phrase)).size;
    if (shown > mostShown) {
      mostShown = shown;
      const marks = inLine.map(({start, end}) => ({
        start: start - index,
        end: Math.min(end - index, line.length),
      }));
      best = {line, marks: joined(line, marks)};
    }
  }
  return best;
};
