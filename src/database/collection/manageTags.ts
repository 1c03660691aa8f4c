import {ALL_SHOWN} from '../../domain/collection';
import {Refusal} from '../../domain/errors';
import {accepted, tagNameSchema} from '../../domain/records';
import {tagNamed, type Tag} from '../../domain/tags';
import type {Sql, Transaction} from '../connection';
import {retagShown} from './bulk';
import type {Rewrite} from './rewrite';
import {dropTag, putTags, readTags} from './tags';

const currentTag = async (sql: Sql, {id, name}: Tag): Promise<Tag> => {
  const tag = (await readTags(sql)).find(live => live.id === id);
  if (!tag) {
    throw new Refusal(`The tag “${name}” has just been deleted or merged.`);
  }
  return tag;
};

const freeName = async (sql: Sql, id: string, typed: string): Promise<string> => {
  const name = accepted(tagNameSchema, typed);
  const rival = tagNamed(
    (await readTags(sql)).filter(tag => tag.id !== id),
    name,
  );
  if (rival) {
    throw new Refusal(`You already have a tag named “${rival.name}”.`);
  }
  return name;
};

export const createTag = async (tx: Transaction, tag: Tag): Promise<void> =>
  putTags(tx, [{...tag, name: await freeName(tx, tag.id, tag.name)}]);

/** Renames or recolours. What the user left as they saw it keeps any change synced meanwhile. */
export const changeTag = async (
  tx: Transaction,
  seen: Tag,
  {name, color}: Omit<Tag, 'id'>,
): Promise<void> => {
  const current = await currentTag(tx, seen);
  if (name !== seen.name || color !== seen.color) {
    await putTags(tx, [
      {
        id: seen.id,
        name: name === seen.name ? current.name : await freeName(tx, seen.id, name),
        color: color === seen.color ? current.color : color,
      },
    ]);
  }
};

/** Takes a tag off every copy, in favour of `heir` if there is one, and deletes it. Cards stay. */
export const retireTag = async (tx: Transaction, seen: Tag, heir?: Tag): Promise<Rewrite> => {
  const tag = await currentTag(tx, seen);
  if (heir?.id === tag.id) {
    throw new Refusal('Choose another tag to merge it into.');
  }
  const add = heir && (await currentTag(tx, heir));
  const filter = {filters: [{field: 'tag' as const, mode: 'anyOf' as const, values: [tag.name]}]};
  const rewrite = await retagShown(tx, filter, ALL_SHOWN, {remove: tag, add});
  await dropTag(tx, tag.id);
  return {...rewrite, deletedTag: tag};
};
