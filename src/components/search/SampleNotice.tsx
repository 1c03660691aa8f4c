import {memo} from 'react';
import {View} from 'react-native';
import {useCatalogueFacts} from '../../hooks/useCatalogue';
import Notice from '../Notice';
import {usePagePadding} from '../pagePadding';

const SampleNotice = () => {
  const {paddingTop, paddingHorizontal} = usePagePadding();
  return (
    !!useCatalogueFacts().data?.sample && (
      <View style={{paddingTop, paddingHorizontal}}>
        <Notice text="These are invented sample cards. For the real ones, put the card files in the project's card-data folder (see the README) and run “npm run catalogue”." />
      </View>
    )
  );
};

export default memo(SampleNotice);
