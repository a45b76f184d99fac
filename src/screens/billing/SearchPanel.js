import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { View } from '../../components/common/primitives';
import { SearchBox } from '../../components/common/SearchBox.js';
import { MicButton } from '../../components/voice/MicButton.js';
import { VoiceStatus } from '../../components/voice/VoiceStatus.js';
import { useSearchText } from '../../hooks/billing/useCounter.js';
import { useSuggestions } from '../../hooks/billing/useSuggestions.js';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { useNewest } from '../../hooks/common/useNewest.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useKeyboardScanner } from '../../hooks/scanner/useKeyboardScanner.js';
import { runShortcut, useKeyRouter, useKeys } from '../../hooks/scanner/useKeys.js';
import { useTypedOrder } from '../../hooks/voice/useTypedOrder.js';
import { useVoiceSearch } from '../../hooks/voice/useVoiceSearch.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, painting, space } from '../../styles/theme.js';
import { afterFrame } from '../../utils/afterFrame.js';
import { CameraScanner } from '../scanner/CameraScanner.js';
import { OrderReview } from '../voice/OrderReview.js';
import { Suggestions } from './Suggestions.js';

// Typed by hand, or by a slow scanner. It must match exactly: a near miss is another product.
const WHOLE_BARCODE = /^\d{8,}$/;

// It follows the text by itself, so that emptying it redraws nothing else.
const Box = (props) => <SearchBox {...props} value={useObservable(useSearchText())} />;

// The search box with its mic and camera. While it holds text, what it finds covers the `children`.
// `covered` says that a dialog is open, and `onFound` that something went into the cart from here.
export function SearchPanel({ wide, actions, covered, onFound, children }) {
  const { t } = useTranslation();
  const input = useRef(null);
  const searchText = useSearchText();
  const suggestions = useSuggestions();
  const order = useTypedOrder(suggestions.text);
  const voice = useVoiceSearch({ onText: searchText.set });
  const [cameraOpen, setCameraOpen] = useState(false);
  const { isPhysical } = useKeyRouter().keyboard;
  const ready = useIsShown() && !covered;

  useEffect(() => {
    if (ready && isPhysical) input.current.focus();
  }, [ready, isPhysical]);

  function type(typed) {
    voice.cancel();
    searchText.set(typed);
  }

  const take = (action) => (found) => {
    type('');
    afterFrame(onFound);
    return action(found);
  };
  // The list outlives its text by a frame, and must not be picked from twice.
  const pick = (action) => (found) => searchText.get() && take(action)(found);
  const scan = take(actions.scan);
  const addOrder = pick(actions.add);
  const addNew = pick((productName) => actions.open('newProduct', { productName }));
  const addProduct = useNewest((product) => {
    pick(actions.addProduct)(product);
    // Even for the field that has it, a browser lays the page out before giving the focus.
    if (!input.current.isFocused()) input.current.focus();
  });

  const toggleCamera = useNewest(() => setCameraOpen(!cameraOpen));

  function submit() {
    const wanted = searchText.get().trim();
    if (order) return order.items.length > 0 && addOrder(order.items);
    if (WHOLE_BARCODE.test(wanted)) return scan(wanted);
    if (wanted) take(actions.addFound)({ found: suggestions.pick(wanted), productName: wanted });
  }

  const submitNewest = useNewest(submit);
  useEffect(() => searchText.onEnter(submitNewest), [searchText, submitNewest]);
  useKeyboardScanner(scan);
  useKeys((press) => {
    if (press.key.length === 1 && !press.inField && /[^ +-]/.test(press.key)) {
      type(searchText.get() + press.key);
      input.current.focus();
      return true;
    }
    const moves = { ArrowDown: () => suggestions.move(1), ArrowUp: () => suggestions.move(-1) };
    return searchText.get() !== '' && runShortcut({ Escape: () => type(''), ...(!order && moves) }, press);
  });

  const isListing = suggestions.text !== '';
  const results = order ? (
    <OrderReview
      order={order}
      onAdd={addOrder}
      onAddProduct={(productName) => actions.open('newProduct', { productName, forOrder: true })}
    />
  ) : (
    <Suggestions
      {...suggestions}
      onPress={addProduct}
      onAddNew={addNew}
      onQuickItem={pick((itemName) => actions.open('quickItem', { itemName }))}
    />
  );
  return (
    <View style={styles.fill}>
      <Row style={styles.bar}>
        <Box
          ref={input}
          label={t('billing.search')}
          placeholder={t(wide ? 'billing.searchHintWide' : 'billing.searchHint')}
          maxLength={300}
          onChange={type}
          onSubmitEditing={submit}
          style={styles.fill}
        />
        <MicButton voice={voice} />
        <IconButton
          tinted
          tone="primary"
          icon={cameraOpen ? 'close' : 'barcode-outline'}
          label={t(cameraOpen ? 'scanner.close' : 'scanner.open')}
          onPress={toggleCamera}
        />
      </Row>
      <VoiceStatus voice={voice} style={styles.under} />
      {cameraOpen && <CameraScanner paused={covered} onCode={scan} style={styles.under} />}
      <View style={styles.stage}>
        <View aria-hidden={isListing} style={[styles.fill, isListing && styles.covered]}>
          {children}
        </View>
        {isListing && <View style={styles.results}>{results}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: space.md, paddingVertical: 6, backgroundColor: colors.surface },
  under: { marginHorizontal: space.md, marginTop: space.xs },
  stage: { flex: 1, position: 'relative' },
  covered: painting.covered,
  results: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
});
