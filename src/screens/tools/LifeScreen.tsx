import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import NameDialog from '../../components/NameDialog';
import LifeLogSheet from '../../components/tools/LifeLogSheet';
import NewGameSheet from '../../components/tools/NewGameSheet';
import PlayerSeat from '../../components/tools/PlayerSeat';
import {playerNameSchema} from '../../domain/records';
import {renamePlayer, useLifeGame} from '../../stores/lifeGame';
import {space} from '../../theme';

const LifeScreen = () => {
  const players = useLifeGame(game => game.players);
  const {bottom} = useSafeAreaInsets();
  /** A sheet, or the seat of the player being renamed. */
  const [overlay, setOverlay] = useState<'new' | 'log' | number | null>(null);
  const handleClosed = (): void => setOverlay(null);

  const seats = players.map((player, seat) => (
    <PlayerSeat key={seat} player={player} seat={seat} onRename={() => setOverlay(seat)} />
  ));
  const nearCount = Math.ceil(players.length / 2);

  return (
    <View style={[styles.table, {paddingBottom: bottom + space.s}]}>
      <View style={[styles.side, styles.far]}>{seats.slice(nearCount)}</View>
      <View style={styles.strip}>
        <Button kind="plain" label="New game" icon="restart" onPress={() => setOverlay('new')} />
        <AppText variant="caption" numberOfLines={1} style={styles.hint}>
          Hold for ±10
        </AppText>
        <Button kind="plain" label="Log" icon="history" onPress={() => setOverlay('log')} />
      </View>
      <View style={styles.side}>{seats.slice(0, nearCount)}</View>
      {overlay === 'new' && <NewGameSheet onClosed={handleClosed} />}
      {overlay === 'log' && <LifeLogSheet onClosed={handleClosed} />}
      {typeof overlay === 'number' && (
        <NameDialog
          title="Rename player"
          confirmLabel="Save"
          initialName={players[overlay]?.name}
          schema={playerNameSchema}
          onSave={async name => renamePlayer(overlay, name)}
          onClosed={handleClosed}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {flex: 1, padding: space.s},
  side: {flex: 1, flexDirection: 'row', gap: space.s},
  far: {transform: [{rotate: '180deg'}]},
  strip: {flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs},
  hint: {flex: 1, textAlign: 'center'},
});

export default LifeScreen;
