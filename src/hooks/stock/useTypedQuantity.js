import { useState } from 'react';
import { readForm, showForm } from '../../core/forms/rules.js';
import { orderLineRules } from '../../core/stock/stockRules.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';

// A quantity that is saved as it is typed: `onChange` gets thousandths, or null while it is blank or wrong.
export function useTypedQuantity(qtyMilli, onChange) {
  const { t } = useTranslation();
  const [text, setText] = useState(() => showForm(orderLineRules, { qtyMilli }).qtyMilli);
  const read = (typed) => readForm(orderLineRules, { qtyMilli: typed });
  const { errors } = read(text);

  function change(typed) {
    setText(typed);
    onChange(read(typed).values.qtyMilli ?? null);
  }

  return { text, change, error: errors.qtyMilli && errorText(t, errors.qtyMilli) };
}
