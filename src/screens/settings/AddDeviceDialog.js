import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Loading } from '../../components/common/Loading.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useDeviceLink } from '../../hooks/session/useAccount.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { serverProblemText } from '../../utils/serverProblemText.js';

export function AddDeviceDialog({ onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { query, link, isThisPcOnly, copy } = useDeviceLink(onClose);
  const copyLink = () => copy().then((isCopied) => isCopied && toast.show(t('addDevice.copied')), toast.fail);
  const actions = link && (
    <Button grow kind="tinted" icon="copy-outline" label={t('addDevice.copy')} onPress={copyLink} />
  );
  return (
    <Dialog title={t('addDevice.title')} actions={actions} onClose={onClose}>
      {query.isFetching && <Loading />}
      {query.error && (
        <Banner
          tone="danger"
          message={serverProblemText(t, query.error)}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      )}
      {link && (
        <>
          {isThisPcOnly && <Banner tone="warning" message={t('addDevice.thisPcOnly')} />}
          <Text>{t('addDevice.message')}</Text>
          <View accessible role="img" aria-label={t('addDevice.qr')} style={styles.centre}>
            <QRCode
              size={208}
              quietZone={space.xl}
              color={colors.ink}
              backgroundColor={colors.paper}
              value={link}
            />
          </View>
          <Text center variant="caption" tone="neutral">
            {t('addDevice.limits')}
          </Text>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ centre: { alignSelf: 'center' } });
