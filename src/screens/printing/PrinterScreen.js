import { Button } from '../../components/common/Button.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { Field } from '../../components/common/Field.js';
import { Icon } from '../../components/common/Icon.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { linkName, printerName } from '../../components/printing/printerWords.js';
import { SYSTEM_PRINTER } from '../../core/receipt/printers.js';
import { picture } from '../../core/receipt/slip.js';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { useLogo } from '../../hooks/printing/useLogo.js';
import { usePrinterSettings, useTestPage } from '../../hooks/printing/usePrinterSettings.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';
import { Screen } from '../common/Screen.js';
import { SlipPreview } from './BillPreview.js';
import { PrintStatus } from './PrintStatus.js';

const PAPER_WIDTHS = [58, 80];
const COPIES = [1, 2, 3].map((value) => ({ value, label: String(value) }));

function ChosenPrinter({ device, onChoose }) {
  const { t } = useTranslation();
  const testPage = useTestPage({ showsStatus: useIsShown() });
  const detail = device ? device.name && linkName(t, device) : t('printing.settings.noneHint');
  return (
    <Card>
      <Row gap="md">
        <Icon name="print" size={32} tone={device ? 'primary' : 'muted'} />
        <Column grow gap="none">
          <Text variant="section">{device ? printerName(t, device) : t('printing.settings.none')}</Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      {device ? (
        <Row>
          <Button grow small kind="outlined" label={t('printing.otherPrinter')} onPress={onChoose} />
          <Button
            grow
            small
            label={t('printing.settings.testPage')}
            busy={testPage.busy}
            onPress={testPage.print}
          />
        </Row>
      ) : (
        <Button icon="bluetooth" label={t('printing.settings.choose')} onPress={onChoose} />
      )}
      <PrintStatus job={testPage.job} onRetry={testPage.print} />
    </Card>
  );
}

function Logo() {
  const { t } = useTranslation();
  const { logo, failure, choose, remove } = useLogo();
  return (
    <Card>
      <Field
        label={t('printing.logo.title')}
        hint={t('printing.logo.hint')}
        error={failure && errorText(t, failure, 'printing.logo.failed')}
      >
        {logo ? <SlipPreview slip={[picture(logo)]} label={t('printing.logo.title')} /> : null}
        <Row>
          <Button
            grow
            small
            kind="outlined"
            icon="image-outline"
            label={t(logo ? 'printing.logo.change' : 'printing.logo.add')}
            onPress={choose}
          />
          {logo ? (
            <Button
              grow
              small
              kind="plain"
              tone="danger"
              label={t('printing.logo.remove')}
              onPress={remove}
            />
          ) : null}
        </Row>
      </Field>
    </Card>
  );
}

export function PrinterScreen() {
  const { t } = useTranslation();
  const { settings, change, openPicker } = usePrinterSettings();
  // The system's dialog has its own options for the rest.
  const direct = settings.device?.id !== SYSTEM_PRINTER.id;

  const field = (name) => ({ value: settings[name], onChange: (value) => change({ [name]: value }) });
  const toggle = (name) => (
    <SwitchField
      key={name}
      label={t(`printing.settings.${name}.title`)}
      hint={t(`printing.settings.${name}.hint`)}
      {...field(name)}
    />
  );
  const widths = PAPER_WIDTHS.map((value) => ({
    value,
    label: t('shop.millimetres', { value }),
  }));

  return (
    <Screen title={t('printing.settings.title')} width="form">
      <ChosenPrinter device={settings.device} onChoose={openPicker} />
      <Card>
        <ChipsField label={t('shop.paperWidth')} options={widths} {...field('paperWidth')} />
        {direct ? (
          <ChipsField label={t('printing.settings.copies')} options={COPIES} {...field('copies')} />
        ) : null}
        {(direct ? ['autoPrint', 'cut', 'cashDrawer', 'insetWords'] : ['autoPrint']).map(toggle)}
      </Card>
      <Logo />
      {direct ? (
        <Card>
          <Text role="heading" aria-level={2} variant="section">
            {t('printing.settings.trouble')}
          </Text>
          {['slow', 'olderImages', 'asImage'].map(toggle)}
          {settings.paperWidth === 80 ? toggle('narrowHead') : null}
        </Card>
      ) : null}
    </Screen>
  );
}
