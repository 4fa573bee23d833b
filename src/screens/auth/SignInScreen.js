import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@rigwalk/common';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import SubmitButton from '../../components/SubmitButton';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import useAuthentication from '../../hooks/useAuthentication';
import useFormSubmission from '../../hooks/useFormSubmission';
import { createNextKeyProps, createSubmitKeyProps } from '../../utils/enterKeyProps';
import { getErrorMessage } from '../../utils/errorMessages';
import EmailField from './EmailField';
import SignedOutScreen from './SignedOutScreen';

export default function SignInScreen({ navigation, route }) {
  const { rejectionError } = useSession();
  const { signIn } = useAuthentication();
  const [signInError, setSignInError] = useState(null);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submission = useFormSubmission(form, (credentials) => {
    setSignInError(null);
    return signIn(credentials).catch(setSignInError);
  });
  const error = signInError ?? rejectionError;

  function openWithEmail(screenName) {
    navigation.navigate(screenName, { email: form.getValues('email') });
  }

  return (
    <SignedOutScreen>
      <View style={styles.brand}>
        <Logo size={56} color={COLOR_TOKENS.brand} />
        <AppText variant="display" role="heading" color={COLOR_TOKENS.brand}>
          Rigwalk
        </AppText>
        <AppText variant="detail">Vehicle inspection log</AppText>
      </View>
      <EmailField control={form.control} {...createNextKeyProps(form, 'password')} />
      <PasswordField control={form.control} {...createSubmitKeyProps(submission)} />
      {error && (
        <Notice severity="error" message={getErrorMessage(error)}>
          {error.code === 'member_deactivated' && (
            <Button
              label="Delete account"
              variant="outline"
              onPress={() => openWithEmail('DeactivatedAccountDeletion')}
            />
          )}
        </Notice>
      )}
      <View style={styles.actions}>
        <SubmitButton
          label="Sign in"
          submission={submission}
          offlineMessage="You're offline. Reconnect to sign in."
        />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => openWithEmail('AccountRecovery')}
        />
        <Button
          label="Create organization"
          variant="outline"
          onPress={() => openWithEmail('CreateOrganization')}
        />
        <Button
          label="Join with invite code"
          variant="outline"
          onPress={() => openWithEmail('JoinOrganization')}
        />
      </View>
    </SignedOutScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  actions: { gap: SPACING_TOKENS.sm },
});
