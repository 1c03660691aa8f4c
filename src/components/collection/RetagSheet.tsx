import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {soleTagOf, type CollectionFilter, type Selection} from '../../domain/collection';
import {tagNamed, type Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {collectionEdits, useTagTotals} from '../../hooks/useCollection';
import {attempt} from '../../stores/toast';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import TagChooser from './TagChooser';
import {useTagTyping} from './useTagTyping';

const WORDS = {
  add: {title: 'Add a tag', verb: 'Add', from: null, to: 'Tag to add'},
  remove: {title: 'Remove a tag', verb: 'Remove', from: 'Tag to remove', to: null},
  move: {title: 'Move to another tag', verb: 'Move', from: 'From', to: 'To'},
};

export type RetagKind = keyof typeof WORDS;

interface Props {
  kind: RetagKind;
  filter: CollectionFilter;
  selection: Selection;
  /** After the change is saved and the sheet has closed. */
  onDone: () => void;
  onClosed: () => void;
}

/** Adds a tag to the selected copies, removes one, or moves them from one to another. */
const RetagSheet = ({kind, filter, selection, onDone, onClosed}: Props) => {
  const sheet = useSheet();
  const words = WORDS[kind];
  const fromTyping = useTagTyping();
  const toTyping = useTagTyping();
  const [fromId, setFromId] = useState<string | null>();
  const [to, setTo] = useState<Tag | null>(null);
  const [isSaving, setSaving] = useState(false);
  const present = useTagTotals(filter, selection)
    .data?.filter(tag => tag.copies > 0)
    .sort((a, b) => b.copies - a.copies);
  // Until the user chooses: the only tag there is, or the one box that the filter shows.
  const obvious = present?.length === 1 ? present[0] : tagNamed(present ?? [], soleTagOf(filter));
  const chosen = fromId === undefined ? obvious : present?.find(tag => tag.id === fromId);
  const from = words.from === null ? undefined : chosen;
  const hasTarget = toTyping.typed.trim() === '' ? to !== null : toTyping.problem === null;
  const canApply = (words.from === null || !!from) && (words.to === null || hasTarget);

  const handleApply = async (): Promise<void> => {
    const add = toTyping.take() ?? to;
    setTo(add);
    setSaving(true);
    const change = {remove: from, add: add ?? undefined};
    if (await attempt(() => collectionEdits.retag(filter, selection, change))) {
      sheet.close(onDone);
    } else {
      setSaving(false);
    }
  };

  const hasNoTags = words.from !== null && present?.length === 0 && !isSaving;
  return (
    <Sheet
      control={sheet}
      title={words.title}
      size="tall"
      onClosed={onClosed}
      footer={
        <Button
          label={words.verb}
          disabled={!canApply}
          busy={isSaving}
          onPress={handleApply}
          style={styles.apply}
        />
      }>
      {hasNoTags && (
        <AppText>The selected copies have no tags. Use Add tag to give them one.</AppText>
      )}
      {words.from !== null && present && !hasNoTags && (
        <TagChooser
          label={words.from}
          typing={fromTyping}
          only={present}
          limit={kind === 'move' ? 9 : undefined}
          isChosen={tag => tag.id === from?.id}
          onChange={(tag, isOn) => setFromId(isOn ? tag.id : null)}
        />
      )}
      {from && (
        <AppText variant="secondary">
          {`${from.name} is on ${countOf(from.copies, 'selected copy', 'selected copies')}.`}
        </AppText>
      )}
      {words.to !== null && !hasNoTags && (
        <TagChooser
          label={words.to}
          typing={toTyping}
          isChosen={tag => tag.id === to?.id}
          onChange={(tag, isOn) => setTo(isOn ? tag : null)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({apply: {flexGrow: 1}});

export default RetagSheet;
