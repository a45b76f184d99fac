import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { readForm, showForm } from '../../core/forms/rules.js';
import { orderLineRules } from '../../core/stock/stockRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { unitText } from '../../utils/quantityText.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { InputBox } from '../common/TextField.js';
import { CardRow } from '../stock/CardList.js';

const read = (typed) => readForm(orderLineRules, { qtyMilli: typed });

// A product with a box for its quantity. `onChange` gets thousandths, null while it is blank, or undefined while wrong.
export function QuantityRow({ product, qtyMilli, notes, justAdded, onChange, onDone, onRemove }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const text = typed ?? showForm(orderLineRules, { qtyMilli }).qtyMilli;
  const error = read(text).errors.qtyMilli;
  const input = useRef(null);
  // Not autoFocus: a product that was in the list already is drawn already.
  useEffect(() => {
    if (justAdded) input.current.focus();
  }, [justAdded]);

  function change(next) {
    setTyped(next);
    onChange(read(next).values.qtyMilli);
  }

  const subtitle = (error ? [errorText(t, error)] : notes.filter(Boolean)).map((words) => (
    <Text
      key={words}
      variant="caption"
      tone={error ? 'danger' : 'neutral'}
      role={error ? 'alert' : undefined}
    >
      {words}
    </Text>
  ));
  const unit = (
    <Text variant="small" tone="muted" numberOfLines={1} style={styles.unit}>
      {unitText(t, product.unit)}
    </Text>
  );
  const controls = (
    <Row gap="none">
      <InputBox
        selectTextOnFocus
        ref={input}
        inputMode="decimal"
        label={t('stock.order.quantityOf', { name: product.name })}
        invalid={Boolean(error)}
        value={text}
        onChange={change}
        onSubmitEditing={() => {
          input.current.blur();
          onDone?.();
        }}
        right={unit}
        style={styles.quantity}
      />
      {onRemove ? (
        <IconButton icon="close" label={t('stock.removeLine', { name: product.name })} onPress={onRemove} />
      ) : null}
    </Row>
  );
  return <CardRow title={product.name} subtitle={subtitle} right={controls} style={onRemove && styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingRight: 0, gap: space.sm },
  quantity: { width: 108, gap: 0, paddingLeft: space.sm },
  unit: { maxWidth: 48, paddingRight: space.sm },
});
