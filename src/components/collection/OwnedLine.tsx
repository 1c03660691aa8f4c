import {copiesIn} from '../../domain/tagGroups';
import {tagCounts} from '../../domain/tags';
import {groupDigits} from '../../domain/wording';
import {useOwnedCopies} from '../../hooks/useOwned';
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
  const {groups} = useOwnedCopies(oracleId);
  const tagsById = useTagsById();
  const copies = copiesIn(groups);
  return copies === 0 ? null : (
    <TagLine counts={tagCounts(groups, tagsById)} copies={copies} limit={tagLimit}>
      <Badge label={`${groupDigits(copies)} owned`} kind="success" />
    </TagLine>
  );
};

export default OwnedLine;
