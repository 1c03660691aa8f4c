import {PROVIDER_NAMES, type Provider} from '../../domain/accounts';
import {useApiTask} from '../../hooks/useAccount';
import {requestProviderSession} from '../../services/accounts';
import {finishSignIn} from '../../stores/account';
import Button from '../Button';
import Notice from '../Notice';

interface Props {
  providers: readonly Provider[];
}

const ProviderButtons = ({providers}: Props) => {
  const task = useApiTask();
  const handlePress = (provider: Provider): void =>
    task.mutate(async () => {
      const session = await requestProviderSession(provider);
      if (session) {
        await finishSignIn(session);
      }
    });
  return (
    <>
      {providers.map(provider => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          kind="outline"
          icon={provider}
          disabled={task.isPending}
          onPress={() => handlePress(provider)}
        />
      ))}
      {task.error && <Notice tone="danger" text={task.error.message} />}
    </>
  );
};

export default ProviderButtons;
