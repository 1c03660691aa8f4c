import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Panel from '../../components/Panel';
import ScrollPage from '../../components/ScrollPage';
import Stepper from '../../components/Stepper';
import GameSymbol from '../../components/symbols/GameSymbol';
import {COLOR_NAMES, COLORS} from '../../domain/card';
import {changeMana, emptyPool, useManaPool} from '../../stores/manaPool';
import {space} from '../../theme';

const ManaPoolScreen = () => {
  const pool = useManaPool();
  const total = Object.values(pool).reduce((sum, amount) => sum + amount, 0);
  return (
    <ScrollPage>
      <Panel title={`${total} mana floating`} icon="water">
        {([...COLORS, 'C'] as const).map(kind => (
          <View key={kind} style={styles.row}>
            <View>
              <GameSymbol symbol={kind} size={40} />
            </View>
            <AppText variant="heading" numberOfLines={1} style={styles.name}>
              {COLOR_NAMES[kind]}
            </AppText>
            <Stepper
              label={`${COLOR_NAMES[kind].toLowerCase()} mana`}
              value={pool[kind]}
              onStep={step => changeMana(kind, step)}
            />
          </View>
        ))}
      </Panel>
      <Button label="Clear" kind="dangerOutline" disabled={total === 0} onPress={emptyPool} />
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.xs},
  name: {flex: 1, minWidth: 0},
});

export default ManaPoolScreen;
