import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText, {type Tone} from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import ScrollPage from '../../components/ScrollPage';
import TextField from '../../components/TextField';
import {problemWith} from '../../domain/records';
import {clockFace, roundMinutesSchema, WARNING_MS, type Round} from '../../domain/roundTimer';
import {useRemainingTime} from '../../hooks/useRemainingTime';
import {
  allowExactAlarms,
  pauseRound,
  resetRound,
  startRound,
  useDelivery,
  useRound,
} from '../../stores/roundTimer';
import {attempt} from '../../stores/toast';
import {space} from '../../theme';

const statusOf = ({endsAt, pausedMs}: Round, remaining: number): {label: string; tone: Tone} => {
  if (remaining === 0) {
    return {label: 'Time is up', tone: 'danger'};
  }
  if (endsAt === null) {
    return {label: pausedMs === null ? 'Ready' : 'Paused', tone: 'text'};
  }
  return {label: 'Running', tone: remaining <= WARNING_MS ? 'warning' : 'accent'};
};

const TimerScreen = () => {
  const round = useRound();
  const remaining = useRemainingTime();
  const delivery = useDelivery(state => state.delivery);
  const [minutes, setMinutes] = useState(String(round.minutes));
  const problem = problemWith(roundMinutesSchema, minutes);
  const isFresh = round.endsAt === null && round.pausedMs === null;
  const isRunning = round.endsAt !== null && remaining > 0;
  const status = statusOf(round, remaining);

  const handleMinutes = (text: string): void => {
    setMinutes(text);
    if (problemWith(roundMinutesSchema, text) === null) {
      void attempt(() => resetRound(Number(text)));
    }
  };

  return (
    <ScrollPage>
      <Panel>
        <View style={styles.face}>
          <AppText variant="counter" tone={status.tone} role="timer" allowFontScaling={false}>
            {clockFace(remaining)}
          </AppText>
          <AppText variant="listTitle" tone="secondaryText" aria-live="polite">
            {status.label}
          </AppText>
        </View>
        {isFresh && (
          <TextField
            label="Round length in minutes"
            inputMode="numeric"
            selectTextOnFocus
            value={minutes}
            error={problem}
            onChangeText={handleMinutes}
          />
        )}
        <View style={styles.buttons}>
          <Button
            label="Reset"
            kind="neutral"
            icon="restart"
            disabled={isFresh}
            style={styles.button}
            onPress={() => attempt(resetRound)}
          />
          <Button
            label={isRunning ? 'Pause' : 'Start'}
            icon={isRunning ? 'pause' : 'play'}
            disabled={remaining === 0 || problem !== null}
            style={styles.button}
            onPress={() => attempt(isRunning ? pauseRound : startRound)}
          />
        </View>
      </Panel>
      {isRunning && delivery === 'denied' && (
        <Notice
          tone="warning"
          text="Notifications are off, so the alerts buzz only while the app is open."
        />
      )}
      {isRunning && delivery === 'inexact' && (
        <Notice tone="warning" text="The alert may come late unless you allow alarms.">
          <Button kind="plain" label="Allow" onPress={() => attempt(allowExactAlarms)} />
        </Notice>
      )}
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  face: {alignItems: 'center', paddingVertical: space.xl},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  button: {flexGrow: 1, minHeight: 56},
});

export default TimerScreen;
