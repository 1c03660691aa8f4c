import {StyleSheet, View} from 'react-native';
import type {Session} from '../../domain/accounts';
import {useApiTask} from '../../hooks/useAccount';
import {confirmAccountDeletion, confirmSignOut} from '../../stores/account';
import {radius} from '../../theme';
import Button from '../Button';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import SyncRow from './SyncRow';

interface Props {
  session: Session;
}

const SignedInPanel = ({session}: Props) => {
  const task = useApiTask();
  return (
    <>
      <View style={styles.rows}>
        <MenuRow
          icon="account-circle-outline"
          title="Signed in"
          subtitle={session.email ?? undefined}
        />
        <SyncRow />
      </View>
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

const styles = StyleSheet.create({rows: {borderRadius: radius.card, overflow: 'hidden'}});

export default SignedInPanel;
