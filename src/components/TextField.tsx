import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';
import Input, {type InputProps} from './Input';

interface Props extends InputProps {
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A form field: its label above, its error below. */
const TextField = ({error, containerStyle, style, ...input}: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label" aria-hidden>
        {input.label}
      </AppText>
      <Input style={[styles.box, !!error && styles.invalid, style]} {...input} />
      {!!error && (
        <AppText variant="secondary" tone="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  field: {gap: space.xs},
  box: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  invalid: {borderColor: colors.danger},
}));

export default TextField;
