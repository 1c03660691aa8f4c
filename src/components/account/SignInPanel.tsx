import {StyleSheet, View} from 'react-native';
import {useSignInMethods, useWasExpired} from '../../hooks/useAccount';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Notice from '../Notice';
import EmailForm from './EmailForm';
import ProviderButtons from './ProviderButtons';

const SignInPanel = () => {
  const methods = useSignInMethods();
  return (
    <>
      <View style={styles.intro}>
        <Icon name="cloud-upload-outline" size={48} tone="accent" />
        <AppText variant="title" role="heading" style={styles.centred}>
          Back up and sync
        </AppText>
        <AppText variant="secondary" style={styles.centred}>
          Keep your collection, decks, wishlists and tags safe, and the same on every device.
        </AppText>
      </View>
      {useWasExpired() && (
        <Notice tone="warning" text="You were signed out. Everything is still on this device." />
      )}
      {methods.isError && (
        <Notice tone="warning" text="Signing in needs a connection.">
          <Button label="Retry" kind="plain" busy={methods.isFetching} onPress={methods.refetch} />
        </Notice>
      )}
      <EmailForm canResetPassword={methods.data?.passwordReset ?? false} />
      <ProviderButtons providers={methods.data?.providers ?? []} />
    </>
  );
};

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: space.xs, paddingVertical: space.s},
  centred: {textAlign: 'center'},
});

export default SignInPanel;
