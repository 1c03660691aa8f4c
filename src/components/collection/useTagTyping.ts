import {useState} from 'react';
import {problemWith, tagNameSchema} from '../../domain/records';
import {draftTag, nextTagColor, tagNamed, type Tag} from '../../domain/tags';
import {useTags} from '../../hooks/useTags';

export interface TagTyping {
  /** The tags created here, which are saved along with the cards, and then the saved ones. */
  tags: Tag[];
  typed: string;
  setTyped: (typed: string) => void;
  /** Whether the typed name is valid, and no tag has it. */
  isNew: boolean;
  problem: string | null;
  color: string;
  setColor: (color: string) => void;
  /** Empties the field, and gives the tag that it named: an existing one, a new one or none. */
  take: () => Tag | null;
}

/**
 * The state of a field that finds or creates tags. Its form reads it too, so no name is lost.
 * The tags of `firstIds` are offered before the recent ones.
 */
export const useTagTyping = (firstIds: readonly string[] = []): TagTyping => {
  const saved = useTags();
  const [created, setCreated] = useState<Tag[]>([]);
  const [typed, setTyped] = useState('');
  const [chosenColor, setColor] = useState<string | null>(null);
  const tags = [
    ...created.filter(({id}) => !saved.some(tag => tag.id === id)),
    ...saved.filter(({id}) => firstIds.includes(id)),
    ...saved.filter(({id}) => !firstIds.includes(id)),
  ];
  const existing = tagNamed(tags, typed);
  const isEmpty = typed.trim() === '';
  const problem = isEmpty ? null : problemWith(tagNameSchema, typed);
  const isNew = !isEmpty && !existing && problem === null;
  const color = chosenColor ?? nextTagColor(tags);

  const take = (): Tag | null => {
    const tag = isNew ? draftTag(typed, color) : existing;
    if (!tag) {
      return null;
    }
    if (isNew) {
      setCreated([tag, ...created]);
    }
    setTyped('');
    setColor(null);
    return tag;
  };

  return {tags, typed, setTyped, isNew, problem, color, setColor, take};
};
