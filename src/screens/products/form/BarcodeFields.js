import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button.js';
import { Chip } from '../../../components/common/Chips.js';
import { FormField } from '../../../components/common/FormField.js';
import { Column, Row } from '../../../components/common/Layout.js';
import { distinctCodes } from '../../../core/products/codes.js';
import { parseBarcode } from '../../../core/products/productRules.js';
import { useAttempt } from '../../../hooks/common/useAttempt.js';
import { useFormValue } from '../../../hooks/common/useForm.js';
import { useKeyboardScanner } from '../../../hooks/scanner/useKeyboardScanner.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { ScanButton } from '../ScanButton.js';

// A quiet button for something that most products don't have.
export const AddButton = (props) => <Button small kind="plain" icon="add" style={styles.add} {...props} />;

// A field for one barcode, over a chip for each other. A scan never replaces a code; it adds one.
export function BarcodeFields({ form, label }) {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const typed = useFormValue(form, 'barcode').trim();
  const others = useFormValue(form, 'moreBarcodes');

  const takeScan = (scanned) =>
    attempt(() => {
      const [first, ...rest] = distinctCodes([
        typed || parseBarcode(scanned),
        ...others,
        parseBarcode(scanned),
      ]);
      form.set('barcode', first);
      form.set('moreBarcodes', rest);
    });
  useKeyboardScanner(takeScan);

  const makeRoom = () =>
    attempt(() => {
      form.set('moreBarcodes', distinctCodes([...others, parseBarcode(typed)]));
      form.set('barcode', '');
      form.focus('barcode');
    });

  return (
    <Column gap="xs">
      {/* A scanner ends its code with Enter, which must not save a half-filled form. */}
      <FormField
        form={form}
        name="barcode"
        label={label}
        kind="code"
        onSubmitEditing={undefined}
        right={<ScanButton onCode={takeScan} />}
      />
      {others.length > 0 && (
        <Row wrap gap="xs">
          {others.map((code) => (
            <Chip
              key={code}
              icon="close"
              label={code}
              aria-label={t('products.removeBarcode', { code })}
              onPress={() =>
                form.set(
                  'moreBarcodes',
                  others.filter((other) => other !== code),
                )
              }
            />
          ))}
        </Row>
      )}
      {typed ? <AddButton label={t('products.anotherBarcode')} onPress={makeRoom} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
});
