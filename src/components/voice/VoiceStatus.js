import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, size, space, tones } from '../../styles/theme.js';
import { Button } from '../common/Button.js';
import { Chips } from '../common/Chips.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

const LANGUAGES = [
  { value: 'hi', label: 'हिन्दी' },
  { value: 'en', label: 'English' },
];

// `action` names both the button's label and the function of `voice` that it calls.
const HINTS = {
  silence: { action: 'start', offersLanguage: true },
  failed: { action: 'start', offersLanguage: true },
  brokeOff: { action: 'start' },
  needsDownload: { action: 'download', offersLanguage: true, tone: 'primary' },
  downloading: { tone: 'primary' },
  downloaded: { action: 'start', tone: 'success' },
  downloadFailed: { action: 'download', offersLanguage: true },
  noLanguage: { offersLanguage: true },
  noMicrophone: { action: 'start' },
  unsupported: {},
  denied: { action: 'openSettings' },
};

function Panel({ tone, style, children }) {
  const skin = { backgroundColor: tones[tone].tint, borderColor: tones[tone].border };
  return <View style={[styles.panel, skin, style]}>{children}</View>;
}

function LanguageChoice({ voice }) {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('voice.language')}
      options={LANGUAGES}
      value={voice.language}
      onChange={voice.setLanguage}
    />
  );
}

function Listening({ voice, style }) {
  const { t } = useTranslation();
  return (
    <Panel tone="primary" style={style}>
      <Row style={styles.inset}>
        <Icon name="mic" size={20} tone={voice.phase === 'listening' ? 'danger' : 'muted'} />
        <Text grow role="status" aria-live="polite" variant="strong" tone="primary">
          {t(`voice.${voice.phase}`)}
        </Text>
        <LanguageChoice voice={voice} />
      </Row>
      <Text variant="caption" tone="neutral" style={styles.example}>
        {/* The search box is too narrow for a whole order. */}
        {voice.words || t('voice.example', { order: t('voice.exampleOrder', { lng: voice.language }) })}
      </Text>
    </Panel>
  );
}

function Hint({ voice, style }) {
  const { t } = useTranslation();
  const { action, offersLanguage, tone = 'warning' } = HINTS[voice.hint];
  const hint = voice.hint === 'denied' && !voice.openSettings ? 'deniedInBrowser' : voice.hint;
  return (
    <Panel tone={tone} style={style}>
      <Row>
        <Text grow role="status" aria-live="polite" variant="caption" tone={tone} style={styles.message}>
          {t(`voice.hints.${hint}`, { language: t(`voice.languages.${voice.language}`) })}
        </Text>
        <IconButton icon="close" tone={tone} label={t('voice.dismiss')} onPress={voice.dismissHint} />
      </Row>
      {offersLanguage || voice[action] ? (
        <Row wrap style={[styles.inset, styles.choices]}>
          {offersLanguage ? <LanguageChoice voice={voice} /> : null}
          {voice[action] ? (
            <Button
              small
              kind="plain"
              tone={tone}
              label={t(`voice.actions.${action}`)}
              onPress={voice[action]}
            />
          ) : null}
        </Row>
      ) : null}
    </Panel>
  );
}

/** What the microphone is doing, or why it did nothing. It takes no room otherwise. */
export function VoiceStatus({ voice, style }) {
  if (voice.isActive) return <Listening voice={voice} style={style} />;
  return voice.hint ? <Hint voice={voice} style={style} /> : null;
}

const styles = StyleSheet.create({
  panel: { minHeight: size.target, paddingLeft: space.md, borderRadius: radius.input, borderWidth: 1 },
  inset: { paddingRight: space.sm },
  example: { paddingRight: space.md, paddingBottom: space.sm },
  message: { paddingVertical: space.sm },
  choices: { justifyContent: 'space-between' },
});
