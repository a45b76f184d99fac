import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { failureText, remedyLabel } from '../../components/printing/printerWords.js';
import { formatRupees } from '../../core/money/format.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { usePrintActions } from '../../hooks/printing/usePrintQueue.js';
import { usePrintRemedy } from '../../hooks/printing/usePrintRemedy.js';
import { useUnprinted } from '../../hooks/printing/useUnprinted.js';
import { useTranslation } from '../../locales/useTranslation.js';

const MOST_LISTED = 50;

export function UnprintedDialog() {
  const { t } = useTranslation();
  const queue = usePrintActions();
  const { attempt } = useAttempt();
  const { list, reason } = useUnprinted();
  const remedy = usePrintRemedy(reason, queue.printAll);
  const forget = (bills) => attempt(() => queue.forget(bills.map(({ id }) => id)));

  const header = reason && (
    <Banner
      tone="warning"
      message={failureText(t, reason)}
      action={remedy && { label: remedyLabel(t, reason), onPress: remedy }}
    />
  );
  const actions = (
    <>
      <Button
        grow
        small
        kind="outlined"
        label={t('printing.otherPrinter')}
        onPress={queue.pickForUnprinted}
      />
      <Button grow label={t('printing.unprinted.print')} onPress={queue.printAll} />
    </>
  );
  return (
    <Dialog
      title={t('printing.unprinted.count', { count: list.length })}
      header={header}
      actions={actions}
      onClose={queue.closeDialog}
    >
      <Card flush>
        {list.slice(0, MOST_LISTED).map((bill) => (
          <ListRow
            key={bill.id}
            title={t(`printing.titles.${bill.kind}`, { number: bill.number })}
            subtitle={
              formatRupees(bill.totalPaise) +
              (bill.state === 'begun' ? ` · ${t('printing.unprinted.begun')}` : '')
            }
            right={
              <IconButton
                icon="close"
                label={t('printing.unprinted.skip', { number: bill.number })}
                onPress={() => forget([bill])}
              />
            }
          />
        ))}
      </Card>
      {list.length > MOST_LISTED && (
        <Text center variant="caption" tone="muted">
          {t('printing.unprinted.more', { more: list.length - MOST_LISTED })}
        </Text>
      )}
      {list.length > 1 && (
        <Button
          small
          kind="plain"
          tone="danger"
          label={t('printing.unprinted.skipAll')}
          onPress={() => forget(list)}
        />
      )}
    </Dialog>
  );
}
