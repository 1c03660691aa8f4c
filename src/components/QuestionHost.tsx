import {useEffect, useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {useQuestions} from '../stores/question';
import {space} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

// iOS refuses to present a modal while another is still closing, and React Native does not try
// again. A question often follows a dialog or the sign-in browser, so there it needs no modal.
const IN_PLACE = Platform.OS === 'ios';

/** Shows the questions put with `ask`. */
const QuestionHost = () => {
  const question = useQuestions(state => state.open[0]);
  const [answer, setAnswer] = useState<{value: unknown} | null>(null);
  useEffect(() => {
    if (question) {
      Keyboard.dismiss();
    }
  }, [question]);
  if (!question) {
    return null;
  }
  const handleCancel = (): void => setAnswer({value: null});
  const handleHidden = (): void => {
    setAnswer(null);
    question.settle(answer?.value ?? null);
  };
  const cancel = (
    <Button
      key="cancel"
      label={question.cancelLabel ?? 'Cancel'}
      kind="neutral"
      onPress={handleCancel}
    />
  );
  const choices = question.choices.map(({label, value, destructive}, index) => (
    <Button
      key={index}
      label={label}
      kind={destructive ? 'destructive' : 'solid'}
      onPress={() => setAnswer({value})}
    />
  ));
  const dialog = (
    <Dialog
      inPlace={IN_PLACE}
      visible={answer === null}
      title={question.title}
      onCancel={handleCancel}
      onHidden={handleHidden}
      actions={
        choices.length > 1 ? (
          <View style={styles.stack}>
            {choices}
            {cancel}
          </View>
        ) : (
          [cancel, ...choices]
        )
      }>
      {!!question.message && <AppText>{question.message}</AppText>}
    </Dialog>
  );
  return IN_PLACE ? (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {dialog}
    </View>
  ) : (
    dialog
  );
};

const styles = StyleSheet.create({stack: {flex: 1, gap: space.s}});

export default QuestionHost;
