import {useNavigation} from '@react-navigation/native';
import Icon from '../../components/Icon';
import ScrollPage from '../../components/ScrollPage';
import TabHeader from '../../components/TabHeader';
import TileRow from '../../components/TileRow';

const TOOLS = [
  {route: 'Life', icon: 'heart-pulse', title: 'Life tracker', subtitle: 'For 2 to 6 players'},
  {route: 'Dice', icon: 'dice-d20', title: 'Dice', subtitle: 'd4 to d100, and a coin'},
  {
    route: 'Timer',
    icon: 'timer-outline',
    title: 'Round timer',
    subtitle: 'Alerts at 5 minutes and at 0',
  },
  {route: 'ManaPool', icon: 'water', title: 'Mana pool', subtitle: 'Count floating mana'},
  {
    route: 'RandomCard',
    icon: 'shuffle-variant',
    title: 'Random card',
    subtitle: 'Find something new',
  },
] as const;

const ToolsTabScreen = () => {
  const navigation = useNavigation();
  return (
    <>
      <TabHeader title="Tools" />
      <ScrollPage>
        {TOOLS.map(({route, icon, ...words}) => (
          <TileRow
            key={route}
            emblem={<Icon name={icon} tone="accent" />}
            onPress={() => navigation.navigate(route)}
            {...words}
          />
        ))}
      </ScrollPage>
    </>
  );
};

export default ToolsTabScreen;
