import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PLAYER_COUNTS, STARTING_LIVES} from '../../domain/life';
import {beginGame, useLifeGame} from '../../stores/lifeGame';
import {askToDestroy} from '../../stores/question';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Segmented from '../Segmented';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  onClosed: () => void;
}

const NewGameSheet = ({onClosed}: Props) => {
  const sheet = useSheet();
  const {players, startingLife} = useLifeGame();
  const [count, setCount] = useState(players.length);
  const [life, setLife] = useState(startingLife);

  const handleStart = async (): Promise<void> => {
    const isUntouched = players.every(player => player.log.length === 0);
    if (
      isUntouched ||
      (await askToDestroy('End this game?', 'Its life totals and log will be cleared.', 'End game'))
    ) {
      beginGame(count, life);
      sheet.close();
    }
  };

  const fields = [
    {label: 'Players', unit: 'players', values: PLAYER_COUNTS, value: count, onChange: setCount},
    {label: 'Starting life', unit: 'life', values: STARTING_LIVES, value: life, onChange: setLife},
  ];
  return (
    <Sheet control={sheet} title="New game" onClosed={onClosed}>
      {fields.map(({unit, values, ...field}) => (
        <View key={unit} style={styles.field}>
          <AppText variant="label">{field.label}</AppText>
          <Segmented<number>
            {...field}
            options={values.map(value => ({
              value,
              label: String(value),
              spokenLabel: `${value} ${unit}`,
            }))}
          />
        </View>
      ))}
      <Button label="Start game" onPress={handleStart} />
    </Sheet>
  );
};

const styles = StyleSheet.create({field: {gap: space.s}});

export default NewGameSheet;
