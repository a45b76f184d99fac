import { Banner } from '../../components/common/Banner.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { FormField } from '../../components/common/FormField.js';
import { Icon } from '../../components/common/Icon.js';
import { Card, Row } from '../../components/common/Layout.js';
import { ProductName } from '../../components/common/ProductName.js';
import { Figure } from '../../components/stock/Figure.js';
import { LEVEL_TONES } from '../../components/stock/stockLevels.js';
import { stockLevel } from '../../core/stock/level.js';
import { ADJUST_REASONS } from '../../core/stock/stockRules.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useScanGuard } from '../../hooks/scanner/useScanGuard.js';
import { useAdjustForm } from '../../hooks/stock/useAdjustForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { FormScreen } from '../common/FormScreen.js';
import { ProductPicture } from '../products/ProductPicture.js';
import { WithProduct } from '../products/WithProduct.js';

function Result({ product, deltaMilli }) {
  const { t } = useTranslation();
  const stockMilli = product.stockMilli + deltaMilli;
  return (
    <Card>
      <Row gap="md">
        <ProductPicture product={product} />
        <ProductName grow variant="strong" name={product.name} most={60} />
      </Row>
      <Row gap="lg" aria-live="polite">
        <Figure
          variant="price"
          label={t('stock.adjust.now')}
          value={quantityText(t, product.stockMilli, product.unit)}
        />
        <Icon name="arrow-forward" tone="muted" />
        <Figure
          variant="price"
          testID="stock-after"
          label={t('stock.adjust.after')}
          value={quantityText(t, stockMilli, product.unit)}
          tone={LEVEL_TONES[stockLevel({ ...product, stockMilli })]}
        />
      </Row>
      {deltaMilli < 0 && stockMilli < 0 && <Banner tone="warning" message={t('stock.adjust.belowZero')} />}
    </Card>
  );
}

function StockAdjust({ product, damagedMilli, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { form, direction, setDirection, deltaMilli } = useAdjustForm(product.id, damagedMilli, () => {
    toast.show(t('stock.adjust.saved'), { tone: 'success' });
    navigation.goBack();
  });
  useScanGuard();
  const directions = Object.keys(ADJUST_REASONS).map((value) => ({
    value,
    icon: value,
    label: t(`stock.adjust.${value}`),
  }));
  const reasons = ADJUST_REASONS[direction].map((value) => ({
    value,
    label: t(`stock.reasons.${value === 'purchase' && direction === 'remove' ? 'returned' : value}`),
  }));
  return (
    <FormScreen form={form} title={t('stock.adjust.title')}>
      <Result product={product} deltaMilli={deltaMilli} />
      <Card>
        <ChipsField
          label={t('stock.adjust.direction')}
          options={directions}
          value={direction}
          onChange={setDirection}
        />
        <FormField
          autoFocus
          form={form}
          name="qtyMilli"
          kind="number"
          label={t('common.quantity')}
          suffix={unitText(t, product.unit)}
        />
        <FormField
          form={form}
          name="reason"
          as={ChipsField}
          label={t('stock.adjust.reason')}
          options={reasons}
        />
        <FormField form={form} name="note" label={t('common.note')} />
      </Card>
    </FormScreen>
  );
}

export function StockAdjustScreen({ route, navigation }) {
  const { t } = useTranslation();
  return (
    <WithProduct productId={route.params?.productId} title={t('stock.adjust.title')}>
      {(product) => (
        <StockAdjust
          product={product}
          damagedMilli={Number(route.params.damagedMilli)}
          navigation={navigation}
        />
      )}
    </WithProduct>
  );
}
