import { useEffect } from 'react';
import { createVoice } from '../../context/voice.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { useDeviceSetting } from '../common/useDeviceSettings.js';
import { useIsShown } from '../common/useIsShown.js';
import { useNewest } from '../common/useNewest.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';

/** Everything that MicButton and VoiceStatus need. `getText` reads the search box, and `onText` fills it. */
export function useVoiceSearch({ onText, getText }) {
  const voice = useService(createVoice);
  const { phase, words, hint, isDenied } = useObservable(voice.state);
  const { i18n } = useTranslation();
  const [language, saveLanguage] = useDeviceSetting('voiceLanguage', i18n.language);
  const [isDenialSeen, setDenialSeen] = useDeviceSetting('micDenialSeen', false);
  const isShown = useIsShown();

  const newestOnText = useNewest(onText);

  // The microphone is never left open behind another screen.
  useEffect(() => (isShown ? voice.cancel : undefined), [voice, isShown]);

  function listenIn(chosen) {
    if (isDenialSeen) setDenialSeen(false);
    voice.startListening({ language: chosen, onText: newestOnText, textBefore: getText?.() });
  }

  return {
    phase,
    words,
    isActive: phase !== 'idle',
    isDenied,
    hint: isDenied ? (isDenialSeen ? null : 'denied') : hint,
    language,
    start: useNewest(() => listenIn(language)),
    stop: voice.stop,
    cancel: voice.cancel,
    setLanguage(chosen) {
      saveLanguage(chosen);
      listenIn(chosen);
    },
    download: () => voice.download(language),
    dismissHint: () => (isDenied ? setDenialSeen(true) : voice.cancel()),
    openSettings: voice.openSettings,
  };
}
