import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { findStates, stateByCode } from '../../core/gst/states.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Dialog } from './Dialog.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Card } from './Layout.js';
import { ListRow } from './ListRow.js';
import { SearchBox } from './SearchBox.js';
import { Text } from './Text.js';
import { boxStyle } from './TextField.js';
import { Touchable } from './Touchable.js';

function StateDialog({ title, noneLabel, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = query.trim();
  const matches = findStates(wanted);
  matches.sort((a, b) => (a[i18n.language] < b[i18n.language] ? -1 : 1));
  const search = (
    <SearchBox
      autoFocus
      label={t('common.searchState')}
      value={query}
      onChange={setQuery}
      onSubmitEditing={() => wanted && matches[0] && onPick(matches[0].code)}
    />
  );
  return (
    <Dialog tall title={title} header={search} onClose={onClose}>
      {matches.length === 0 ? (
        <Text tone="muted">{t('common.noMatch')}</Text>
      ) : (
        <Card flush>
          {noneLabel && !wanted ? <ListRow title={noneLabel} onPress={() => onPick(null)} /> : null}
          {matches.map((state) => (
            <ListRow
              key={state.code}
              title={state[i18n.language]}
              right={<Text tone="muted">{state.code}</Text>}
              onPress={() => onPick(state.code)}
            />
          ))}
        </Card>
      )}
    </Dialog>
  );
}

// Picks a GST state code by name. With `noneLabel` the choice may be left empty.
export function StateField({ label, error, hint, noneLabel, value, onChange, ref }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = stateByCode(value)?.[i18n.language];
  const shown = name ?? noneLabel ?? t('common.choose');

  function pick(code) {
    setOpen(false);
    onChange(code);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        ref={ref}
        label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[boxStyle({ invalid: error }), styles.box]}
      >
        <Text grow tone={name ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {open && (
        <StateDialog title={label} noneLabel={noneLabel} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.md },
});
