import {useCardSummary} from '../../hooks/useCatalogue';
import {startAdding} from '../../stores/adding';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import type {AddSheetProps} from './AddSheetHost';

const TARGETS = [
  {target: 'collection', icon: 'playlist-plus'},
  {target: 'deck', icon: 'cards-variant'},
  {target: 'wishlist', icon: 'star-outline'},
] as const;

const AddMenuSheet = ({cardId, onClosed}: AddSheetProps) => {
  const sheet = useSheet();
  const card = useCardSummary(cardId).data;
  return (
    card && (
      <Sheet control={sheet} title={card.name} onClosed={onClosed} flush>
        {TARGETS.map(({target, icon}) => (
          <MenuRow
            key={target}
            icon={icon}
            title={`Add to ${target}`}
            onPress={() => sheet.close(() => startAdding(target, cardId, true))}
          />
        ))}
      </Sheet>
    )
  );
};

export default AddMenuSheet;
