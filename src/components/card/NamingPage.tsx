import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ComponentProps} from 'react';
import ScrollPage from '../ScrollPage';

interface Props extends ComponentProps<typeof ScrollPage> {
  name: string;
  /** How far down the page the name stands. */
  nameOffset: number;
}

/** A page whose name moves to the stack's header once it has scrolled out of sight. */
const NamingPage = ({name, nameOffset, ...rest}: Props) => {
  const navigation = useNavigation();
  const [isPastName, setPastName] = useState(false);

  useEffect(() => {
    if (isPastName) {
      navigation.setOptions({headerTitle: name});
      return () => navigation.setOptions({headerTitle: undefined});
    }
  }, [navigation, isPastName, name]);

  return (
    <ScrollPage
      onScroll={({nativeEvent}) => setPastName(nativeEvent.contentOffset.y > nameOffset)}
      scrollEventThrottle={50}
      {...rest}
    />
  );
};

export default NamingPage;
