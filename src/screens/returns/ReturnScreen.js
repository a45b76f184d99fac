import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { CardColumns } from '../../components/reports/CardColumns.js';
import { GoodsRow } from '../../components/returns/GoodsRow.js';
import { baseQtyMilli } from '../../core/billing/baseQty.js';
import { chargesGst } from '../../core/gst/rates.js';
import { lineOfMatch, rowOfLine, rowWithNoBill, stepped, typedQtyMilli } from '../../core/returns/draft.js';
import { movementText } from '../../core/returns/movement.js';
import { useBill } from '../../hooks/bills/useBill.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useNewest } from '../../hooks/common/useNewest.js';
import { useServices } from '../../hooks/common/useService.js';
import { useShop } from '../../hooks/common/useShop.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useProductScanner } from '../../hooks/products/useProductScanner.js';
import { useReturnDraft } from '../../hooks/returns/useReturnDraft.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';
import { RecordGate } from '../common/RecordGate.js';
import { MainButton } from '../common/MainButton.js';
import { Screen } from '../common/Screen.js';
import { ItemChooser } from './ItemChooser.js';
import { Settlement } from './Settlement.js';
import { TaxQuestion } from './TaxQuestion.js';

function Goods({ title, side, comesBack, action, onSubmit }) {
  return (
    <Column gap="xs">
      <Row>
        <Text grow role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        <Button small kind="plain" {...action} />
      </Row>
      <Card flush>
        {side.rows.map((row) => (
          <GoodsRow
            key={row.id}
            row={row}
            comesBack={comesBack}
            onChange={side.change}
            onRemove={side.remove}
            onSubmit={onSubmit}
          />
        ))}
      </Card>
    </Column>
  );
}

// A scan goes to the side that was last added to: what comes back, until an exchange is begun.
function useAdding(bill, { back, taken }) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { catalogue } = useCatalogue();
  const shop = useShop();
  const toast = useToast();
  const [{ comesBack, isChoosing }, setState] = useState({ comesBack: true, isChoosing: false });

  function add(match, isBack = comesBack) {
    setState({ comesBack: isBack, isChoosing: false });
    const line = lineOfMatch(newId(), match, shop);
    if (!isBack) return taken.add(rowOfLine(line));
    if (!bill) return back.add(rowWithNoBill(line, shop));
    const row = back.rows.find(
      ({ productId, quantity, mostMilli }) =>
        catalogue.get(productId)?.id === match.product.id && typedQtyMilli(quantity) < mostMilli,
    );
    if (row) return back.change(row, { quantity: stepped(row, baseQtyMilli(line)) });
    const action = { label: t('returns.exchangeShort'), onPress: () => add(match, false) };
    return toast.show(t('returns.notOnBill'), { tone: 'warning', action });
  }

  const scan = useProductScanner({
    onFound: (product, match) => add({ ...match, product }),
    onUnknown: (code) => toast.show(t('returns.unknownCode', { code }), { tone: 'warning' }),
    onShared: () => toast.show(t('returns.sharedCode'), { tone: 'warning' }),
  });

  return {
    choose: (isBack) => () => setState({ comesBack: isBack, isChoosing: true }),
    chooser: isChoosing && (
      <ItemChooser
        comesBack={comesBack}
        onPick={(match) => add(match)}
        onCode={scan}
        onClose={() => setState({ comesBack: taken.rows.length === 0 })}
      />
    ),
  };
}

function ReturnForm({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useIsWide();
  const draft = useReturnDraft(bill, (returnId) =>
    navigation.replace('ReturnDetail', { returnId, saved: true }),
  );
  const { back, taken, items, moves, problem, unanswered } = draft;
  const { choose, chooser } = useAdding(bill, draft);
  const save = useNewest(() => items.length > 0 && draft.save());
  // On a phone that key only puts the keypad away.
  const gstCharged = chargesGst(useShop());
  const onEnter = useKeyRouter().keyboard.isPhysical ? save : undefined;
  const addAction = (isBack) => ({ icon: 'add', label: t('returns.addItem'), onPress: choose(isBack) });
  const everything = {
    label: t('returns.everything'),
    onPress: () => back.rows.forEach((row) => back.change(row, { quantity: stepped(row, row.mostMilli) })),
  };

  function saveLabel() {
    if (items.length === 0) return t('returns.nothingChosen');
    return moves.length > 0 ? movementText(t, moves[0]) : t('returns.saveEven');
  }

  const footer = problem ? (
    <Banner tone="danger" message={errorText(t, problem)} />
  ) : (
    <>
      {moves.slice(1).map((move) => (
        <Text center key={move.mode} variant="label" tone="neutral">
          {movementText(t, move)}
        </Text>
      ))}
      <MainButton label={saveLabel()} disabled={items.length === 0} busy={draft.busy} onPress={save} />
    </>
  );
  return (
    <Screen
      width={wide ? 'list' : 'form'}
      title={bill ? `${t('returns.one')} · ${bill.billNo}` : t('returns.noBill')}
      footer={footer}
    >
      <CardColumns wide={wide}>
        <Column>
          {back.rows.length > 0 ? (
            <Goods
              comesBack
              title={t('returns.comingBack')}
              side={back}
              action={bill ? everything : addAction(true)}
              onSubmit={onEnter}
            />
          ) : (
            <Button kind="tinted" {...addAction(true)} />
          )}
          {!bill && gstCharged && (
            <Text variant="caption" tone="neutral">
              {t('returns.noBillHint')}
            </Text>
          )}
          {bill && draft.goods?.outsideGst && <Banner tone="warning" message={t('returns.late')} />}
          {taken.rows.length > 0 ? (
            <Goods title={t('returns.taking')} side={taken} action={addAction(false)} onSubmit={onEnter} />
          ) : (
            <Button
              small
              kind="outlined"
              icon="swap-horizontal"
              label={t('returns.exchange')}
              onPress={choose(false)}
            />
          )}
        </Column>
        <Settlement draft={draft} canChooseCustomer={!bill?.customerId} />
      </CardColumns>
      {chooser}
      {unanswered && (
        <TaxQuestion
          key={unanswered.id}
          line={unanswered.line}
          onAnswer={(line) => taken.change(unanswered, { line })}
          onClose={() => taken.remove(unanswered)}
        />
      )}
    </Screen>
  );
}

function ReturnOfBill({ billId }) {
  const { t } = useTranslation();
  return (
    <RecordGate query={useBill(billId)} title={t('returns.one')} missing={t('bills.notFound')}>
      {(bill) => <ReturnForm bill={bill} />}
    </RecordGate>
  );
}

export function ReturnScreen({ route }) {
  const billId = route.params?.billId;
  return billId ? <ReturnOfBill billId={billId} /> : <ReturnForm bill={null} />;
}
