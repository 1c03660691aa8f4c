import {StyleSheet, View} from 'react-native';
import {radius, space, useScheme} from '../../theme';
import {tagShade} from '../../theme/tagColors';
import AppText from '../AppText';

interface Props {
  label: string;
  color: string;
}

const TagBadge = ({label, color}: Props) => {
  const {fill, ink} = tagShade(color, useScheme());
  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      <AppText variant="caption" style={[styles.label, {color: ink}]}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {flexShrink: 1, paddingHorizontal: space.s, paddingVertical: 2, borderRadius: radius.card},
  label: {fontWeight: '600'},
});

export default TagBadge;
