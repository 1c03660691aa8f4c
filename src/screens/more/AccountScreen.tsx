import SignedInPanel from '../../components/account/SignedInPanel';
import SignInPanel from '../../components/account/SignInPanel';
import ScrollPage from '../../components/ScrollPage';
import {useSession} from '../../hooks/useAccount';

const AccountScreen = () => {
  const session = useSession();
  return <ScrollPage>{session ? <SignedInPanel session={session} /> : <SignInPanel />}</ScrollPage>;
};

export default AccountScreen;
