import {useState} from 'react';
import {View} from 'react-native';
import {lifeTotals, type Player} from '../../domain/life';
import {changeLife} from '../../stores/lifeGame';
import {makeStyles, radius, raised, space} from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import Pulse from './Pulse';

const HOLD_STEP = 10;

const BUTTONS = [
  {sign: -1, icon: 'minus', verb: 'loses', tone: 'danger'},
  {sign: 1, icon: 'plus', verb: 'gains', tone: 'success'},
] as const;

interface Props {
  player: Player;
  seat: number;
  onRename: () => void;
}

const PlayerSeat = ({player, seat, onRename}: Props) => {
  const styles = useStyles();
  const [size, setSize] = useState({width: 0, height: 0});
  const {name, life} = player;
  const {damage, gain} = lifeTotals(player);
  const digits = Math.max(2, String(life).length);
  const fontSize = Math.max(24, Math.min(112, (size.width * 1.3) / digits, size.height * 0.3));

  return (
    <View
      role="group"
      aria-label={name}
      style={styles.seat}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <Touchable label={`Rename ${name}`} onPress={onRename} style={styles.name}>
        <AppText
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.centred}>
          {name}
        </AppText>
      </Touchable>
      <View style={styles.score}>
        <Pulse beat={life}>
          <AppText
            variant="counter"
            tone={life > 0 ? 'text' : 'danger'}
            testID="life"
            aria-live="polite"
            allowFontScaling={false}
            style={{fontSize}}>
            {life}
          </AppText>
        </Pulse>
        <View style={styles.totals}>
          <AppText
            variant="caption"
            tone="danger"
            maxFontSizeMultiplier={1.3}>{`Damage ${damage}`}</AppText>
          <AppText
            variant="caption"
            tone="success"
            maxFontSizeMultiplier={1.3}>{`Gain ${gain}`}</AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {BUTTONS.map(({sign, icon, verb, tone}) => (
          <IconButton
            key={icon}
            label={`${name} ${verb} life`}
            accessibilityHint={`Hold for ${HOLD_STEP}`}
            icon={icon}
            tone={tone}
            size={32}
            style={[styles.button, styles[tone]]}
            onPress={() => changeLife(seat, sign)}
            onLongPress={() => changeLife(seat, sign * HOLD_STEP)}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  seat: {...raised(colors), flex: 1, minWidth: 0, paddingHorizontal: 2, paddingBottom: space.m},
  name: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs},
  centred: {textAlign: 'center'},
  score: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  totals: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.m},
  buttons: {flexDirection: 'row', justifyContent: 'space-evenly', gap: space.xs},
  button: {flexBasis: 0, flexGrow: 0.45, maxWidth: 140, height: 64, borderRadius: radius.round},
  danger: {backgroundColor: colors.dangerTint},
  success: {backgroundColor: colors.successTint},
}));

export default PlayerSeat;
