import { ListRow } from '../../components/common/ListRow.js';
import { Sides } from '../../components/common/Sides.js';
import { printerName } from '../../components/printing/printerWords.js';
import { useServices } from '../../hooks/common/useService.js';
import { useShop } from '../../hooks/common/useShop.js';
import { usePrinterSettings } from '../../hooks/printing/usePrinterSettings.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { LanguageChips } from '../common/LanguageChips.js';
import { Screen } from '../common/Screen.js';
import { ExportRow } from '../imports/ExportRow.js';
import { AccountSection } from './AccountSection.js';
import { BackupFileSection, ServerBackupSection } from './BackupSection.js';
import { Section } from './Section.js';
import { SyncSection } from './SyncSection.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLocal } = useServices().device;
  const shop = useShop();
  const printer = usePrinterSettings().settings.device;
  return (
    <Screen title={t('common.settings')}>
      <Sides>
        <>
          {isLocal && <BackupFileSection />}
          <Section flush title={t('account.shopSection')}>
            <ListRow
              chevron
              icon="storefront-outline"
              title={t('shop.profileTitle')}
              subtitle={shop.name}
              onPress={() => navigation.navigate('ShopProfile')}
            />
            <ListRow
              chevron
              icon="print-outline"
              title={t('account.printer')}
              subtitle={printer ? printerName(t, printer) : t('account.noPrinter')}
              onPress={() => navigation.navigate('Printer')}
            />
            <ListRow
              chevron
              icon="lock-closed-outline"
              title={t('lock.title')}
              subtitle={t(shop.pinHash ? 'lock.isOn' : 'lock.offer')}
              onPress={() => navigation.navigate('OwnerPin')}
            />
            <ListRow
              chevron
              icon="search"
              title={t('learned.title')}
              subtitle={t('learned.hint')}
              onPress={() => navigation.navigate('LearnedWords')}
            />
            <ExportRow />
          </Section>
          <Section title={t('common.language')}>
            <LanguageChips />
          </Section>
        </>
        <>
          {!isLocal && <SyncSection />}
          {!isLocal && <ServerBackupSection />}
          <AccountSection />
        </>
      </Sides>
    </Screen>
  );
}
