import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useChooseLabels } from '../../hooks/printing/useLabels.js';
import { useTranslation } from '../../locales/useTranslation.js';

// `items` are { productId, count, expiryDay }. With no count, it is one.
export function LabelsButton({ items, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChooseLabels();
  const { attempt } = useAttempt();
  const open = async () => (await attempt(() => choose(items))) && navigation.navigate('Labels');
  return (
    <Button
      kind="outlined"
      icon="barcode-outline"
      label={t('printing.labels.title')}
      {...props}
      onPress={open}
    />
  );
}
