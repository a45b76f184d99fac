import { useTranslation } from '../../locales/useTranslation.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './TextField.js';

// `label` is also the placeholder. `right` shows while the box is empty.
export function SearchBox({ right, ...props }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton icon="close" label={t('common.clearSearch')} onPress={() => props.onChange('')} />
  );
  return (
    <InputBox
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="search" size={20} tone="muted" />}
      right={props.value ? clear : right}
      {...props}
    />
  );
}
