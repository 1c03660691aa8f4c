import type {Review} from '../../domain/lists/review';
import {groupDigits} from '../../domain/wording';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import Toolbar from '../Toolbar';

const GROUPS = ['matched', 'unmatched', 'skipped', 'guessed'] as const;
export type LineGroup = (typeof GROUPS)[number];

interface Props {
  review: Review;
  /** Null shows every line. */
  chosen: LineGroup | null;
  onChoose: (group: LineGroup | null) => void;
}

/** How many lines are in each state. A tap shows only those. */
const ReviewCounts = ({review, chosen, onChoose}: Props) => (
  <Toolbar
    below={
      <ChipGroup scrolls>
        {GROUPS.filter(group => group === 'matched' || review[group].length > 0).map(group => (
          <Chip
            key={group}
            label={`${groupDigits(review[group].length)} ${group}`}
            selected={group === chosen}
            onPress={() => onChoose(group === chosen ? null : group)}
          />
        ))}
      </ChipGroup>
    }>
    {null}
  </Toolbar>
);

export default ReviewCounts;
