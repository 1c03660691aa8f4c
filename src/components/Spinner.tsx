import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {space, useColors} from '../theme';
import AppText from './AppText';

interface Props {
  caption: string;
}

const Spinner = ({caption}: Props) => (
  <View style={styles.box}>
    <ActivityIndicator size="large" color={useColors().accent} aria-label={caption} />
    <AppText variant="secondary" aria-hidden>
      {caption}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
});

export default Spinner;
