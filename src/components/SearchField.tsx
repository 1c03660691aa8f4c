import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input, {type InputProps} from './Input';

interface Props extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

const SearchField = ({style, ...input}: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={20} />
      <Input
        placeholder={input.label}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          label="Clear text"
          icon="close-circle"
          size={20}
          tone="secondaryText"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  // The caret shows the focus; the browser's ring would cut through the field.
  input: {flex: 1, paddingHorizontal: space.s, outlineWidth: 0, outlineStyle: 'solid'},
}));

export default SearchField;
