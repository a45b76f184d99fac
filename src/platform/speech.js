import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { AppState, Linking, Platform } from 'react-native';

// Before Android 13 the on-device flag is only a preference, and audio may still be sent to a server.
const ANDROID_13 = 33;

const PROBLEMS = {
  'not-allowed': 'denied',
  'service-not-allowed': 'denied',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'audio-capture': 'noMicrophone',
  'language-not-supported': 'needsDownload',
};

const canListenOnDevice = () => Platform.Version >= ANDROID_13 && recogniser.supportsOnDeviceRecognition();

async function availability(locale) {
  if (!canListenOnDevice()) return 'unsupported';
  const known = await recogniser.getSupportedLocales({}).catch(() => null);
  // Some recognisers can't list their languages. They still report a missing one when asked to listen.
  if (!known || known.installedLocales.includes(locale)) return 'ready';
  return known.locales.includes(locale) ? 'needsDownload' : 'noLanguage';
}

function listen({ locale, phrases, alternatives, onStart, onResult, onProblem, onEnd }) {
  if (!canListenOnDevice()) throw new Error('This phone has no on-device recogniser');
  // Events are not tied to a session, and the "end" of an aborted one can arrive after the next has begun.
  let hasBegun = false;
  const subscriptions = Object.entries({
    audiostart() {
      hasBegun = true;
    },
    start: () => onStart(),
    result: ({ results, isFinal }) =>
      onResult(
        results.map(({ transcript }) => transcript),
        isFinal,
      ),
    nomatch: () => onProblem('silence'),
    error: ({ error }) => error !== 'aborted' && onProblem(PROBLEMS[error] ?? 'failed'),
    end: () => hasBegun && onEnd(),
  }).map(([event, listener]) => recogniser.addListener(event, listener));

  recogniser.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    maxAlternatives: alternatives,
    contextualStrings: phrases,
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  });

  return {
    stop: () => recogniser.stop(),
    abort() {
      subscriptions.forEach((subscription) => subscription.remove());
      recogniser.abort();
    },
  };
}

// The owner changes the permission in Settings, so it is read again on each return to the app.
function watchDenial(onChange) {
  async function check() {
    const { granted, canAskAgain } = await recogniser.getPermissionsAsync();
    // An "Only this time" that has run out also reads as denied, and must be asked for again.
    if (granted || !canAskAgain) onChange(!granted);
  }
  check();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
  return () => subscription.remove();
}

/** On-device speech recognition. docs/search.md describes what each adapter must do. */
export const speech = {
  availability,
  download: (locale) => recogniser.androidTriggerOfflineModelDownload({ locale }),
  askPermission: async () => (await recogniser.requestPermissionsAsync()).granted,
  watchDenial,
  openSettings: () => Linking.openSettings(),
  listen,
};
