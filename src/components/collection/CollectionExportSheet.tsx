import {useState} from 'react';
import {filterOfView, useCollectionView} from '../../stores/collectionView';
import ExportSheet from '../transfer/ExportSheet';
import ScopeSwitch from './ScopeSwitch';

interface Props {
  onClosed: () => void;
}

const CollectionExportSheet = ({onClosed}: Props) => {
  const filter = filterOfView(useCollectionView());
  const [isWhole, setWhole] = useState(false);
  return (
    <ExportSheet source={{kind: 'collection', filter: isWhole ? {} : filter}} onClosed={onClosed}>
      <ScopeSwitch label="Copies to export" filter={filter} isWhole={isWhole} onChange={setWhole} />
    </ExportSheet>
  );
};

export default CollectionExportSheet;
