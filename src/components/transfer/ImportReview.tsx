import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImportPreview} from '../../database/transfer/preview';
import {corrected, type Correction} from '../../domain/lists/corrections';
import {likelyFormat, reviewLines, type ReviewedLine} from '../../domain/lists/review';
import {SKIP_REASONS, type ImportTarget} from '../../domain/lists/rows';
import {deckNameSchema, problemWith} from '../../domain/records';
import {countOf, listInWords} from '../../domain/wording';
import {importCopies, importDeck, useHeldCopies} from '../../hooks/useImport';
import {askToDestroy} from '../../stores/question';
import {attempt} from '../../stores/toast';
import {space} from '../../theme';
import AppText from '../AppText';
import BottomBar from '../BottomBar';
import Button from '../Button';
import CardStack from '../CardStack';
import HeaderActions from '../HeaderActions';
import Notice from '../Notice';
import DeckFields from './DeckFields';
import LineEditor from './LineEditor';
import ReviewCounts, {type LineGroup} from './ReviewCounts';
import ReviewRow from './ReviewRow';

export interface ImportResult {
  copies: number;
  deckId?: string;
}

interface Props {
  target: ImportTarget;
  preview: ImportPreview;
  onStartOver: () => void;
  onImported: (result: ImportResult) => void;
}

const rowType = ({row, problem}: ReviewedLine): string =>
  row.skipReason ? 'skipped' : problem ? 'unmatched' : 'matched';

const ImportReview = ({target, preview, onStartOver, onImported}: Props) => {
  const [lines, setLines] = useState(preview.lines);
  const [deck, setDeck] = useState(() => ({
    name: preview.title ?? 'Imported deck',
    format: likelyFormat(preview.lines),
  }));
  const [chosenGroup, setChosenGroup] = useState<LineGroup | null>(null);
  const [editing, setEditing] = useState<ReviewedLine | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // Not while saving: the imported copies would count against their own lines.
  const held = useHeldCopies(target === 'collection' && !isSaving).data;

  const review = useMemo(() => reviewLines(lines, target, held), [lines, target, held]);
  const {matched, unmatched, skipped, copies} = review;
  const group = chosenGroup && review[chosenGroup].length > 0 ? chosenGroup : null;
  const shown = useMemo(
    () => (group ? review[group] : review.unmatched.concat(review.matched, review.skipped)),
    [review, group],
  );
  const nameProblem = target === 'deck' ? problemWith(deckNameSchema, deck.name) : null;

  const handleCorrect = useCallback(
    (correction: Correction): void => setLines(current => corrected(current, correction)),
    [],
  );
  const renderLine = useCallback(
    ({item}: {item: ReviewedLine}) => (
      <ReviewRow line={item} target={target} onEdit={setEditing} onCorrect={handleCorrect} />
    ),
    [target, handleCorrect],
  );

  const handleStartOver = async (): Promise<void> => {
    const message = 'Your fixes in this preview will be lost.';
    if (lines === preview.lines || (await askToDestroy('Change the list?', message, 'Change'))) {
      onStartOver();
    }
  };

  const handleConfirm = async (): Promise<void> => {
    setIsSaving(true);
    const isSaved = await attempt(async () => {
      if (target === 'deck') {
        onImported({copies, deckId: await importDeck(deck, matched)});
      } else {
        await importCopies(matched);
        onImported({copies});
      }
    });
    setIsSaving(isSaved);
  };

  const obstacle =
    unmatched.length > 0
      ? `Fix or skip ${countOf(unmatched.length, 'line')} to continue.`
      : (nameProblem ?? (copies === 0 ? 'Every line is skipped.' : null));
  // It stays once used, or Confirm would slide under the second tap of a double tap.
  const hasSkipAll =
    unmatched.length > 0 || skipped.some(({row}) => row.skipReason === SKIP_REASONS.byUser);
  const destination = target === 'deck' ? 'a new deck' : 'your collection';

  const header = (
    <View style={styles.header}>
      {target === 'deck' && group === null && (
        <DeckFields value={deck} nameProblem={nameProblem} onChange={setDeck} />
      )}
      {preview.unusedColumns.length > 0 && group === null && (
        <Notice text={`Columns that are not kept: ${listInWords(preview.unusedColumns)}.`} />
      )}
      {group === 'skipped' && skipped.length > 1 && (
        <Button
          label="Put all back"
          kind="outline"
          onPress={() => handleCorrect({kind: 'putBack', indexes: skipped.map(l => l.index)})}
        />
      )}
    </View>
  );

  return (
    <>
      <HeaderActions>
        <Button label="Change list" kind="plain" disabled={isSaving} onPress={handleStartOver} />
      </HeaderActions>
      <ReviewCounts review={review} chosen={group} onChoose={setChosenGroup} />
      <CardStack
        key={group}
        data={shown}
        renderItem={renderLine}
        keyExtractor={line => String(line.index)}
        getItemType={rowType}
        ListHeaderComponent={header}
      />
      <BottomBar>
        <AppText variant="secondary" aria-live="polite" style={styles.status}>
          {obstacle ?? `${countOf(copies, 'card')} will go into ${destination}.`}
        </AppText>
        {hasSkipAll && (
          <Button
            label="Skip all"
            spokenLabel="Skip all unmatched lines"
            kind="outline"
            disabled={unmatched.length === 0}
            onPress={() => handleCorrect({kind: 'skip', indexes: unmatched.map(l => l.index)})}
          />
        )}
        <Button
          label="Confirm"
          disabled={obstacle !== null}
          busy={isSaving}
          style={styles.confirm}
          onPress={handleConfirm}
        />
      </BottomBar>
      {editing && (
        <LineEditor line={editing} onCorrect={handleCorrect} onClosed={() => setEditing(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: space.s, paddingBottom: space.s},
  status: {width: '100%'},
  confirm: {flexGrow: 1},
});

export default ImportReview;
