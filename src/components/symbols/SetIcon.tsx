import type {Rarity} from '../../domain/card';
import Icon from '../Icon';

interface Props {
  /** A set's `icon` key. */
  icon: string;
  rarity?: Rarity;
  size?: number;
}

const SetIcon = ({size = 18}: Props) => <Icon name="cards-outline" size={size} />;

export default SetIcon;
