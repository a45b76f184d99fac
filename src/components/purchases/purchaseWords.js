import { balanceSide } from '../../core/khata/balance.js';
import { formatQty, formatRupeesShort } from '../../core/money/format.js';
import { boughtMilli } from '../../core/purchases/packs.js';
import { PAY_MODES } from '../../core/purchases/purchaseRules.js';
import { isLoose } from '../../core/stock/units.js';
import { quantityText, unitText } from '../../utils/quantityText.js';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

// 2 box (48 pcs)
export function boughtText(t, line, unit) {
  const inUnits = quantityText(t, boughtMilli(line), unit);
  return line.pack ? `${quantityText(t, line.qtyMilli, line.pack.name)} (${inUnits})` : inUnits;
}

// ₹480 / box
export const rateText = (t, { exactRatePaise, pack }, unit) =>
  `${formatRupeesShort(Math.round(exactRatePaise))} / ${unitText(t, pack?.name ?? unit)}`;

// box of 24
export const packText = (t, { name, factorMilli }) =>
  isLoose(name)
    ? unitText(t, name)
    : t('purchases.packOf', { pack: unitText(t, name), size: formatQty(factorMilli) });

export const payModeText = (t, mode) => t(mode === 'bank' ? 'purchases.bank' : `modes.${mode}`);

export const payModeOptions = (t) => PAY_MODES.map((value) => ({ value, label: payModeText(t, value) }));

export const owedText = (t, balancePaise) =>
  t(`suppliers.badges.${balanceSide(balancePaise)}`, { amount: formatRupeesShort(Math.abs(balancePaise)) });
