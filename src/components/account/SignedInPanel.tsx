import type {Session} from '../../domain/accounts';
import {useApiTask} from '../../hooks/useAccount';
import {confirmAccountDeletion, confirmSignOut} from '../../stores/account';
import Button from '../Button';
import MenuRow from '../MenuRow';
import MenuGroup from '../more/MenuGroup';
import Notice from '../Notice';
import SyncRow from './SyncRow';

interface Props {
  session: Session;
}

const SignedInPanel = ({session}: Props) => {
  const task = useApiTask();
  return (
    <>
      <MenuGroup title="Backup and sync">
        <MenuRow
          icon="account-circle-outline"
          title="Signed in"
          subtitle={session.email ?? undefined}
        />
        <SyncRow />
      </MenuGroup>
      {task.error && <Notice tone="danger" text={task.error.message} />}
      <Button
        label="Sign out"
        kind="outline"
        icon="logout"
        disabled={task.isPending}
        onPress={() => task.mutate(() => confirmSignOut(session))}
      />
      <Button
        label="Delete account"
        kind="dangerOutline"
        icon="delete-outline"
        disabled={task.isPending}
        onPress={() => task.mutate(confirmAccountDeletion)}
      />
    </>
  );
};

export default SignedInPanel;
