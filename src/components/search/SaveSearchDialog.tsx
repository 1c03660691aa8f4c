import {searchLabel} from '../../domain/filterWords';
import {problemWith} from '../../domain/records';
import {useSearch} from '../../stores/search';
import {saveSearch, searchNameSchema} from '../../stores/searchHistory';
import {showToast} from '../../stores/toast';
import NameDialog from '../NameDialog';

interface Props {
  onClosed: () => void;
}

const SaveSearchDialog = ({onClosed}: Props) => {
  const query = useSearch();
  const label = searchLabel(query);
  return (
    <NameDialog
      title="Save this search"
      confirmLabel="Save"
      initialName={problemWith(searchNameSchema, label) ? '' : label}
      schema={searchNameSchema}
      onSave={async name => saveSearch(name, query)}
      onClosed={savedName => {
        onClosed();
        if (savedName) {
          showToast({message: 'Search saved'});
        }
      }}
    />
  );
};

export default SaveSearchDialog;
