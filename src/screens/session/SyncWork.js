import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../components/common/Layout.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { Progress } from '../../components/common/Progress.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useServices } from '../../hooks/common/useService.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useSession } from '../../hooks/session/useSession.js';
import { useSessionEnd } from '../../hooks/session/useSessionEnd.js';
import { useFilling } from '../../hooks/sync/useFilling.js';
import { useSyncRunner } from '../../hooks/sync/useSyncRunner.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space, tones } from '../../styles/theme.js';

// After Billing has loaded its products.
const FIRST_DELAY_MS = 800;

// A shop with no account can be given to the account of a link that the browser has opened.
function useOpenedLink() {
  const navigation = use(NavigationContainerRefContext);
  const secret = useObservable(useSession().openedLink);
  const { isLocal } = useServices().device;
  useEffect(() => {
    if (secret && isLocal) navigation.navigate('JoinAccount');
  }, [secret, isLocal, navigation]);
}

// Mounted while a shop is open. It shows, under the screen, only while a new device is still fetching its history.
export function SyncWork() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { show } = useToast();
  const filling = useFilling();
  useSyncRunner({ firstDelayMs: FIRST_DELAY_MS });
  useOpenedLink();

  const ended = useSessionEnd();
  useEffect(() => {
    if (ended) show(t(`session.${ended}`), { tone: 'warning' });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each ending: `show` changes with every toast
  }, [ended]);

  if (!filling) return null;
  const label = t('sync.filling', { percent: Math.round(filling.share * 100) });
  return (
    <Row role="status" style={[styles.strip, { paddingBottom: space.xs + bottom }]}>
      <Text variant="small" tone="primary">
        {label}
      </Text>
      <View style={styles.bar}>
        <Progress label={label} share={filling.share} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: space.xs, paddingHorizontal: space.lg, backgroundColor: tones.primary.tint },
  bar: { flex: 1 },
});
