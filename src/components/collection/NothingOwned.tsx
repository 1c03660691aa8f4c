import {useNavigation} from '@react-navigation/native';
import Button from '../Button';
import EmptyState from '../EmptyState';

const NothingOwned = () => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cards-outline"
      title="No cards yet"
      hint="Hold a card in Search to add it, or bring your collection over from another app.">
      <Button
        label="Find cards"
        icon="magnify"
        onPress={() => navigation.navigate('Tabs', {screen: 'Search'}, {pop: true})}
      />
      <Button
        label="Import a collection"
        icon="tray-arrow-down"
        kind="outline"
        onPress={() => navigation.navigate('Import', {target: 'collection'})}
      />
    </EmptyState>
  );
};

export default NothingOwned;
