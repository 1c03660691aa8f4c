import {useNavigation} from '@react-navigation/native';
import {RefreshControl, StyleSheet, View} from 'react-native';
import AccountRows from '../../components/account/AccountRows';
import MenuRow from '../../components/MenuRow';
import CatalogueRows from '../../components/more/CatalogueRows';
import MenuGroup from '../../components/more/MenuGroup';
import ScrollPage from '../../components/ScrollPage';
import Segmented from '../../components/Segmented';
import TabHeader from '../../components/TabHeader';
import {usePullToSync} from '../../hooks/usePullToSync';
import {usePreferences, type Appearance} from '../../stores/preferences';
import {space} from '../../theme';

const LIBRARY = [
  {route: 'Wishlists', icon: 'star-outline', title: 'Wishlists'},
  {route: 'Tags', icon: 'tag-multiple-outline', title: 'Tags'},
  {route: 'Sets', icon: 'cards-outline', title: 'Sets'},
  {route: 'Rules', icon: 'book-open-variant', title: 'Comprehensive Rules'},
] as const;

const APPEARANCES: {value: Appearance; label: string}[] = [
  {value: 'system', label: 'Automatic'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

const MoreTabScreen = () => {
  const navigation = useNavigation();
  return (
    <>
      <TabHeader title="More" />
      <ScrollPage refreshControl={<RefreshControl {...usePullToSync()} />}>
        <MenuGroup title="Account">
          <AccountRows />
        </MenuGroup>
        <MenuGroup title="Library">
          {LIBRARY.map(({route, ...row}) => (
            <MenuRow key={route} {...row} onPress={() => navigation.navigate(route)} />
          ))}
        </MenuGroup>
        <MenuGroup title="Theme">
          <View style={styles.theme}>
            <Segmented
              label="Theme"
              options={APPEARANCES}
              value={usePreferences(state => state.appearance)}
              onChange={appearance => usePreferences.setState({appearance})}
            />
          </View>
        </MenuGroup>
        <MenuGroup title="App">
          <CatalogueRows />
          <MenuRow
            icon="information-outline"
            title="About"
            subtitle="Privacy, credits and licences"
            onPress={() => navigation.navigate('About')}
          />
        </MenuGroup>
      </ScrollPage>
    </>
  );
};

const styles = StyleSheet.create({theme: {padding: space.m}});

export default MoreTabScreen;
