import {View} from 'react-native';
import {gameLog, signed} from '../../domain/life';
import {useLifeGame} from '../../stores/lifeGame';
import EmptyState from '../EmptyState';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import HistoryLine from './HistoryLine';

interface Props {
  onClosed: () => void;
}

const LifeLogSheet = ({onClosed}: Props) => {
  const log = gameLog(useLifeGame(game => game.players));
  return (
    <Sheet control={useSheet()} title="Life log" onClosed={onClosed}>
      {log.length === 0 ? (
        <EmptyState icon="history" title="No changes yet" hint="Tap − or + for 1. Hold for 10." />
      ) : (
        <View role="list">
          {log.map(({key, at, name, delta, lifeAfter}) => (
            <HistoryLine
              key={key}
              at={at}
              label={`${name}, now ${lifeAfter}`}
              value={signed(delta)}
              tone={delta < 0 ? 'danger' : 'success'}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

export default LifeLogSheet;
