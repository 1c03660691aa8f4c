import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import IconButton from '../IconButton';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import TabHeader from '../TabHeader';
import {useSheet} from '../useSheet';
import CollectionExportSheet from './CollectionExportSheet';

interface Props {
  isEmpty: boolean;
}

const CollectionHeader = ({isEmpty}: Props) => {
  const navigation = useNavigation();
  const menu = useSheet();
  const [open, setOpen] = useState<'menu' | 'export' | null>(null);
  const handleClosed = (): void => setOpen(null);
  return (
    <>
      <TabHeader title="Collection">
        <IconButton
          label="Stats"
          icon="chart-bar"
          onPress={() => navigation.navigate('CollectionStats')}
        />
        <IconButton
          label="Manage tags"
          icon="tag-multiple-outline"
          onPress={() => navigation.navigate('Tags')}
        />
        <IconButton
          label="Add, import or export"
          icon="dots-vertical"
          onPress={() => setOpen('menu')}
        />
      </TabHeader>
      {open === 'menu' && (
        <Sheet control={menu} title="Collection" onClosed={handleClosed} flush>
          <MenuRow
            icon="playlist-plus"
            title="Find cards to add"
            onPress={() => menu.close(() => navigation.navigate('Tabs', {screen: 'Search'}))}
          />
          <MenuRow
            icon="tray-arrow-down"
            title="Import"
            onPress={() => menu.close(() => navigation.navigate('Import', {target: 'collection'}))}
          />
          <MenuRow
            icon="tray-arrow-up"
            title="Export"
            disabled={isEmpty}
            onPress={() => menu.close(() => setOpen('export'))}
          />
        </Sheet>
      )}
      {open === 'export' && <CollectionExportSheet onClosed={handleClosed} />}
    </>
  );
};

export default memo(CollectionHeader);
