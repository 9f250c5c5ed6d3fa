import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CheckInRefusal, OFFLINE_NOTICE } from './components/CheckInRefusal';
import { ScannerView } from './components/ScannerView';
import { useCheckIn } from './hooks/useCheckIn';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { commonStrings } from '../../i18n/common';
import { checkInStrings } from '../../i18n/conferences';
import { getConferenceQuery } from '../../services/conferencesApi';
import { ERROR_CODES } from '../../services/errors';

const CODE_LENGTH = 6;

/** An incomplete code is refused here, so that it does not count toward the server's throttle. */
function validateCode(code) {
  return code.replace(/[\s-]/g, '').length === CODE_LENGTH || checkInStrings.codeIncomplete;
}

export function CheckInScreen({ navigation, route }) {
  const conferenceId = route.params?.conferenceId;
  const conferenceQuery = useQuery({
    ...getConferenceQuery(conferenceId),
    enabled: Boolean(conferenceId),
  });
  const isOffline = useIsOffline();
  const isTyping = useKeyboardHeight() > 0;
  const form = useForm({ defaultValues: { code: '' } });
  const checkIn = useCheckIn(form);
  const submitForm = form.handleSubmit(checkIn.submitCode);
  const isAlreadyCheckedIn = checkIn.error?.code === ERROR_CODES.alreadyCheckedIn;

  return (
    <Screen
      isModal
      eyebrow={conferenceQuery.data?.title}
      title={checkInStrings.checkIn}
      footer={
        isAlreadyCheckedIn ? (
          <Button label={commonStrings.done} onPress={navigation.goBack} />
        ) : (
          <Button
            label={checkInStrings.submitCode}
            isBusy={checkIn.isPending && !checkIn.isScan}
            onPress={submitForm}
          />
        )
      }
    >
      <ScrollBody gap="lg">
        {/* The keyboard leaves no room for the preview. Unmounting it would ask for permission again. */}
        <View style={isTyping && styles.hidden}>
          <ScannerView isBusy={checkIn.isPending && checkIn.isScan} onScan={checkIn.submitScan} />
        </View>
        {checkIn.error && (
          <CheckInRefusal
            error={checkIn.error}
            onScanAgain={checkIn.isScan && checkIn.resetScanner}
          />
        )}
        {!checkIn.error && isOffline && <Notice {...OFFLINE_NOTICE} />}
        <ControlledField
          control={form.control}
          name="code"
          rules={{ validate: validateCode, onChange: checkIn.clearRefusal }}
          component={TextField}
          icon="keypad-outline"
          label={checkInStrings.code}
          hint={checkInStrings.codeHint}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
