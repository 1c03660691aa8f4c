import {useState} from 'react';
import {useQuestions} from '../stores/question';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

/** Shows the questions put with `ask`. */
const QuestionHost = () => {
  const question = useQuestions(state => state.open[0]);
  const [answer, setAnswer] = useState<{value: unknown} | null>(null);
  if (!question) {
    return null;
  }
  const handleCancel = (): void => setAnswer({value: null});
  const handleHidden = (): void => {
    setAnswer(null);
    question.settle(answer?.value ?? null);
  };
  return (
    <Dialog
      visible={answer === null}
      title={question.title}
      onCancel={handleCancel}
      onHidden={handleHidden}
      actions={
        <>
          <Button label={question.cancelLabel ?? 'Cancel'} kind="neutral" onPress={handleCancel} />
          {question.choices.map(({label, value, destructive}) => (
            <Button
              key={label}
              label={label}
              kind={destructive ? 'destructive' : 'solid'}
              onPress={() => setAnswer({value})}
            />
          ))}
        </>
      }>
      {!!question.message && <AppText>{question.message}</AppText>}
    </Dialog>
  );
};

export default QuestionHost;
