import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { CardColumns } from '../../components/reports/CardColumns.js';
import { Figures } from '../../components/reports/Figures.js';
import { SectionCard } from '../../components/reports/SectionCard.js';
import { cashSection, closeSection, drawerSections, upiSection } from '../../core/drawer/drawerSections.js';
import { formatRupees } from '../../core/money/format.js';
import { daySlip } from '../../core/reports/summarySlip.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useShop } from '../../hooks/common/useShop.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useDrawer, useUndoMove } from '../../hooks/drawer/useDrawer.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isCurrent } from '../../utils/isCurrent.js';
import { MainButton } from '../common/MainButton.js';
import { Screen } from '../common/Screen.js';
import { SlipActions } from '../printing/SlipActions.js';
import { CashDialog, CloseDialog } from './DrawerDialogs.js';

const CASH_KINDS = ['float', 'putIn', 'takenOut'];

function Moves({ moves }) {
  const { t } = useTranslation();
  const undo = useUndoMove();
  return (
    <Card flush>
      {moves.map((move) => (
        <ListRow
          key={move.id}
          title={t(move.amountPaise > 0 ? 'drawer.rows.putIn' : 'drawer.rows.takenOut')}
          subtitle={move.note}
          style={styles.move}
          right={
            <Row gap="none">
              <Text>{formatRupees(move.amountPaise)}</Text>
              <IconButton
                icon="trash-outline"
                label={`${t('common.remove')}: ${formatRupees(move.amountPaise)}`}
                onPress={() => void undo(move)}
              />
            </Row>
          }
        />
      ))}
    </Card>
  );
}

function Day({ drawer, onOpen }) {
  const { t } = useTranslation();
  return (
    <CardColumns wide={useIsWide() && Boolean(drawer.close || drawer.upiReceipts.length > 0)}>
      {drawer.close && (
        <Column gap="sm">
          <SectionCard section={closeSection(t, drawer)} />
          <Button small kind="tinted" label={t('drawer.countAgain')} onPress={() => onOpen('close')} />
        </Column>
      )}
      <Column gap="sm">
        <SectionCard section={cashSection(t, drawer)} />
        <Row wrap>
          {CASH_KINDS.map((kind) => (
            <Button
              small
              key={kind}
              kind="tinted"
              label={t(`drawer.actions.${kind}`)}
              onPress={() => onOpen(kind)}
              style={styles.action}
            />
          ))}
        </Row>
        {drawer.moves.length > 0 && <Moves moves={drawer.moves} />}
      </Column>
      {drawer.upiReceipts.length > 0 && <SectionCard section={upiSection(t, drawer)} />}
    </CardColumns>
  );
}

export function DrawerScreen() {
  const { t } = useTranslation();
  const shop = useShop();
  const picker = usePeriod('day');
  // A count that runs past midnight still closes the day on which it began.
  const [dialog, setDialog] = useState(null);
  const day = dialog?.day ?? picker.period.from;
  const query = useDrawer(day);
  const drawer = isCurrent(query) ? query.data : null;
  const open = (kind) => setDialog({ kind, day });
  const title = t('drawer.title');
  const Shown = dialog?.kind === 'close' ? CloseDialog : CashDialog;
  const footer = drawer?.close ? (
    <SlipActions title={title} slip={daySlip(t, shop, { title, day, sections: drawerSections(t, drawer) })} />
  ) : (
    <MainButton label={t('drawer.countAndClose')} disabled={!drawer} onPress={() => open('close')} />
  );
  return (
    <Screen title={title} footer={footer}>
      <PeriodPicker {...picker} />
      <Figures query={query}>{(shown) => <Day drawer={shown} onOpen={open} />}</Figures>
      {dialog && query.data?.day === day && (
        <Shown kind={dialog.kind} drawer={query.data} onClose={() => setDialog(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  move: { paddingRight: 0, paddingVertical: 0 },
});
