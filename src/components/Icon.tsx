import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ComponentProps} from 'react';
import {useColors} from '../theme';
import type {Tone} from './AppText';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone | 'faint';
}

/** Decoration: the control around it carries the label. */
const Icon = ({name, size = 24, tone = 'secondaryText'}: Props) => (
  <MaterialDesignIcons name={name} size={size} color={useColors()[tone]} aria-hidden />
);

export default memo(Icon);
