import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {TagTotals} from '../../database/collection/tagTotals';
import {byTagName, type Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {tagEdits} from '../../hooks/useCollection';
import {attempt} from '../../stores/toast';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import TagChooser from './TagChooser';
import {useTagTyping} from './useTagTyping';

interface Props {
  tag: TagTotals;
  onClosed: () => void;
}

const MergeTagSheet = ({tag, onClosed}: Props) => {
  const sheet = useSheet();
  const typing = useTagTyping();
  const [heir, setHeir] = useState<Tag | undefined>();
  return (
    <Sheet
      control={sheet}
      title={`Merge ${tag.name}`}
      size="tall"
      onClosed={onClosed}
      footer={
        <Button
          label={heir ? `Merge into ${heir.name}` : 'Merge'}
          disabled={!heir}
          onPress={() => sheet.close(() => attempt(() => tagEdits.retire(tag, heir)))}
          style={styles.merge}
        />
      }>
      <AppText>
        {`The tag that you choose replaces ${tag.name} on ${countOf(tag.copies, 'copy', 'copies')}, and ${tag.name} is deleted.`}
      </AppText>
      <TagChooser
        label="Merge into"
        typing={typing}
        only={typing.tags.filter(other => other.id !== tag.id).sort(byTagName)}
        isChosen={other => other.id === heir?.id}
        onChange={(other, isOn) => setHeir(isOn ? other : undefined)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({merge: {flexGrow: 1, flexShrink: 1}});

export default MergeTagSheet;
