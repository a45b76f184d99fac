// Written on the browser's own API: the web module of expo-speech-recognition ignores the on-device flag.

const AVAILABILITY = { available: 'ready', downloadable: 'needsDownload', downloading: 'downloading' };

const PROBLEMS = {
  'not-allowed': 'denied',
  'no-speech': 'silence',
  'audio-capture': 'noMicrophone',
  'service-not-allowed': 'noLanguage',
  'language-not-supported': 'needsDownload',
};

const PHRASE_BOOST = 2;

// A browser without `processLocally` would accept the property and still send the audio to a server.
function localRecogniser() {
  const Recogniser = globalThis.SpeechRecognition;
  return Recogniser?.available && 'processLocally' in Recogniser.prototype ? Recogniser : null;
}

const onDevice = (locale) => ({ langs: [locale], processLocally: true });

async function availability(locale) {
  if (!localRecogniser()) return 'unsupported';
  return AVAILABILITY[await localRecogniser().available(onDevice(locale))] ?? 'noLanguage';
}

async function download(locale) {
  if (!(await localRecogniser().install(onDevice(locale)))) throw new Error('The language was not installed');
}

// Earlier stretches of speech are settled, and only the last has alternatives worth trying.
function transcriptsOf(results) {
  const stretches = Array.from(results, (result) =>
    Array.from(result, ({ transcript }) => transcript.trim()),
  );
  const earlier = stretches.slice(0, -1).map(([likeliest]) => likeliest);
  return (stretches.at(-1) ?? []).map((transcript) => [...earlier, transcript].join(' '));
}

function listen({ locale, phrases, alternatives, onStart, onResult, onProblem, onEnd }) {
  const Recogniser = localRecogniser();
  if (!Recogniser) throw new Error('This browser has no on-device recogniser');
  let current;

  function begin(withPhrases) {
    const recognition = new Recogniser();
    current = recognition;
    recognition.processLocally = true;
    recognition.lang = locale;
    recognition.interimResults = true;
    recognition.maxAlternatives = alternatives;
    if (withPhrases) {
      recognition.phrases = phrases.map((text) => new globalThis.SpeechRecognitionPhrase(text, PHRASE_BOOST));
    }
    const on = (name, listener) =>
      recognition.addEventListener(name, (event) => current === recognition && listener(event));
    on('start', () => onStart());
    on('result', ({ results }) =>
      onResult(transcriptsOf(results), Boolean(results[results.length - 1]?.isFinal)),
    );
    on('nomatch', () => onProblem('silence'));
    on('error', ({ error }) => {
      if (error === 'phrases-not-supported' && withPhrases) begin(false);
      else onProblem(PROBLEMS[error] ?? 'failed');
    });
    on('end', () => onEnd());
    recognition.start();
  }

  begin('SpeechRecognitionPhrase' in globalThis);
  return {
    stop: () => current?.stop(),
    abort() {
      const recognition = current;
      current = null;
      recognition?.abort();
    },
  };
}

function watchDenial(onChange) {
  const watching = new AbortController();
  navigator.permissions?.query({ name: 'microphone' }).then(
    (permission) => {
      const report = () => watching.signal.aborted || onChange(permission.state === 'denied');
      permission.addEventListener('change', report, { signal: watching.signal });
      report();
    },
    () => {}, // Not every browser can be asked, and the recogniser still reports a refusal.
  );
  return () => watching.abort();
}

export const speech = {
  availability,
  download,
  askPermission: async () => true, // The recogniser asks as it starts.
  watchDenial,
  openSettings: null,
  listen,
};
