export interface RuleSection {
  number: string;
  parent: string | null;
  title: string;
  body: string;
}

export interface Rules {
  /** YYYY-MM-DD, when the text says from when it is effective. */
  date: string | null;
  sections: RuleSection[];
}

// The published text is not consistent about the full stop after a number.
const NUMBERED = /^(?:(\d)\.|(\d{3})\.|(\d{3}\.\d+[a-z]{0,2})\.?)\s+(\S.*)$/;

/** Keyword actions and abilities are numbered rules that hold only a name. */
const isName = (text: string): boolean => text.length <= 60 && !/[.:”]\)?$/.test(text);

const parentOf = (number: string): string | null =>
  number.length === 1
    ? null
    : number.length === 3
      ? number.charAt(0)
      : number.replace(/[a-z]+$|\.\d+$/, '');

const numberedSections = (lines: string[]): RuleSection[] => {
  const sections = new Map<string, RuleSection>();
  let current: RuleSection | undefined;
  for (const line of lines.filter(Boolean)) {
    const [, chapter, section, rule, text = ''] = NUMBERED.exec(line) ?? [];
    const number = chapter ?? section ?? rule;
    if (number && !sections.has(number)) {
      const named = !rule || (/\d$/.test(rule) && isName(text));
      current = {
        number,
        parent: parentOf(number),
        title: named ? text : '',
        body: named ? '' : text,
      };
      sections.set(number, current);
    } else if (current) {
      current.body += current.body ? `\n${line}` : line;
    }
  }
  return [...sections.values()];
};

const glossarySections = (lines: string[]): RuleSection[] => {
  const terms = new Map<string, string[]>();
  let definition: string[] = [];
  for (const entry of lines.join('\n').split(/\n{2,}/)) {
    const [term, ...paragraphs] = entry.split('\n').filter(Boolean);
    if (term && paragraphs.length > 0) {
      definition = terms.get(term) ?? [];
      terms.set(term, definition);
      definition.push(...paragraphs);
    } else if (term) {
      definition.push(term);
    }
  }
  const entries = [...terms].map(([title, paragraphs]) => ({
    number: `glossary:${title}`,
    parent: 'glossary',
    title,
    body: paragraphs.join('\n'),
  }));
  return entries.length > 0
    ? [{number: 'glossary', parent: null, title: 'Glossary', body: ''}, ...entries]
    : [];
};

const dateOf = (text: string): string | null => {
  const time = Date.parse(`${/effective as of (\w+ \d+, \d{4})/.exec(text)?.[1]} UTC`);
  return Number.isNaN(time) ? null : new Date(time).toISOString().slice(0, 10);
};

/** Reads the plain-text Comprehensive Rules: chapters, sections, rules and the glossary. */
export const parseRules = (text: string): Rules => {
  const lines = text.split(/\r\n|[\r\n\u2028]/).map(line => line.trim());
  const firstRule = lines.findIndex(line => NUMBERED.exec(line)?.[3]);
  if (firstRule < 0) {
    throw new Error('it has no numbered rules; expected the Comprehensive Rules as plain text');
  }
  // The table of contents repeats every heading, so the text begins at the last chapter heading
  // before the first rule.
  const start = lines.slice(0, firstRule).findLastIndex(line => NUMBERED.exec(line)?.[1]);
  const glossary = lines.indexOf('Glossary', firstRule);
  const credits = lines.indexOf('Credits', Math.max(glossary, firstRule));
  if (glossary < 0 || credits < 0) {
    throw new Error('it ends before its glossary and credits; download it again');
  }
  return {
    date: dateOf(text),
    sections: [
      ...numberedSections(lines.slice(Math.max(start, 0), glossary)),
      ...glossarySections(lines.slice(glossary + 1, credits)),
    ],
  };
};
