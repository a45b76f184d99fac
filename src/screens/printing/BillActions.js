import { Banner } from '../../components/common/Banner.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useBillActions } from '../../hooks/printing/useBillActions.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { PaperButtons } from './SlipActions.js';

export function BillActions({ bill, justSaved = false }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const actions = useBillActions({ bill, justSaved });
  const { printState, job } = actions;
  return (
    <PaperButtons
      actions={actions}
      printLabel={t(printState === 'never' ? 'printing.print' : 'printing.reprint')}
      printKeys={wide ? 'Ctrl+P' : undefined}
    >
      {printState === 'begun' && (!job || job.state === 'closed') && (
        <Banner tone="warning" message={t('printing.partPrinted')} />
      )}
    </PaperButtons>
  );
}

export const ReturnActions = ({ document, ...props }) => <BillActions bill={document} {...props} />;
