import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card, Column } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { View } from '../../components/common/primitives';
import { Text } from '../../components/common/Text.js';
import { Notice } from '../../components/sync/Notice.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useLocalShops } from '../../hooks/session/useLocalShops.js';
import { useSignIn } from '../../hooks/session/useSignIn.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { LanguageChips } from '../common/LanguageChips.js';
import { PasswordDialog } from './PasswordDialog.js';
import { SignInWays } from './SignInWays.js';

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const local = useLocalShops();
  const { attempt } = useAttempt();
  return (
    <Notice icon="storefront" title={t('common.appName')} message={t('signIn.tagline')}>
      <View style={styles.centre}>
        <LanguageChips />
      </View>
      {signIn.ended && <Banner message={t(`signIn.${signIn.ended}`)} />}
      {local.shops.length > 0 && (
        <Card flush>
          {local.shops.map((copy) => (
            <ListRow
              key={copy.databaseId}
              chevron
              icon="storefront-outline"
              title={copy.name ?? t('account.shopSection')}
              subtitle={`${t('common.onlyHere')} · ${copy.deviceCode}`}
              onPress={() => attempt(() => local.open(copy))}
            />
          ))}
        </Card>
      )}
      <SignInWays signIn={signIn}>
        <Column gap="xs">
          <Button
            kind={
              signIn.methods?.google || signIn.ended === 'expired' || local.shops.length > 0
                ? 'tinted'
                : 'solid'
            }
            label={t('localShop.start')}
            onPress={() => attempt(() => local.open())}
          />
          <Text center variant="caption" tone="neutral">
            {t('localShop.startHint')}
          </Text>
        </Column>
      </SignInWays>
      <Button
        kind="plain"
        icon="folder-open-outline"
        label={t('backupFile.restoreTitle')}
        onPress={() => attempt(local.pickFile)}
      />
      {local.file && (
        <PasswordDialog
          title={t('backupFile.restoreTitle')}
          message={t('backupFile.restoreMessage', { name: local.file.name })}
          saveLabel={t('backupFile.restore')}
          onPassword={local.restore}
          onClose={local.dropFile}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ centre: { alignSelf: 'center' } });
