import partition from 'lodash/partition.js';
import { ActivityIndicator } from 'react-native-paper';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Column, Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { PrinterRow } from '../../components/printing/PrinterRow.js';
import { failureText, linkName, printerName, remedyLabel } from '../../components/printing/printerWords.js';
import { SYSTEM_PRINTER, linkOf, looksLikePrinter } from '../../core/receipt/printers.js';
import { usePrinterPicker } from '../../hooks/printing/usePrinterPicker.js';
import { usePrinterSettings, useTestPage } from '../../hooks/printing/usePrinterSettings.js';
import { usePrintRemedy } from '../../hooks/printing/usePrintRemedy.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { PrintStatus } from './PrintStatus.js';

const Note = ({ children }) => (
  <Text variant="caption" tone="muted">
    {children}
  </Text>
);

function FoundDevices({ devices, chosenId, onChoose }) {
  const { t } = useTranslation();
  return devices.map((device) => (
    <PrinterRow
      key={device.id}
      icon={looksLikePrinter(device) ? 'print-outline' : 'bluetooth'}
      title={printerName(t, device)}
      subtitle={`${t(device.paired ? 'printing.picker.paired' : 'printing.picker.nearby')} · ${linkName(t, device)}`}
      chosen={device.id === chosenId}
      onPress={() => onChoose(device)}
    />
  ));
}

function SearchState({ picker, foundPrinter }) {
  const { t } = useTranslation();
  if (picker.searching) {
    return (
      <Row role="status">
        <ActivityIndicator aria-hidden size={16} />
        <Note>{t('printing.picker.searching')}</Note>
      </Row>
    );
  }
  return (
    <>
      {foundPrinter || picker.failure ? null : <Note>{t('printing.picker.noneFound')}</Note>}
      <Button
        kind="plain"
        icon="refresh"
        label={t('printing.picker.searchAgain')}
        onPress={picker.searchAgain}
      />
    </>
  );
}

// A browser shows no list to a page, so each kind of link opens the browser's own.
function BrowserChoosers({ picker, chosen }) {
  const { t } = useTranslation();
  if (picker.choosers.length === 0) return <Note>{t('printing.picker.noChoosers')}</Note>;
  return picker.choosers.map((link) => {
    const isChosen = Boolean(chosen) && linkOf(chosen.id) === link;
    return (
      <PrinterRow
        key={link}
        icon="bluetooth"
        title={t(`printing.picker.choosers.${link}.title`)}
        subtitle={(isChosen && chosen.name) || t(`printing.picker.choosers.${link}.hint`)}
        chosen={isChosen}
        onPress={() => picker.openChooser(link)}
      />
    );
  });
}

export function PrinterPicker() {
  const { t } = useTranslation();
  const picker = usePrinterPicker();
  const { device: chosen } = usePrinterSettings().settings;
  const testPage = useTestPage();
  const remedy = usePrintRemedy(picker.failure, picker.searchAgain);
  const [printers, others] = partition(picker.devices, looksLikePrinter);
  const list = (devices) => <FoundDevices devices={devices} chosenId={chosen?.id} onChoose={picker.choose} />;

  const header = picker.failure ? (
    <Banner
      tone="warning"
      message={failureText(t, picker.failure, picker.waiting)}
      action={remedy && { label: remedyLabel(t, picker.failure), onPress: remedy }}
    />
  ) : (
    <PrintStatus job={testPage.job} onRetry={testPage.print} />
  );
  const actions = chosen && (
    <>
      <Button
        grow
        small
        kind="outlined"
        label={t('printing.settings.testPage')}
        busy={testPage.busy}
        onPress={testPage.print}
      />
      <Button grow label={t('common.done')} onPress={picker.close} />
    </>
  );

  return (
    <Dialog
      tall={picker.canSearch}
      title={t('printing.picker.title')}
      header={header}
      actions={actions}
      onClose={picker.close}
    >
      <Column gap="sm">
        {picker.canSearch ? list(printers) : <BrowserChoosers picker={picker} chosen={chosen} />}
        {printers.some(({ paired }) => !paired) ? <Note>{t('printing.picker.pinHint')}</Note> : null}
        {picker.canSearch ? <SearchState picker={picker} foundPrinter={printers.length > 0} /> : null}
        <PrinterRow
          icon="desktop-outline"
          title={linkName(t, SYSTEM_PRINTER)}
          subtitle={t('printing.picker.systemHint')}
          chosen={chosen?.id === SYSTEM_PRINTER.id}
          onPress={() => picker.choose(SYSTEM_PRINTER)}
        />
        {others.length > 0 ? <Note>{t('printing.picker.others')}</Note> : null}
        {list(others)}
      </Column>
    </Dialog>
  );
}
