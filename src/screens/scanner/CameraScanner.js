import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { IconButton } from '../../components/common/IconButton.js';
import { View } from '../../components/common/primitives';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { useNewest } from '../../hooks/common/useNewest.js';
import { useCamera } from '../../hooks/scanner/useCamera.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, space, tones } from '../../styles/theme.js';

const PRODUCT_CODES = ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'datamatrix', 'qr'];

// A camera panel that stays open from code to code, and reports a code held in view once.
export function CameraScanner({ onCode, onClose, paused, types = PRODUCT_CODES, style }) {
  const { t } = useTranslation();
  const shown = useIsShown();
  const [torch, setTorch] = useState(false);
  const { camera, status, onSeen, onFailure } = useCamera({ onCode, paused });
  // The web camera keeps the first callback that it is given.
  const onScanned = useNewest(onSeen);

  if (status === 'denied' || status === 'failed') {
    const canOpen = status === 'denied' && camera.openSettings;
    const action = canOpen ? { label: t('common.openSettings'), onPress: camera.openSettings } : undefined;
    return <Banner tone="warning" message={t(`scanner.${status}`)} action={action} style={style} />;
  }
  return (
    <View role="group" aria-label={t('scanner.camera')} style={[styles.panel, style]}>
      {status === 'ready' && shown && (
        <camera.View
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: types }}
          onBarcodeScanned={onScanned}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.aim} />
      <View style={styles.buttons}>
        {onClose && <IconButton tinted icon="close" label={t('scanner.close')} onPress={onClose} />}
        <IconButton
          tinted
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          tone={torch ? 'warning' : 'neutral'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'relative',
    height: 168,
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.charcoal,
  },
  aim: { position: 'relative', height: 2, marginHorizontal: 72, backgroundColor: tones.danger.main },
  buttons: { position: 'absolute', top: space.sm, right: space.sm, gap: space.sm },
});
