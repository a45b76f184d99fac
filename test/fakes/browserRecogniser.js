/**
 * Replaces the browser's speech recogniser, so that no test starts a real one, and puts the controls in
 * `globalThis.recogniser`. It is sent to the page as text, so it uses nothing from outside itself.
 * Starting without `processLocally` is recorded, and also throws.
 */
export function installBrowserRecogniser({
  canProcessLocally = true,
  languages = {},
  takesPhrases = true,
} = {}) {
  let current = null;
  const send = (type, fields) => current?.dispatchEvent(Object.assign(new Event(type), fields));

  function end() {
    controls.isMicOpen = false;
    send('end');
  }

  const controls = {
    starts: [],
    isMicOpen: false,
    languages: { 'hi-IN': 'available', 'en-IN': 'available', ...languages },
    hear(transcripts, isFinal) {
      const alternatives = transcripts.map((transcript) => ({ transcript, confidence: 0 }));
      send('result', { results: [Object.assign(alternatives, { isFinal })] });
      if (isFinal) end();
    },
    fail(error) {
      const failed = current;
      send('error', { error });
      if (failed === current) end();
      else failed.dispatchEvent(new Event('end'));
    },
  };

  class SpeechRecognition extends EventTarget {
    static available = async ({ langs, processLocally }) =>
      processLocally ? controls.languages[langs[0]] : 'available';

    static async install({ langs, processLocally }) {
      if (processLocally) controls.languages[langs[0]] = 'available';
      return true;
    }

    start() {
      const { lang, processLocally, maxAlternatives, interimResults, phrases = [] } = this;
      const isOnDevice = canProcessLocally && processLocally === true;
      controls.starts.push({
        lang,
        isOnDevice,
        maxAlternatives,
        interimResults,
        phrases: phrases.map(String),
      });
      if (!isOnDevice) throw new Error('Audio would have left the device');
      current = this;
      controls.isMicOpen = true;
      const isRefused = phrases.length > 0 && !takesPhrases;
      Promise.resolve().then(() => (isRefused ? controls.fail('phrases-not-supported') : send('start')));
    }

    stop() {}

    abort() {
      controls.isMicOpen = false;
      this.dispatchEvent(Object.assign(new Event('error'), { error: 'aborted' }));
    }
  }
  if (canProcessLocally) SpeechRecognition.prototype.processLocally = false;

  Object.assign(globalThis, {
    SpeechRecognition,
    webkitSpeechRecognition: SpeechRecognition,
    SpeechRecognitionPhrase: String,
    recogniser: controls,
  });
  return controls;
}
