import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Spinner from '../../components/Spinner';
import ImportReview, {type ImportResult} from '../../components/transfer/ImportReview';
import ImportSourceForm from '../../components/transfer/ImportSourceForm';
import {countOf} from '../../domain/wording';
import {useListReader} from '../../hooks/useImport';
import type {ScreenProps} from '../../navigation/routes';
import {askToDestroy} from '../../stores/question';
import {showToast} from '../../stores/toast';

const ImportScreen = ({route, navigation}: ScreenProps<'Import'>) => {
  // In a browser the target comes from the address, which can hold anything.
  const target = route.params.target === 'collection' ? 'collection' : 'deck';
  const [text, setText] = useState('');
  const [result, setResult] = useState<ImportResult | null>(null);
  const {reading, start, reset} = useListReader(target);

  const hasWork = result === null && (text.trim() !== '' || reading.stage === 'ready');
  usePreventRemove(hasWork, async ({data}) => {
    if (await askToDestroy('Discard this import?', 'Nothing has been imported yet.', 'Discard')) {
      navigation.dispatch(data.action);
    }
  });

  // Leaves in an effect, once the guard above has been lifted.
  useEffect(() => {
    if (result) {
      showToast({message: `Imported ${countOf(result.copies, 'card')}`});
      if (result.deckId) {
        navigation.replace('Deck', {deckId: result.deckId});
      } else {
        navigation.popTo('Tabs', {screen: 'Collection'});
      }
    }
  }, [result, navigation]);

  switch (reading.stage) {
    case 'idle':
      return (
        <ImportSourceForm
          target={target}
          text={text}
          failure={reading.failure}
          onChangeTarget={chosen => navigation.setParams({target: chosen})}
          onChangeText={typed => {
            setText(typed);
            reset();
          }}
          onRead={start}
        />
      );
    case 'reading':
      return (
        <>
          <Spinner caption={`Finding the cards… ${reading.percent}%`} />
          <BottomBar>
            <Button label="Cancel" kind="neutral" onPress={reset} />
          </BottomBar>
        </>
      );
    case 'ready':
      return (
        <ImportReview
          target={target}
          preview={reading.preview}
          onStartOver={reset}
          onImported={setResult}
        />
      );
  }
};

export default ImportScreen;
