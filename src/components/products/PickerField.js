import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space, type } from '../../styles/theme.js';
import { Field } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { ListRow } from '../common/ListRow.js';
import { View } from '../common/primitives';

const MOST_SHOWN = 30;
const NONE = '';

const ArrowDown = () => <Icon name="chevron-down" tone="muted" />;
const ArrowUp = () => <Icon name="chevron-up" tone="muted" />;

const Option = ({ item, label, onPress }) => (
  <ListRow
    title={label}
    tone={item.isNew ? 'primary' : undefined}
    onPress={() => onPress(item)}
    style={styles.option}
  />
);

// Picks one of `names`, or makes a new one in place. What is typed is the value at once, so a new name is
// kept even if the owner goes straight to Save. With `noneLabel` the choice may be left empty.
// `hasKeyboard` says that the search can take the focus without raising an on-screen keyboard.
export function PickerField({
  label,
  names,
  labelOf = String,
  noneLabel,
  maxLength,
  hasKeyboard,
  value,
  onChange,
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const frame = useRef(null);
  const named = (text) => names.find((name) => labelOf(name).toLowerCase() === text.toLowerCase());

  const items = [
    ...(noneLabel && !typed ? [{ value: NONE, label: noneLabel }] : []),
    ...names
      .filter((name) => labelOf(name).toLowerCase().includes(typed.toLowerCase()))
      .slice(0, MOST_SHOWN)
      .map((name) => ({ value: name, label: labelOf(name) })),
    ...(typed && !named(typed)
      ? [{ value: typed, label: t('products.addNamed', { name: typed }), isNew: true }]
      : []),
  ];
  const shown = value ? labelOf(value) : noneLabel;

  function handleTyping(text) {
    const name = text.trim();
    setTyped(name);
    if (name) onChange(named(name) ?? name);
  }

  const pick = (item) => onChange(item.value === NONE ? null : item.value);

  function pickFirst() {
    if (typed) pick(items[0]);
    setTyped('');
    setOpen(false);
  }

  // Near the foot of a browser's window, the list would open out of sight.
  useEffect(() => {
    if (open) frame.current.scrollIntoView?.({ block: 'nearest' });
  }, [open]);

  return (
    <Field label={label}>
      <View ref={frame}>
        <DropDownPicker
          open={open}
          setOpen={setOpen}
          onClose={() => setTyped('')}
          items={items}
          value={null}
          placeholder={shown}
          onSelectItem={pick}
          searchable
          disableLocalSearch
          onChangeSearchText={handleTyping}
          searchPlaceholder={t('products.searchOrType')}
          searchPlaceholderTextColor={colors.muted}
          searchTextInputProps={{
            'aria-label': t('products.searchOrType'),
            maxLength,
            autoFocus: hasKeyboard,
            onSubmitEditing: pickFirst,
          }}
          listMode="SCROLLVIEW"
          scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
          dropDownDirection="BOTTOM"
          maxHeight={280}
          renderListItem={Option}
          ArrowDownIconComponent={ArrowDown}
          ArrowUpIconComponent={ArrowUp}
          props={{ role: 'button', 'aria-label': `${label}: ${shown}`, 'aria-expanded': open }}
          style={styles.box}
          placeholderStyle={[styles.words, !value && styles.muted]}
          dropDownContainerStyle={styles.list}
          searchContainerStyle={styles.searchRow}
          searchTextInputStyle={[styles.box, styles.words]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  words: { fontSize: type.body.fontSize, color: colors.text },
  muted: { color: colors.muted },
  // In the flow of the form: Android takes no touches on a list that overhangs its card.
  list: { position: 'relative', top: 0, borderColor: colors.border, backgroundColor: colors.surface },
  searchRow: { padding: space.sm, borderBottomColor: colors.hairline },
  option: { minHeight: size.target, paddingHorizontal: space.md },
});
