import { memo, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Layer } from '../../components/billing/Layer.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { View } from '../../components/common/primitives';
import { SearchBox } from '../../components/common/SearchBox.js';
import { MicButton } from '../../components/voice/MicButton.js';
import { VoiceStatus } from '../../components/voice/VoiceStatus.js';
import { keepLineBreaks, MOST_ORDER_LENGTH } from '../../core/search/text/lineBreaks.js';
import { fieldId, useCounterDialog, useStage } from '../../hooks/billing/useCounter.js';
import { useFinder, useSuggestions } from '../../hooks/billing/useSuggestions.js';
import { useIsShown } from '../../hooks/common/useIsShown.js';
import { useNewest } from '../../hooks/common/useNewest.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';
import { useLearnFromPick } from '../../hooks/voice/useLearnFromPick.js';
import { useTypedOrder } from '../../hooks/voice/useTypedOrder.js';
import { useVoiceSearch } from '../../hooks/voice/useVoiceSearch.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, painting, space } from '../../styles/theme.js';
import { laterPart } from '../common/laterPart';
import { Suggestions } from './Suggestions.js';

const CameraScanner = laterPart('CameraScanner');
const OrderReview = laterPart('OrderReview');

// A browser's one-line field would turn a pasted list's line breaks into spaces.
function pasteLines(event) {
  const text = event.clipboardData.getData('text').trim();
  if (keepLineBreaks(text) === text) return;
  event.preventDefault();
  event.target.ownerDocument.execCommand('insertText', false, keepLineBreaks(text));
}

// With a keyboard, the box takes the focus whenever the cart is in front. A phone's keyboard goes down at Pay.
function Focus({ input }) {
  const { isPhysical } = useKeyRouter().keyboard;
  const isSelling = useStage() === 'cart';
  const isShown = useIsShown();
  const isInFront = !useCounterDialog() && isShown && isSelling;
  useEffect(() => {
    if (isInFront && isPhysical) input.current.focus();
    if (!isSelling && !isPhysical) input.current.blur();
  }, [input, isInFront, isSelling, isPhysical]);
  return null;
}

function Box({ input, wide, actions }) {
  const { t } = useTranslation();
  const finder = useFinder();
  useEffect(() => input.current.addEventListener?.('paste', pasteLines), [input]);
  return (
    <SearchBox
      ref={input}
      id={fieldId('search')}
      label={t('billing.search')}
      placeholder={t(wide ? 'billing.searchHintWide' : 'billing.searchHint')}
      maxLength={MOST_ORDER_LENGTH}
      value={useObservable(finder.state).text}
      onChange={(text) => finder.type(keepLineBreaks(text))}
      onSubmitEditing={actions.enter}
      style={styles.fill}
    />
  );
}

function Camera({ actions }) {
  const isAsking = useCounterDialog() !== null;
  return (
    useStage() === 'cart' && <CameraScanner paused={isAsking} onCode={actions.scan} style={styles.under} />
  );
}

// While the box holds text, what it finds covers the `children`.
function Results({ actions, onTyped, onPick, children }) {
  const finder = useFinder();
  const suggestions = useSuggestions();
  const order = useTypedOrder(suggestions.text);
  const onPicked = useLearnFromPick();
  const orderFor = useNewest((text) => text === suggestions.text && order);
  useLayoutEffect(
    () => finder.attach({ onTyped, onPicked, orderFor }),
    [finder, onTyped, onPicked, orderFor],
  );
  const isListing = suggestions.text !== '';
  return (
    <View style={styles.stage}>
      <View aria-hidden={isListing} style={[styles.stage, isListing && styles.covered]}>
        {children}
      </View>
      <Layer shown={isListing && !order} style={styles.results}>
        <Suggestions
          {...suggestions}
          isShown={isListing && !order}
          onPress={onPick}
          onAddNew={(productName) => actions.addUnlisted('newProduct', { productName })}
          onQuickItem={(itemName) => actions.addUnlisted('quickItem', { itemName })}
        />
      </Layer>
      {order && (
        <Layer shown style={styles.results}>
          <OrderReview
            order={order}
            onAdd={actions.addOrder}
            onAddProduct={(productName) => actions.open('newProduct', { productName, forOrder: true })}
          />
        </Layer>
      )}
    </View>
  );
}

// The search box with its mic and camera. Each part follows the text or the stage by itself.
export const SearchPanel = memo(function SearchPanel({ wide, actions, children }) {
  const { t } = useTranslation();
  const input = useRef(null);
  const finder = useFinder();
  const voice = useVoiceSearch({ onText: finder.set, getText: finder.get });
  const [cameraOpen, setCameraOpen] = useState(false);
  const { isPhysical } = useKeyRouter().keyboard;

  // Even for the field that has it, a browser lays the page out before giving the focus.
  const focus = () => input.current.isFocused() || input.current.focus();
  const onTyped = useNewest((text) => {
    voice.cancel();
    if (text && isPhysical) focus();
  });
  const onPick = useNewest((product) => {
    actions.pick(product);
    focus();
  });

  return (
    <View style={styles.fill}>
      <Row style={styles.bar}>
        <Box input={input} wide={wide} actions={actions} />
        <Focus input={input} />
        <MicButton voice={voice} />
        <IconButton
          tinted
          tone="primary"
          icon={cameraOpen ? 'close' : 'barcode-outline'}
          label={t(cameraOpen ? 'scanner.close' : 'scanner.open')}
          onPress={() => setCameraOpen(!cameraOpen)}
        />
      </Row>
      <VoiceStatus voice={voice} style={styles.under} />
      {cameraOpen && <Camera actions={actions} />}
      <Results actions={actions} onTyped={onTyped} onPick={onPick}>
        {children}
      </Results>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    ...painting.island,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.surface,
  },
  under: { marginHorizontal: space.md, marginTop: space.xs },
  stage: { flex: 1, position: 'relative', contain: 'strict' },
  covered: painting.covered,
  results: { backgroundColor: colors.surface },
});
