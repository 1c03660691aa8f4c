import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

const EmptyState = ({icon, title, hint, children}: Props) => (
  <View style={styles.box}>
    <Icon name={icon} size={64} tone="faint" />
    <AppText variant="listTitle" style={styles.centred}>
      {title}
    </AppText>
    {!!hint && (
      <AppText variant="secondary" style={styles.centred}>
        {hint}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  centred: {textAlign: 'center', maxWidth: 420},
  actions: {gap: space.s, marginTop: space.s, maxWidth: '100%'},
});

export default EmptyState;
