import {TAG_MODES} from '../../domain/collection';
import {changeView, useCollectionView} from '../../stores/collectionView';
import ModeSwitch from '../search/ModeSwitch';

const TagModeSwitch = () => (
  <ModeSwitch
    label="Tag mode"
    modes={TAG_MODES}
    value={useCollectionView(view => view.tagMode)}
    onChange={tagMode => changeView({tagMode})}
  />
);

export default TagModeSwitch;
