import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PrintingOffer} from '../../database/collection/list';
import {CONDITION_NAMES, type Copies} from '../../domain/collection';
import {
  copiesOfDraft,
  copiesTyped,
  groupDrafts,
  groupToTag,
  quantityProblem,
  totalTyped,
  withCopySplitOff,
  withTagSet,
  type EntryDraft,
  type GroupDraft,
} from '../../domain/entryDraft';
import {messageOf} from '../../domain/errors';
import {dollars} from '../../domain/money';
import {CONDITIONS} from '../../domain/records';
import type {Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {useCardSummary} from '../../hooks/useCatalogue';
import {usePrintingOffer} from '../../hooks/useCollection';
import {useFreshPrices} from '../../hooks/useFreshPrices';
import {attempt, showToast} from '../../stores/toast';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Segmented from '../Segmented';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import type {SheetControl} from '../useSheet';
import GroupsEditor from './GroupsEditor';
import PrintingField from './PrintingField';
import TagChooser from './TagChooser';
import {useTagTyping} from './useTagTyping';

const CONDITION_OPTIONS = CONDITIONS.map(value => ({
  value,
  label: value,
  spokenLabel: `${value}, ${CONDITION_NAMES[value]}`,
}));

const SUGGESTED_TAGS = 8;

const finishWords = ({plainCents, foilCents, onlyFinish}: PrintingOffer): string | undefined => {
  if (onlyFinish !== null) {
    return onlyFinish === 'foil' ? 'Only printed in foil' : 'Not printed in foil';
  }
  return plainCents === null && foilCents === null
    ? undefined
    : `Normal ${dollars(plainCents)} · Foil ${dollars(foilCents)}`;
};

interface Props {
  control: SheetControl;
  title: string;
  saveLabel: string;
  initial: Copies;
  /** `tags` are those that the groups name. A rejection is shown, and the sheet stays. */
  onSave: (copies: Copies, tags: Tag[]) => Promise<void>;
  onClosed: () => void;
  /** Above the fields. */
  notice?: ReactNode;
  /** Buttons beside the value. */
  actions?: ReactNode;
}

/** The form that adds copies or edits them. */
const EntrySheet = (props: Props) => {
  const {control, title, saveLabel, initial, onSave, onClosed, notice, actions} = props;
  const [first] = useState((): EntryDraft => {
    const {cardId, condition, foil, groups} = initial;
    return {cardId, condition, foil, groups: groupDrafts(groups)};
  });
  const [draft, setDraft] = useState(first);
  const [chosenGroup, setActive] = useState(0);
  const active = groupToTag(draft.groups, chosenGroup);
  const [failure, setFailure] = useState<string | null>(null);
  const isSaving = useRef(false);
  const typing = useTagTyping(first.groups.flatMap(group => group.tagIds));
  const card = useCardSummary(draft.cardId).data;
  const offer = usePrintingOffer(draft.cardId);
  const unitCents = (draft.foil ? offer?.foilCents : offer?.plainCents) ?? null;
  useFreshPrices([draft.cardId]);
  const activeGroup = draft.groups[active]!;
  const canSave = quantityProblem(draft.groups) === null && typing.problem === null;

  const change = (fields: Partial<EntryDraft>): void => {
    setFailure(null);
    setDraft(now => ({...now, ...fields}));
  };
  const changeGroups = (update: (groups: GroupDraft[]) => GroupDraft[]): void => {
    setFailure(null);
    setDraft(now => ({...now, groups: update(now.groups)}));
  };

  const save = (): Promise<void> => {
    // A name that is still in the field was meant for these copies.
    const typed = typing.take();
    const groups = typed ? withTagSet(draft.groups, active, typed.id, true) : draft.groups;
    changeGroups(() => groups);
    const copies = copiesOfDraft({...draft, groups});
    const used = copies.groups.flatMap(group => group.tagIds);
    const tags = typed ? [...typing.tags, typed] : typing.tags;
    return onSave(
      copies,
      tags.filter(tag => used.includes(tag.id)),
    );
  };

  const handleSave = async (): Promise<void> => {
    if (!isSaving.current) {
      isSaving.current = true;
      try {
        await save();
        control.close();
      } catch (error) {
        isSaving.current = false;
        setFailure(messageOf(error));
      }
    }
  };

  // A stray swipe closes the sheet, so what was entered stays one tap away.
  const handleClosed = (): void => {
    const isChanged = typing.typed !== '' || JSON.stringify(draft) !== JSON.stringify(first);
    if (isChanged && canSave && failure === null && !isSaving.current) {
      showToast({message: 'Not saved', action: {label: saveLabel, onPress: () => attempt(save)}});
    }
    onClosed();
  };

  const handleSplit = (): void => {
    changeGroups(groups => withCopySplitOff(groups, active));
    setActive(draft.groups.length);
  };

  if (!card) {
    return null;
  }
  return (
    <Sheet
      control={control}
      title={title}
      size="tall"
      onClosed={handleClosed}
      footer={
        <>
          {failure !== null && (
            <View style={styles.wide}>
              <Notice tone="danger" text={failure} />
            </View>
          )}
          <AppText
            variant={unitCents === null ? 'body' : 'title'}
            tone={unitCents === null ? 'secondaryText' : 'success'}
            style={styles.value}>
            {unitCents === null ? 'No price' : dollars(unitCents * totalTyped(draft.groups))}
          </AppText>
          {actions}
          <Button label={saveLabel} disabled={!canSave} onPress={handleSave} style={styles.save} />
        </>
      }>
      {notice}
      <PrintingField card={card} onChange={cardId => change({cardId})} />
      <Segmented
        label="Condition"
        options={CONDITION_OPTIONS}
        value={draft.condition}
        onChange={condition => change({condition})}
      />
      <SwitchRow
        label="Foil"
        hint={offer && finishWords(offer)}
        value={draft.foil}
        onChange={foil => change({foil})}
      />
      <GroupsEditor
        groups={draft.groups}
        tags={typing.tags}
        active={active}
        onActivate={setActive}
        onChange={changeGroups}
      />
      {copiesTyped(activeGroup) > 1 && (
        <Button
          label="Tag some copies differently"
          icon="call-split"
          kind="outline"
          onPress={handleSplit}
        />
      )}
      <TagChooser
        label={
          draft.groups.length === 1
            ? 'Tags'
            : `Tags on ${countOf(copiesTyped(activeGroup), 'copy', 'copies')}`
        }
        typing={typing}
        limit={SUGGESTED_TAGS}
        isChosen={tag => activeGroup.tagIds.includes(tag.id)}
        onChange={(tag, isOn) => changeGroups(groups => withTagSet(groups, active, tag.id, isOn))}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  wide: {width: '100%'},
  value: {flexGrow: 1},
  save: {minWidth: 110},
});

export default EntrySheet;
