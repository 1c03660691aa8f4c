import {StyleSheet, View} from 'react-native';
import {useTermHints} from '../../hooks/useCardSearch';
import {space} from '../../theme';
import Notice from '../Notice';

interface Props {
  text: string;
}

/** Says what is wrong with a typed term. */
const TermHints = ({text}: Props) => {
  const hints = useTermHints(text);
  return (
    hints.length > 0 && (
      <View testID="term-hints" aria-live="polite" style={styles.box}>
        <Notice tone="warning" text={hints.join('\n')} />
      </View>
    )
  );
};

const styles = StyleSheet.create({box: {paddingHorizontal: space.l, paddingVertical: space.xs}});

export default TermHints;
