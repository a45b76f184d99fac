import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { KeyHint } from '../../components/common/KeyHint.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { productFacts } from '../../core/billing/cartLine.js';
import { formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { functionKey } from '../../hooks/billing/useCounter.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useClockDoubt } from '../../hooks/sync/useClockCheck.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { quantityText } from '../../utils/quantityText.js';
import { ScannerInput } from '../scanner/ScannerInput.js';

// What tells one way of selling from the others comes first.
function itemWords(t, item, options) {
  const { product, pack, atOldPrice } = item;
  const { mrpPaise } = productFacts(item);
  const differ = (part) => options.some((other) => other[part] !== item[part]);
  const amount = quantityText(t, pack?.factorMilli ?? 1000, product.unit);
  const [title, ...more] = [
    differ('product') && product.name,
    differ('pack') && (pack ? `${pack.name} (${amount})` : amount),
    mrpPaise && t(atOldPrice ? 'billing.oldMrp' : 'billing.mrpIs', { mrp: formatRupeesShort(mrpPaise) }),
  ].filter(Boolean);
  return { title: title ?? amount, subtitle: more.join(' · ') || null };
}

function WaitingScans({ scans }) {
  const { t } = useTranslation();
  return (
    <ScannerInput>
      {scans?.length > 0 && <Banner tone="warning" message={t('scanner.waiting', { count: scans.length })} />}
    </ScannerInput>
  );
}

function WhichItem({ options, row, code, scans, actions, onClose }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <Dialog title={code ? t('billing.whichProduct') : options[0].product.name} onClose={onClose}>
      <Text tone="neutral">{code ? t('billing.sharedCode', { code }) : t('billing.whichOne')}</Text>
      <Card flush>
        {options.map((item, at) => (
          <ListRow
            key={at}
            {...itemWords(t, item, options)}
            left={wide && functionKey(at) && <KeyHint keys={functionKey(at)} />}
            right={
              <Text variant="price" tone="primary">
                {formatRupeesShort(productFacts(item).unitPricePaise)}
              </Text>
            }
            onPress={() => actions.answer(item)}
            style={at === row && styles.highlighted}
          />
        ))}
      </Card>
      <WaitingScans scans={scans} />
    </Dialog>
  );
}

// Each gives a title, a message and a button for each option.
const QUESTIONS = {
  moneyOrItem: (t, { typed, product }) => ({
    title: t('payment.moneyOrItemTitle'),
    message: t('payment.moneyOrItem', { typed, name: product.name }),
    buttons: [{ label: t('payment.isMoney', { typed }), tone: 'success' }, { label: t('payment.isItem') }],
  }),
  overLimit: (t, { customer, overPaise }) => ({
    title: t('payment.overLimitTitle'),
    message: overLimitText(t, customer, overPaise),
    buttons: [cancelButton(t), { label: t('payment.giveAnyway'), tone: 'warning' }],
  }),
  clock: (t, { doubtText }) => ({
    title: t('clock.title'),
    message: doubtText ?? t('clock.isRightNow'),
    buttons: [cancelButton(t), { label: t('clock.goOn') }],
  }),
  notSaved: (t, { cause, totalPaise, hasLostKeys }) => ({
    title: t('payment.notSaved', { amount: formatRupees(totalPaise) }),
    message: `${errorText(t, cause)}\n${t(hasLostKeys ? 'payment.scanAgain' : 'payment.stillInCart')}`,
    buttons: [{ label: t('common.ok') }],
  }),
};

const cancelButton = (t) => ({ label: t('common.cancel'), kind: 'outlined', tone: 'neutral' });

export const overLimitText = (t, { name, creditLimitPaise }, overPaise) =>
  t('payment.overLimit', { name, amount: formatRupees(overPaise), limit: formatRupees(creditLimitPaise) });

function Question({ name, options, row, scans, actions, onClose, ...facts }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const doubtText = useClockDoubt()?.message;
  const { title, message, buttons } = QUESTIONS[name](t, { ...facts, doubtText });
  const answers = buttons.map((button, at) => (
    <Button
      grow
      key={at}
      {...button}
      onPress={() => actions.answer(options[at])}
      style={at === row && styles.ringed}
    />
  ));
  return (
    <Dialog title={title} actions={answers} onClose={onClose}>
      <Text>{message}</Text>
      {wide && (
        <Text variant="caption" tone="neutral">
          {t('payment.answerByKeys')}
        </Text>
      )}
      <WaitingScans scans={scans} />
    </Dialog>
  );
}

export const CounterQuestion = (props) =>
  props.name === 'whichItem' ? <WhichItem {...props} /> : <Question {...props} />;

const styles = StyleSheet.create({
  highlighted: { backgroundColor: tones.primary.tint },
  ringed: { outlineWidth: 3, outlineOffset: 2, outlineStyle: 'solid', outlineColor: tones.primary.main },
});
