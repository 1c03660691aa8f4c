import {copiesIn} from '../../domain/tagGroups';
import {tagCounts} from '../../domain/tags';
import {groupDigits} from '../../domain/wording';
import {useIsOwned, useOwnedCopies} from '../../hooks/useOwned';
import {useTagsById} from '../../hooks/useTags';
import Badge from '../Badge';
import TagLine from './TagLine';

interface Props {
  oracleId: string;
  /** Tags past this many are only counted. */
  tagLimit?: number;
}

/** The copies owned of a card, in any printing, and their tags. Nothing when none is owned. */
const OwnedLine = ({oracleId, tagLimit}: Props) => {
  const isOwned = useIsOwned(oracleId);
  const {groups} = useOwnedCopies(oracleId, isOwned);
  const tagsById = useTagsById();
  const copies = copiesIn(groups);
  return !isOwned ? null : (
    <TagLine counts={tagCounts(groups, tagsById)} copies={copies} limit={tagLimit}>
      <Badge label={copies === 0 ? 'Owned' : `${groupDigits(copies)} owned`} kind="success" />
    </TagLine>
  );
};

export default OwnedLine;
