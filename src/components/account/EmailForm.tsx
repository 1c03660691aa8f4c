import {useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  resetCodeSchema,
} from '../../domain/accounts';
import {problemWith} from '../../domain/records';
import {useApiTask} from '../../hooks/useAccount';
import {requestEmailSession, requestResetCode, resetPassword} from '../../services/accounts';
import {finishSignIn} from '../../stores/account';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Panel from '../Panel';
import Segmented from '../Segmented';
import TextField from '../TextField';

const STEPS = {
  signIn: 'Sign in',
  create: 'Create account',
  forgot: 'Send code',
  reset: 'Save password',
};
type Step = keyof typeof STEPS;

const MODES: {value: Step; label: string}[] = [
  {value: 'signIn', label: 'I have an account'},
  {value: 'create', label: 'I am new'},
];

interface Props {
  canResetPassword: boolean;
}

const EmailForm = ({canResetPassword}: Props) => {
  const [step, setStep] = useState<Step>('signIn');
  const [typedEmail, setTypedEmail] = useState('');
  const [password, setPassword] = useState('');
  const [code, setCode] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const passwordBox = useRef<TextInput>(null);
  const task = useApiTask();

  const isResetting = step === 'forgot' || step === 'reset';
  const problems = {
    email: problemWith(emailSchema, typedEmail),
    code: step === 'reset' ? problemWith(resetCodeSchema, code) : null,
    password:
      step === 'forgot'
        ? null
        : problemWith(step === 'signIn' ? passwordSchema : newPasswordSchema, password),
  };
  const shown = wasTried ? problems : null;

  const goTo = (next: Step): void => {
    setStep(next);
    setWasTried(false);
    task.reset();
  };

  const send = async (email: string): Promise<void> => {
    if (step === 'forgot') {
      await requestResetCode(email);
      setPassword('');
      setCode('');
      goTo('reset');
    } else if (step === 'reset') {
      await finishSignIn(await resetPassword({email, code, password}));
      goTo('signIn');
    } else {
      const create = step === 'create' || undefined;
      await finishSignIn(await requestEmailSession({email, password, create}));
      // If the user backed out of merging, the account exists all the same.
      goTo('signIn');
    }
  };

  const handleSubmit = (): void => {
    setWasTried(true);
    if (!task.isPending && Object.values(problems).every(problem => problem === null)) {
      Keyboard.dismiss();
      task.mutate(() => send(emailSchema.parse(typedEmail)));
    }
  };

  return (
    <Panel title={isResetting ? 'Choose a new password' : undefined}>
      {!isResetting && <Segmented label="Account" options={MODES} value={step} onChange={goTo} />}
      <TextField
        label="Email"
        value={typedEmail}
        onChangeText={setTypedEmail}
        error={shown?.email}
        readOnly={step === 'reset'}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={step === 'forgot' ? 'send' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={step === 'forgot' ? handleSubmit : () => passwordBox.current?.focus()}
      />
      {step === 'reset' && (
        <>
          <AppText variant="secondary">
            If that address has an account, a code is on its way to it.
          </AppText>
          <TextField
            label="Code"
            value={code}
            onChangeText={setCode}
            error={shown?.code}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        </>
      )}
      {step !== 'forgot' && (
        <TextField
          ref={passwordBox}
          label={step === 'reset' ? 'New password' : 'Password'}
          placeholder={step === 'signIn' ? undefined : 'At least 8 characters'}
          value={password}
          onChangeText={setPassword}
          error={shown?.password}
          secureTextEntry
          autoComplete={step === 'signIn' ? 'current-password' : 'new-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
      )}
      {task.error && <Notice tone="danger" text={task.error.message} />}
      <Button label={STEPS[step]} busy={task.isPending} onPress={handleSubmit} />
      {step === 'signIn' && canResetPassword && (
        <Button label="Forgot your password?" kind="plain" onPress={() => goTo('forgot')} />
      )}
      {step === 'reset' && (
        <Button label="I need another code" kind="plain" onPress={() => goTo('forgot')} />
      )}
      {isResetting && (
        <Button label="Back to sign in" kind="plain" onPress={() => goTo('signIn')} />
      )}
    </Panel>
  );
};

export default EmailForm;
