import { useState } from 'react';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { TextField } from '../../components/common/TextField.js';
import { CardList } from '../../components/stock/CardList.js';
import { NoCostNote } from '../../components/stock/NoCostNote.js';
import { QuantityChange } from '../../components/stock/QuantityChange.js';
import { formatQty, formatRupeesShort } from '../../core/money/format.js';
import { lineOf } from '../../core/stock/lines.js';
import { MAX_NOTE_LENGTH } from '../../core/stock/stockRules.js';
import { totalValue } from '../../core/stock/valuation.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useDelivery } from '../../hooks/stock/useDelivery.js';
import { useLineDialog } from '../../hooks/stock/useLineDialog.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { Screen } from '../common/Screen.js';
import { DeliveryLineDialog } from './DeliveryLineDialog.js';
import { DiscardButton } from './DiscardButton.js';
import { ProductCardRow } from '../products/ProductCardRow.js';
import { ProductFinder } from '../products/ProductFinder.js';

function DeliveryRow({ line, onPress }) {
  const { t } = useTranslation();
  const { product, qtyMilli, prices, valuePaise } = line;
  const beforeMilli = product.tracked ? product.stockMilli : 0;
  const newPrices = Object.entries(prices)
    .map(([name, paise]) => `${t(`products.${name}`)} ${paise === null ? '–' : formatRupeesShort(paise)}`)
    .join(' · ');
  const subtitle = (
    <>
      <Text variant="caption" tone="neutral">
        {t('stock.delivery.stockAfter', {
          before: formatQty(beforeMilli),
          after: quantityText(t, beforeMilli + qtyMilli, product.unit),
        })}
      </Text>
      {newPrices ? (
        <Text variant="caption" tone="primary">
          {newPrices}
        </Text>
      ) : null}
    </>
  );
  return (
    <ProductCardRow product={product} subtitle={subtitle} onPress={onPress}>
      <QuantityChange changeMilli={qtyMilli} />
      {valuePaise !== null && (
        <Text variant="caption" tone="neutral">
          {formatRupeesShort(valuePaise)}
        </Text>
      )}
    </ProductCardRow>
  );
}

// It keeps its own text, because the saved draft comes back a moment after each key.
function NoteField({ note, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState(note ?? '');

  function change(typed) {
    setText(typed);
    onChange(typed.trim() || null);
  }

  return (
    <TextField label={t('stock.delivery.note')} maxLength={MAX_NOTE_LENGTH} value={text} onChange={change} />
  );
}

export function DeliveryScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { delivery, query, lines } = useDelivery();
  const { attempt, busy } = useAttempt();
  const { product: editing, key, ref, open, close, finish } = useLineDialog();
  const { valuePaise, unknownCount } = totalValue(lines);
  const hasLines = lines.length > 0;

  const receive = () =>
    attempt(async () => {
      const count = await delivery.receive();
      if (count === 0) return;
      toast.show(t('stock.delivery.saved', { count }), { tone: 'success' });
      navigation.goBack();
    });

  // An ordered quantity is filled in already, so a scan is there to check it, and must not add to it.
  function scan(product) {
    if (lineOf(lines, product.id)?.ordered) open(product);
    else delivery.addOne(product.id).catch(toast.fail);
  }

  function removeEdited() {
    close();
    delivery.removeLine(editing.id).catch(toast.fail);
  }

  const footer = hasLines && (
    <>
      <AmountRow
        variant="strong"
        label={t('stock.delivery.total', { count: lines.length })}
        paise={valuePaise}
      />
      <NoCostNote count={unknownCount} />
      <Button label={t('stock.delivery.save')} busy={busy} onPress={receive} />
    </>
  );
  return (
    <Screen
      title={t('stock.delivery.title')}
      width="form"
      scroll={false}
      actions={hasLines && <DiscardButton section="stock.delivery" onDiscard={delivery.discard} />}
      footer={footer}
    >
      <ProductFinder paused={editing !== null} makeWay={finish} onPick={open} onScan={scan}>
        <CardList
          data={lines}
          keyExtractor={({ productId }) => productId}
          renderItem={({ item }) => <DeliveryRow line={item} onPress={() => open(item.product)} />}
          ListEmptyComponent={
            query.data ? (
              <EmptyState icon="download-outline" message={t('stock.delivery.empty')} />
            ) : (
              <Loading query={query} />
            )
          }
          ListFooterComponent={
            hasLines ? (
              <NoteField
                note={query.data.note}
                onChange={(note) => delivery.setNote(note).catch(toast.fail)}
              />
            ) : null
          }
        />
      </ProductFinder>
      {editing && (
        <DeliveryLineDialog
          key={key}
          ref={ref}
          product={editing}
          line={lineOf(lines, editing.id)}
          onRemove={removeEdited}
          onClose={close}
        />
      )}
    </Screen>
  );
}
