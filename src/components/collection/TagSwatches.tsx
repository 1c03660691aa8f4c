import {StyleSheet, View} from 'react-native';
import {TAG_COLORS} from '../../domain/tags';
import {sentenceCase} from '../../domain/wording';
import {radius} from '../../theme';
import {tagHue} from '../../theme/tagColors';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

const TagSwatches = ({value, onChange}: Props) => (
  <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
    {TAG_COLORS.map(color => (
      <Touchable
        key={color}
        role="radio"
        label={sentenceCase(color)}
        aria-checked={color === value}
        onPress={() => onChange(color)}
        style={[styles.target, styles.centred]}>
        <View style={[styles.disc, styles.centred, {backgroundColor: tagHue(color)}]}>
          {color === value && <Icon name="check" size={20} tone="onPale" />}
        </View>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {width: '20%'},
  centred: {alignItems: 'center', justifyContent: 'center'},
  disc: {width: 32, height: 32, borderRadius: radius.round},
});

export default TagSwatches;
