import {useState} from 'react';
import {CONDITION_NAMES} from '../../domain/collection';
import type {Correction} from '../../domain/lists/corrections';
import type {Match} from '../../domain/lists/matching';
import {labelOf, type Problem, type ReviewedLine} from '../../domain/lists/review';
import {CONDITIONS, tagNameSchema} from '../../domain/records';
import {matchOfCard, matchOfPrinting} from '../../hooks/useImport';
import {attempt} from '../../stores/toast';
import NameDialog from '../NameDialog';
import ChoiceSheet from './ChoiceSheet';
import FindCardSheet from './FindCardSheet';
import PrintingSheet from './PrintingSheet';
import QuantityDialog from './QuantityDialog';

type Step = Problem['about'] | 'menu' | 'printing' | 'tagName';

interface Props {
  line: ReviewedLine;
  onCorrect: (correction: Correction) => void;
  onClosed: () => void;
}

/** Opens whatever mends the line's problem, or a menu for a line that has none. */
const LineEditor = ({line: {row, match, index, problem}, onCorrect, onClosed}: Props) => {
  const [step, setStep] = useState<Step>(problem?.about ?? 'menu');
  const value = problem && 'value' in problem ? problem.value : '';
  const appliesToAll = `Your choice applies to every line with "${value}".`;

  const finishing = (correction: Correction) => (): void => {
    onCorrect(correction);
    onClosed();
  };
  const handleMatch = (found: Promise<Match>): Promise<boolean> =>
    attempt(async () => onCorrect({kind: 'card', index, match: await found}));

  switch (step) {
    case 'menu':
      return (
        <ChoiceSheet
          title={match.card?.name ?? ''}
          note={`Line ${row.lineNumber}: ${row.text}`}
          choices={[
            ...(match.card?.setCode
              ? [{title: 'Choose another printing', onPress: () => setStep('printing')}]
              : []),
            {title: 'Choose another card', onPress: () => setStep('card')},
            {title: 'Skip this line', onPress: finishing({kind: 'skip', indexes: [index]})},
          ]}
          onCancelled={onClosed}
        />
      );
    case 'card':
      return (
        <FindCardSheet
          name={row.names[row.names.length - 1]!}
          onPick={card => handleMatch(matchOfCard(row, card))}
          onClosed={onClosed}
        />
      );
    case 'printing':
      return (
        <PrintingSheet
          cardId={match.card!.id}
          onPick={cardId => handleMatch(matchOfPrinting(cardId))}
          onClosed={onClosed}
        />
      );
    case 'quantity':
      return (
        <QuantityDialog
          label={labelOf(row)}
          initial={row.unread?.quantity ?? String(row.quantity)}
          room={problem?.about === 'quantity' ? problem.room : 0}
          onSave={quantity => onCorrect({kind: 'quantity', index, quantity})}
          onClosed={onClosed}
        />
      );
    case 'condition':
      return (
        <ChoiceSheet
          title="Which condition is this?"
          note={appliesToAll}
          choices={CONDITIONS.map(condition => ({
            title: CONDITION_NAMES[condition],
            onPress: finishing({kind: 'condition', value, condition}),
          }))}
          onCancelled={onClosed}
        />
      );
    case 'foil':
      return (
        <ChoiceSheet
          title="Is this a foil?"
          note={appliesToAll}
          choices={[true, false].map(foil => ({
            title: foil ? 'Foil' : 'Not foil',
            onPress: finishing({kind: 'foil', value, foil}),
          }))}
          onCancelled={onClosed}
        />
      );
    case 'tag':
      return (
        <ChoiceSheet
          title="Change the tag"
          note={appliesToAll}
          choices={[
            {title: 'Rename it', onPress: () => setStep('tagName')},
            {title: 'Leave it out', onPress: finishing({kind: 'tag', value, renamed: null})},
          ]}
          onCancelled={onClosed}
        />
      );
    case 'tagName':
      return (
        <NameDialog
          title="Rename the tag"
          confirmLabel="Rename"
          initialName={value}
          schema={tagNameSchema}
          onSave={async renamed => onCorrect({kind: 'tag', value, renamed})}
          onClosed={onClosed}
        />
      );
  }
};

export default LineEditor;
