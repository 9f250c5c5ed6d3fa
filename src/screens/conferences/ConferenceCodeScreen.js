import { useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { toString as renderQrCode } from 'qrcode';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildCodeSheetHtml } from './codeSheet';
import { CancelledNotice } from './components/CancelledNotice';
import { formatCheckInWindow } from './conferenceFormats';
import { formatQrPayload } from './qrPayload';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS } from '../../constants/designTokens';
import { useFeedback } from '../../hooks/useFeedback';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { useServices } from '../../hooks/useServices';
import { programConferenceStrings } from '../../i18n/conferences';
import { getManagedConferenceQuery } from '../../services/conferencesApi';
import { formatApiDate, formatRelativeDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** Returns the conference's QR code as SVG markup: black on white, with its quiet zone. */
function useQrCodeSvg(conference) {
  const payload = conference && formatQrPayload(conference);
  const query = useQuery({
    queryKey: ['qrCode', payload],
    queryFn: () => renderQrCode(payload, { type: 'svg' }),
    enabled: Boolean(payload),
  });
  return query.data;
}

export function ConferenceCodeScreen({ route }) {
  // People queue to scan this screen, so it must not dim.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const query = useListedRecordQuery(getManagedConferenceQuery(route.params.id));
  const conference = query.data;
  const qrCodeSvg = useQrCodeSvg(conference);
  const isPrintable = Boolean(qrCodeSvg) && !conference.isCancelled;

  return (
    <Screen
      isModal
      eyebrow={conference && joinDetails(formatRelativeDate(conference.start), conference.location)}
      title={conference?.title ?? programConferenceStrings.code}
      footer={isPrintable && <SheetButtons conference={conference} qrCodeSvg={qrCodeSvg} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton shape="cards" count={1} />}>
          {({ isCancelled }) =>
            isCancelled ? (
              <CancelledNotice />
            ) : (
              <CodeDisplay conference={conference} qrCodeSvg={qrCodeSvg} />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function CodeDisplay({ conference, qrCodeSvg }) {
  const { code, attendeeCount } = conference;

  return (
    <Column gap="lg" align="center" style={styles.display}>
      <View
        accessible
        role="img"
        aria-label={programConferenceStrings.qrCodeLabel}
        style={styles.qrCode}
      >
        {Boolean(qrCodeSvg) && <SvgXml xml={qrCodeSvg} width="100%" height="100%" />}
      </View>
      <Column gap="xs">
        <AppText color="textSecondary" isCentered>
          {programConferenceStrings.codeInstruction}
        </AppText>
        <AppText
          variant="statistic"
          isCentered
          selectable
          allowFontScaling={false}
          style={styles.code}
        >
          {code}
        </AppText>
      </Column>
      <Row justify="center" wrap>
        <Badge icon="time-outline" label={formatCheckInWindow(conference)} />
        <Badge
          tone="success"
          icon="people"
          label={programConferenceStrings.formatCheckedInCount(attendeeCount)}
        />
      </Row>
    </Column>
  );
}

function SheetButtons({ conference, qrCodeSvg }) {
  const { shareSheet } = useServices().adapters;
  const { showError } = useFeedback();
  const html = buildCodeSheetHtml(conference, qrCodeSvg);
  const fileName = programConferenceStrings.formatFileName(formatApiDate(conference.start));

  return (
    <Row align="stretch">
      <Button
        fill
        variant="outlined"
        icon="share-outline"
        label={programConferenceStrings.share}
        onPress={() => shareSheet.sharePdf({ fileName, html }).catch(showError)}
      />
      <Button
        fill
        icon="print-outline"
        label={programConferenceStrings.print}
        onPress={() => shareSheet.printHtml(html).catch(showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center' },
  qrCode: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  code: { fontSize: 44, lineHeight: 54, letterSpacing: 4 },
});
