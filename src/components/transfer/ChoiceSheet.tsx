import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import AppText from '../AppText';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  title: string;
  note: string;
  /** The chosen one runs once the sheet is gone. */
  choices: {title: string; onPress: () => void}[];
  /** Closed without a choice. */
  onCancelled: () => void;
}

const ChoiceSheet = ({title, note, choices, onCancelled}: Props) => {
  const sheet = useSheet();
  const handleClosed = (): void => {
    if (!sheet.afterClose.current) {
      onCancelled();
    }
  };
  return (
    <Sheet control={sheet} title={title} onClosed={handleClosed} flush>
      <AppText variant="secondary" numberOfLines={4} style={styles.note}>
        {note}
      </AppText>
      {choices.map(choice => (
        <MenuRow
          key={choice.title}
          title={choice.title}
          trailing={null}
          onPress={() => sheet.close(choice.onPress)}
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({note: {margin: space.l, marginBottom: space.s}});

export default ChoiceSheet;
