import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Panel from '../../components/Panel';
import ScrollPage from '../../components/ScrollPage';
import HistoryLine from '../../components/tools/HistoryLine';
import Pulse from '../../components/tools/Pulse';
import {DICE, faceOf, ROLLS_KEPT, type Die} from '../../domain/dice';
import {rollDie, useDice} from '../../stores/dice';
import {space} from '../../theme';

const nameOf = (die: Die): string => (die === 'coin' ? 'Coin' : die);

const DiceScreen = () => {
  const rolls = useDice(state => state.rolls);
  const last = rolls[0];
  return (
    <ScrollPage>
      <Panel>
        <View style={styles.result} aria-live="polite">
          <Pulse beat={last?.id ?? 0}>
            <AppText
              variant="counter"
              tone={last ? 'accent' : 'secondaryText'}
              allowFontScaling={false}>
              {last ? faceOf(last) : '?'}
            </AppText>
          </Pulse>
          <AppText variant="secondary">{last ? nameOf(last.die) : 'Tap a die to roll it'}</AppText>
        </View>
        <View style={styles.dice}>
          {(Object.keys(DICE) as Die[]).map(die => (
            <Button
              key={die}
              label={nameOf(die)}
              spokenLabel={die === 'coin' ? 'Flip a coin' : `Roll ${die}`}
              style={styles.die}
              onPress={() => rollDie(die)}
            />
          ))}
        </View>
      </Panel>
      {last && (
        <Panel title={`Last ${ROLLS_KEPT} results`} icon="history">
          <View role="list">
            {rolls.map(roll => (
              <HistoryLine
                key={roll.id}
                at={roll.at}
                label={nameOf(roll.die)}
                value={faceOf(roll)}
              />
            ))}
          </View>
        </Panel>
      )}
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  result: {alignItems: 'center', paddingBottom: space.s},
  dice: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  die: {flexGrow: 1, minWidth: '21%', minHeight: 56, paddingHorizontal: space.xs},
});

export default DiceScreen;
