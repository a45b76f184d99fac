import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Card, Column } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { ExportProgress } from '../../components/imports/ExportProgress.js';
import { CardColumns } from '../../components/reports/CardColumns.js';
import { Figures } from '../../components/reports/Figures.js';
import { SectionCard } from '../../components/reports/SectionCard.js';
import { missingText } from '../../core/accountant/missing.js';
import { cmp08Section } from '../../core/accountant/registers.js';
import { row, section } from '../../core/reports/sections.js';
import { useAccountant, useFilingPeriod } from '../../hooks/accountant/useAccountant.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isCurrent } from '../../utils/isCurrent.js';
import { MainButton } from '../common/MainButton.js';
import { Screen } from '../common/Screen.js';
import { HsnDialog, SupplyKindsDialog } from './AccountantDialogs.js';

const PERIOD_KINDS = ['month', 'quarter'];
const MORE_SHOWN = 25;

function Missing({ missing, firstCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(firstCount);
  const [product, setProduct] = useState(null);

  function mendOf(each) {
    if (each.productId) return () => setProduct(each);
    if (each.supplierId) return () => navigation.navigate('SupplierForm', { supplierId: each.supplierId });
    if (each.purchaseId) return () => navigation.navigate('PurchaseDetail', { purchaseId: each.purchaseId });
    return each.kind === 'shopGstin' ? () => navigation.navigate('ShopProfile') : undefined;
  }

  const list = (
    <>
      <Banner tone="warning" message={t('accountant.missingCount', { count: missing.length })} />
      <Card flush>
        {missing.slice(0, shownCount).map((each, at) => {
          const { name, note } = missingText(t, each);
          const mend = mendOf(each);
          return <ListRow key={at} title={name} subtitle={note} chevron={Boolean(mend)} onPress={mend} />;
        })}
        {missing.length > shownCount && (
          <Button
            kind="plain"
            label={t('accountant.showMore')}
            onPress={() => setShownCount(shownCount + MORE_SHOWN)}
          />
        )}
      </Card>
    </>
  );
  return (
    <Column gap="sm">
      {missing.length > 0 ? list : <Banner tone="success" message={t('accountant.nothingMissing')} />}
      {product && <HsnDialog product={product} onClose={() => setProduct(null)} />}
    </Column>
  );
}

function Contents({ review, onKind }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { hasGstr1, cmp08, untaxed } = review;
  const rows = [
    row('filedSales', t('reports.netSales'), review.salesPaise),
    hasGstr1 && row('filedTax', t('accountant.tax'), review.taxPaise),
    row('filedPurchases', t('tabs.Purchases'), review.purchasesPaise),
  ];
  const note = t(hasGstr1 ? 'accountant.holdsGstr1' : 'accountant.holdsRegisters');
  return (
    <Column>
      <SectionCard section={section('file', t('accountant.contents'), rows, note)} />
      {cmp08 && <SectionCard section={cmp08Section(t, cmp08)} />}
      {untaxed.length > 0 && (
        <Card flush>
          <ListRow
            chevron
            title={t('accountant.untaxed')}
            subtitle={t(cmp08 ? 'accountant.exemptHint' : 'accountant.nilHint')}
            onPress={() => setChoosing(true)}
          />
        </Card>
      )}
      {isChoosing && (
        <SupplyKindsDialog products={untaxed} onChoose={onKind} onClose={() => setChoosing(false)} />
      )}
    </Column>
  );
}

export function AccountantScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const picker = useFilingPeriod();
  const { query, send, setKind, ...progress } = useAccountant(picker.period);
  const footer =
    progress.percent === null ? (
      <MainButton
        icon="share-outline"
        label={t('accountant.send')}
        disabled={!isCurrent(query)}
        onPress={send}
      />
    ) : (
      <ExportProgress {...progress} />
    );
  return (
    <Screen title={t('accountant.title')} footer={footer}>
      <PeriodPicker {...picker} kinds={PERIOD_KINDS} inRow={wide} />
      <Figures query={query}>
        {(review) => (
          <CardColumns wide={wide}>
            <Missing missing={review.missing} firstCount={wide ? 5 : 2} />
            <Contents review={review} onKind={setKind} />
          </CardColumns>
        )}
      </Figures>
    </Screen>
  );
}
