import {useNavigation} from '@react-navigation/native';
import {useSession, useWasExpired} from '../../hooks/useAccount';
import MenuRow from '../MenuRow';
import SyncRow from './SyncRow';

const AccountRows = () => {
  const navigation = useNavigation();
  const session = useSession();
  const wasExpired = useWasExpired();
  const handleOpen = (): void => navigation.navigate('Account');
  return session ? (
    <>
      <MenuRow
        icon="account-circle-outline"
        title="Account"
        subtitle={session.email ?? 'Signed in'}
        onPress={handleOpen}
      />
      <SyncRow />
    </>
  ) : (
    <MenuRow
      icon={wasExpired ? 'account-alert-outline' : 'account-circle-outline'}
      title="Sign in"
      subtitle={
        wasExpired
          ? 'You were signed out. Sign in again to keep syncing.'
          : 'Back up your cards and sync them across devices'
      }
      onPress={handleOpen}
    />
  );
};

export default AccountRows;
