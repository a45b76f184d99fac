import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Loading } from '../../components/common/Loading.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { ColumnChoices } from '../../components/imports/ColumnChoices.js';
import { SheetChoice } from '../../components/imports/ImportPreview.js';
import { RowErrors } from '../../components/imports/RowErrors.js';
import { Section } from '../../components/imports/Section.js';
import { joined, packText } from '../../components/purchases/purchaseWords.js';
import { CardRow, cardStyles } from '../../components/stock/CardList.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { billHeadings, isMatched, packForUnit } from '../../core/purchases/billFile.js';
import { MAX_PURCHASE_LINES } from '../../core/purchases/pricePurchase.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useDelivery } from '../../hooks/purchases/useDelivery.js';
import { useSupplierBill } from '../../hooks/purchases/useSupplierBill.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, space } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { quantityText } from '../../utils/quantityText.js';
import { Screen } from '../common/Screen.js';
import { MatchDialog } from './MatchDialog.js';
import { SupplierPicker, SupplierRow } from './SupplierPicker.js';

function statusOf(t, match) {
  const { product, pack, guess, isChosen } = match;
  if (isMatched(match))
    return { tone: 'success', children: joined(`→ ${product.name}`, pack && packText(t, pack)) };
  if (product) return { tone: 'warning', children: t('purchases.file.needsSize') };
  if (isChosen) return { tone: 'muted', children: t('imports.leftOut') };
  return {
    tone: 'warning',
    children: guess ? t('purchases.file.guess', { name: guess.name }) : t('purchases.file.unknown'),
  };
}

function BillRow({ match, onOpen, onAccept }) {
  const { t } = useTranslation();
  const { row } = match;
  const subtitle = (
    <>
      <Text variant="caption" tone="neutral">
        {joined(
          quantityText(t, row.qtyMilli + row.freeMilli, row.unit ?? '').trim(),
          row.exactRatePaise && formatRupeesShort(Math.round(row.exactRatePaise)),
        )}
      </Text>
      <Text variant="label" {...statusOf(t, match)} />
    </>
  );
  const isGuess = Boolean(match.guess) && !match.isChosen;
  return (
    <Row gap="none" style={cardStyles.card}>
      <ListRow
        chevron={!isGuess}
        title={row.name}
        subtitle={subtitle}
        style={styles.words}
        onPress={onOpen}
      />
      {isGuess && (
        <Button
          small
          kind="tinted"
          label={t('purchases.file.yes')}
          aria-label={`${t('purchases.file.yes')}: ${match.guess.name}`}
          style={styles.accept}
          onPress={onAccept}
        />
      )}
    </Row>
  );
}

export function SupplierBillScreen({ navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { attempt, busy } = useAttempt();
  const { delivery, query: draft } = useDelivery();
  const supplier = draft.data?.supplier ?? null;
  const { file, query, matches, chooseFile, chooseSheet, assign, setIncludesGst, choose, fill } =
    useSupplierBill(supplier?.id);
  const [picksSupplier, setPicksSupplier] = useState(false);
  const [openRow, setOpenRow] = useState(null);
  const isFilled = useRef(false);
  useLeaveGuard({
    dirty: Boolean(matches?.some(({ isChosen }) => isChosen)),
    isSaving: () => isFilled.current,
  });
  const { reading } = file;
  const source = reading?.table ?? file.failure;
  const matched = matches?.filter(isMatched) ?? [];
  const opened = matches?.find(({ row }) => row.row === openRow);

  function accept({ row, guess }) {
    const pack = packForUnit(row.unit, guess);
    choose(row, guess, pack);
    if (pack === undefined) setOpenRow(row.row);
  }

  function chooseOpened(product, pack) {
    choose(opened.row, product, pack);
    setOpenRow(null);
  }

  async function fillDelivery() {
    const count =
      matches.filter((match) => !isMatched(match) && match.product !== null).length + reading.errors.length;
    const question = {
      title: t('stock.order.blankTitle'),
      message: t('purchases.file.unmatched', { count }),
      confirmLabel: t('stock.order.leaveOut'),
    };
    if (count > 0 && !(await confirm(question))) return;
    isFilled.current = await attempt(async () => {
      const otherTotalPaise = await fill(matched);
      if (otherTotalPaise)
        toast.show(t('imports.otherTotal', { total: formatRupeesShort(otherTotalPaise) }), {
          tone: 'danger',
        });
    });
    if (isFilled.current) navigation.goBack();
  }

  const footer = matched.length > 0 && (
    <Button label={t('purchases.file.fill', { count: matched.length })} busy={busy} onPress={fillDelivery} />
  );
  return (
    <Screen title={t('purchases.file.title')} width="form" footer={footer}>
      <SupplierRow
        supplier={supplier}
        subtitle={t(supplier ? 'purchases.file.remembered' : 'purchases.file.toRemember')}
        onPress={() => setPicksSupplier(true)}
      />
      {file.failure && <Banner tone="danger" message={errorText(t, file.failure, 'imports.readFailed')} />}
      <SheetChoice sheets={source?.sheets} sheet={source?.sheet} onChange={chooseSheet} />
      {reading ? (
        <>
          <CardRow
            icon="document-text-outline"
            title={file.name}
            right={<Button small kind="plain" label={t('imports.otherFile')} onPress={chooseFile} />}
          />
          {reading.notices.map(({ key, values }) => (
            <Banner key={key} tone="warning" message={t(key, values)} />
          ))}
          <RowErrors errors={reading.errors} />
          <Section title={t('purchases.file.matched', { matched: matched.length, all: reading.rows.length })}>
            {matches?.map((match) => (
              <BillRow
                key={match.row.row}
                match={match}
                onOpen={() => setOpenRow(match.row.row)}
                onAccept={() => accept(match)}
              />
            )) ?? <Loading query={query} />}
          </Section>
          {(draft.data?.gstCharged || reading.rows.some(({ gstRateBp }) => gstRateBp > 0)) && (
            <SwitchField
              label={t('purchases.file.includesGst')}
              value={Boolean(file.includesGst)}
              onChange={setIncludesGst}
            />
          )}
          <ColumnChoices reading={reading} fields={billHeadings.fields} onAssign={assign} />
        </>
      ) : (
        <EmptyState
          icon="document-attach-outline"
          message={t('purchases.file.intro', { most: MAX_PURCHASE_LINES })}
          action={{ label: t('imports.chooseFile'), busy: file.isReading, onPress: chooseFile }}
        />
      )}
      {opened && <MatchDialog match={opened} onChoose={chooseOpened} onClose={() => setOpenRow(null)} />}
      {picksSupplier && (
        <SupplierPicker
          chosen={supplier}
          onChoose={delivery.setSupplier}
          onClose={() => setPicksSupplier(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingHorizontal: space.md, borderRadius: radius.card, borderBottomWidth: 0 },
  accept: { marginRight: space.md },
});
