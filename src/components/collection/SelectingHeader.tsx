import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {ALL_SHOWN, NONE_SELECTED, type Selection} from '../../domain/collection';
import Button from '../Button';
import IconButton from '../IconButton';
import TabHeader from '../TabHeader';

interface Props {
  selection: Selection;
  /** Null stops selecting. */
  onChange: (selection: Selection | null) => void;
}

const SelectingHeader = ({selection, onChange}: Props) => {
  const isAll = selection.allBut && selection.ids.length === 0;
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          onChange(null);
          return true;
        });
        return () => back.remove();
      }
    }, [onChange]),
  );
  return (
    <TabHeader title="Select">
      <Button
        label={isAll ? 'None' : 'All shown'}
        spokenLabel={isAll ? 'Select none' : 'Select all shown'}
        kind="plain"
        onPress={() => onChange(isAll ? NONE_SELECTED : ALL_SHOWN)}
      />
      <IconButton label="Stop selecting" icon="close" onPress={() => onChange(null)} />
    </TabHeader>
  );
};

export default SelectingHeader;
