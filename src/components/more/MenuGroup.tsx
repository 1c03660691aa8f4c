import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, raised} from '../../theme';
import SectionHeading from '../SectionHeading';

interface Props {
  title: string;
  children: ReactNode;
}

/** `MenuRow`s under a heading. */
const MenuGroup = ({title, children}: Props) => (
  <View>
    <SectionHeading title={title} />
    <View style={useStyles().rows}>{children}</View>
  </View>
);

const useStyles = makeStyles(colors => ({rows: {...raised(colors), overflow: 'hidden'}}));

export default MenuGroup;
