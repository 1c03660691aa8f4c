import {View} from 'react-native';
import type {Correction} from '../../domain/lists/corrections';
import {labelOf, type ReviewedLine} from '../../domain/lists/review';
import type {ImportTarget} from '../../domain/lists/rows';
import {makeStyles, raised, space} from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import CardFacts from '../CardFacts';
import Touchable from '../Touchable';

interface Props {
  line: ReviewedLine;
  target: ImportTarget;
  onEdit: (line: ReviewedLine) => void;
  onCorrect: (correction: Correction) => void;
}

const ReviewRow = ({line, target, onEdit, onCorrect}: Props) => {
  const styles = useStyles();
  const {row, match, problem, index} = line;

  if (problem || row.skipReason || !match.card) {
    const label = labelOf(row);
    const toggle = (): void => onCorrect({kind: problem ? 'skip' : 'putBack', indexes: [index]});
    return (
      <View style={[styles.card, problem && styles.blocked]}>
        <View style={styles.words}>
          <AppText variant="heading" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="secondary" tone={problem ? 'danger' : undefined} numberOfLines={5}>
            {`Line ${row.lineNumber} · ${problem?.reason ?? row.skipReason}`}
          </AppText>
        </View>
        {problem && (
          <Button
            label="Fix"
            spokenLabel={`Fix ${label}`}
            kind="plain"
            onPress={() => onEdit(line)}
          />
        )}
        <Button
          label={problem ? 'Skip' : 'Put back'}
          spokenLabel={`${problem ? 'Skip' : 'Put back'} ${label}`}
          kind="plain"
          onPress={toggle}
        />
      </View>
    );
  }

  const isDeck = target === 'deck';
  const facts = isDeck ? (row.board === 'side' ? ['Sideboard'] : []) : [row.condition, ...row.tags];
  const isFoil = row.foil && !isDeck;
  const guess = match.note && `Printing guessed. ${match.note}`;
  const spoken = [
    `${row.quantity} ${match.card.name}`,
    match.card.setName,
    isFoil && 'Foil',
    ...facts,
    guess,
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onEdit(line)}
      style={styles.card}>
      <AppText variant="heading" style={styles.quantity}>
        {`${row.quantity}×`}
      </AppText>
      <View style={styles.words}>
        <CardFacts card={match.card}>
          {facts.length > 0 && (
            <View style={styles.badges}>
              {isFoil && <Badge label="Foil" kind="foil" />}
              {facts.map((fact, place) => (
                <Badge key={place} label={fact} />
              ))}
            </View>
          )}
          {!!guess && (
            <AppText variant="caption" tone="warning" numberOfLines={2}>
              {guess}
            </AppText>
          )}
        </CardFacts>
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  card: {
    ...raised(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.m,
  },
  blocked: {backgroundColor: colors.dangerTint},
  words: {flex: 1, gap: 2},
  quantity: {alignSelf: 'flex-start', minWidth: 28, fontVariant: ['tabular-nums']},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
}));

export default ReviewRow;
