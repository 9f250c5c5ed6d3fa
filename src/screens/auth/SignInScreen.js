import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AccountFields } from './components/AccountFields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { PasswordField } from '../../components/TextField';
import { SPACE } from '../../constants/designTokens';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNextField } from '../../hooks/useNextField';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { authStrings } from '../../i18n/auth';
import { commonStrings } from '../../i18n/common';
import { getErrorMessage } from '../../services/errors';

// Below this height at normal text size, the full brand panel would push the Sign in button off the screen.
const MIN_HEIGHT_FOR_FULL_BRAND = 780;

export function SignInScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height / fontScale < MIN_HEIGHT_FOR_FULL_BRAND;
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const { session, sessionStore } = useServices();
  const expiredIdentity = useStore(sessionStore, (state) => state.expiredIdentity);
  const [passwordRef, nextToPassword] = useNextField();

  const { control, handleSubmit, getValues } = useForm({
    defaultValues: {
      institutionCode: '',
      username: '',
      password: '',
      isRemembered: true,
      ...expiredIdentity,
    },
  });
  const signIn = useServerMutation({
    sendRequest: (_apiClient, form) => session.signIn(form),
    isErrorShownInline: true,
  });
  const submitForm = handleSubmit((form) => signIn.mutate(form));

  function openWithAccount(routeName) {
    const { institutionCode, username } = getValues();
    navigation.navigate(routeName, { institutionCode, username });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollBody gap="none" contentStyle={styles.content}>
        <Column style={[styles.brand, isShortScreen && styles.compactBrand]}>
          <Logo size={isShortScreen ? 44 : 64} />
          <Column gap="xs">
            <AppText role="heading" variant="statistic" color="onFill">
              {commonStrings.appName}
            </AppText>
            {!isShortScreen && <AppText color="onPanelMuted">{authStrings.tagline}</AppText>}
          </Column>
        </Column>

        <Column gap="lg" style={[styles.form, { paddingBottom: insets.bottom + SPACE.lg }]}>
          <AppText role="heading" variant="tabTitle">
            {authStrings.signIn}
          </AppText>
          {expiredIdentity && (
            <Notice
              tone="info"
              icon="time-outline"
              title={authStrings.sessionEndedTitle}
              message={authStrings.sessionEndedMessage}
            />
          )}
          {isOffline && !signIn.isError && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              title={authStrings.needsConnection}
            />
          )}
          <AccountFields control={control} {...nextToPassword} />
          <Column gap="sm">
            <ControlledField
              control={control}
              name="password"
              rules={{ required: authStrings.passwordRequired }}
              component={PasswordField}
              label={authStrings.password}
              autoComplete="current-password"
              ref={passwordRef}
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <ControlledField
              control={control}
              name="isRemembered"
              component={SwitchRow}
              label={authStrings.rememberMe}
            />
            {signIn.isError && (
              <Notice tone="danger" icon="alert-circle" title={getErrorMessage(signIn.error)} />
            )}
            <Button label={authStrings.signIn} isBusy={signIn.isPending} onPress={submitForm} />
            <Row justify="space-between" wrap>
              <Button
                variant="text"
                label={authStrings.forgotPassword}
                onPress={() => openWithAccount(ROUTE_NAMES.forgotPassword)}
              />
              <Button
                variant="text"
                label={authStrings.haveSetupCode}
                onPress={() => openWithAccount(ROUTE_NAMES.setupCode)}
              />
            </Row>
          </Column>
        </Column>
      </ScrollBody>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.panel },
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  brand: { padding: SPACE.xl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.lg },
  form: {
    flexGrow: 1,
    padding: SPACE.xl,
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
    backgroundColor: colors.card,
  },
});
