import {StyleSheet, View} from 'react-native';
import {SEARCH_EXAMPLES} from '../../domain/searchExamples';
import {replaceSearch} from '../../stores/search';
import {space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import MenuRow from '../MenuRow';
import SectionHeading from '../SectionHeading';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  onClosed: () => void;
}

const HelpSheet = ({onClosed}: Props) => {
  const sheet = useSheet();
  const handleTry = (text: string): void => {
    replaceSearch({text});
    sheet.close();
  };
  return (
    <Sheet control={sheet} title="How to search" size="tall" flush onClosed={onClosed}>
      <AppText variant="secondary" style={styles.inset}>
        Capitals, accents and apostrophes make no difference. Tap an example to try it.
      </AppText>
      {Object.entries(SEARCH_EXAMPLES).map(([title, examples]) => (
        <View key={title}>
          <SectionHeading title={title} style={styles.inset} />
          {examples.map(([text, meaning]) => (
            <MenuRow
              key={text}
              title={text}
              subtitle={meaning}
              trailing={<Icon name="arrow-top-left" size={20} tone="accent" />}
              onPress={() => handleTry(text)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: 0},
});

export default HelpSheet;
