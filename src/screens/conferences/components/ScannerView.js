import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { useColor } from '../../../hooks/useDesignTokens';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../hooks/useStyles';
import { checkInStrings } from '../../../i18n/conferences';

// A second line would cover the viewfinder.
const MAX_HINT_FONT_SCALE = 1.3;

/** The camera preview with its viewfinder and torch, or the reason why the camera does not run. */
export function ScannerView({ isBusy, onScan }) {
  const { QrScanner } = useServices().adapters;
  const styles = useStyles(createStyles);
  const indicatorColor = useColor('onFill');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // A mounted camera keeps running behind the screen that covers it.
  if (!isFocused) return <View style={styles.preview} />;

  return (
    <QrScanner
      isTorchOn={isTorchOn}
      onScan={onScan}
      renderFallback={(status, recoverCamera) => (
        <CameraFallback status={status} onRecover={recoverCamera} />
      )}
      style={styles.preview}
    >
      <View style={styles.viewfinder}>
        {isBusy && <ActivityIndicator aria-hidden size="large" color={indicatorColor} />}
      </View>
      <View style={styles.hint}>
        <AppText
          variant="captionStrong"
          color="onFill"
          isCentered
          maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
        >
          {isBusy ? checkInStrings.checkingIn : checkInStrings.aimHint}
        </AppText>
      </View>
      <View style={styles.torchButton}>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'accent' : 'textPrimary'}
          label={checkInStrings.torch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </QrScanner>
  );
}

function CameraFallback({ status, onRecover }) {
  const { title, message, action } = checkInStrings.cameraStatuses[status];

  return (
    <Card align="center">
      <IconTile icon="camera-outline" tone={action ? 'warning' : 'neutral'} />
      <Column gap="xs">
        <AppText variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {Boolean(action) && <Button variant="tonal" label={action} onPress={onRecover} />}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  preview: {
    width: '100%',
    aspectRatio: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.panel,
  },
  viewfinder: {
    width: '50%',
    aspectRatio: 1,
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: colors.onFill,
  },
  hint: {
    position: 'absolute',
    top: SPACE.md,
    maxWidth: '92%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.backdrop,
  },
  torchButton: { position: 'absolute', right: SPACE.md, bottom: SPACE.md },
});
