import {StyleSheet} from 'react-native';
import {filterSentence} from '../../domain/filterWords';
import {tagKey} from '../../domain/records';
import {byTagName, type Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {useTotals} from '../../hooks/useCollection';
import {
  changeView,
  filterOfView,
  toggleTagFilter,
  useCollectionView,
} from '../../stores/collectionView';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import TagChooser from './TagChooser';
import TagModeSwitch from './TagModeSwitch';
import {useTagTyping} from './useTagTyping';

interface Props {
  onClosed: () => void;
}

/** Every tag, for when the strip is too short to hold them. Changes show at once. */
const TagFilterSheet = ({onClosed}: Props) => {
  const sheet = useSheet();
  const typing = useTagTyping();
  const view = useCollectionView();
  const totals = useTotals(filterOfView(view));
  const chosen = view.tagNames.map(tagKey);
  const isChosen = (tag: Tag): boolean => chosen.includes(tagKey(tag.name));
  return (
    <Sheet
      control={sheet}
      title="Filter by tags"
      size="tall"
      onClosed={onClosed}
      footer={
        <>
          <Button label="Reset" kind="dangerOutline" onPress={() => changeView({tagNames: []})} />
          <Button
            label={totals ? `Show ${countOf(totals.copies, 'copy', 'copies')}` : 'Show'}
            onPress={sheet.close}
            style={styles.show}
          />
        </>
      }>
      <TagModeSwitch />
      <AppText variant="secondary">
        {chosen.length === 0
          ? 'Choose one or more tags.'
          : filterSentence({field: 'tag', mode: view.tagMode, values: view.tagNames})}
      </AppText>
      <TagChooser
        label="Tags"
        typing={typing}
        only={[...typing.tags].sort(byTagName)}
        isChosen={isChosen}
        onChange={(tag, isOn) => isOn !== isChosen(tag) && toggleTagFilter(tag.name)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({show: {flexGrow: 1}});

export default TagFilterSheet;
