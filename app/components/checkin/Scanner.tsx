import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { prepareQrDecoder } from '../../utils/device/qrDecoder';
import { PALETTES, RADIUS, SPACE } from '../../utils/look';
import { Hint } from '../ui/AppText';

prepareQrDecoder();

const ONLY_QR = { barcodeTypes: ['qr' as const] };
const SHARE_OF_SCREEN = 0.34;

/** Reports one code. The camera would repeat it many times a second, so mount it anew for the next. */
export function Scanner({ onScan }: { onScan(text: string): void }): ReactNode {
  const { t } = useTranslation();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const scanned = useRef(false);
  const [failed, setFailed] = useState(false);
  if (failed) return <Hint>{t('checkIn.cameraFailed')}</Hint>;
  return (
    <View style={styles.scanner}>
      <View testID="scanner" aria-hidden style={[styles.window, { height }]}>
        <CameraView
          testID="camera"
          facing="back"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={ONLY_QR}
          onMountError={() => setFailed(true)}
          onBarcodeScanned={({ data }) => {
            if (scanned.current) return;
            scanned.current = true;
            onScan(data);
          }}
        />
        <View style={styles.sight} />
      </View>
      <Hint>{t('checkIn.aim')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { gap: SPACE.sm },
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: PALETTES.light.ink,
  },
  sight: {
    height: '70%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.tile,
    borderColor: PALETTES.dark.text,
  },
});
