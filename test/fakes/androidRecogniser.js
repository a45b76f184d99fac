// Stands in for expo-speech-recognition's native module, with the events in the order that its Android source
// sends them. It refuses to start without the on-device flag.
export function createAndroidRecogniser() {
  let listeners = [];
  const emit = (event, body) =>
    listeners.filter((listener) => listener.event === event).forEach(({ notify }) => notify(body));
  const phone = {};

  function end() {
    phone.isMicOpen = false;
    emit('end');
  }

  Object.assign(phone, {
    reset() {
      listeners = [];
      Object.assign(phone, {
        hasOnDeviceRecogniser: true,
        locales: ['en-IN', 'hi-IN'],
        installedLocales: ['en-IN', 'hi-IN'],
        permission: 'undetermined',
        canAskAgain: true,
        listsLanguages: true,
        answer: 'granted',
        beginsAtOnce: true,
        isMicOpen: false,
        starts: [],
      });
    },
    hear(transcripts, isFinal) {
      emit('result', { isFinal, results: transcripts.map((transcript) => ({ transcript, confidence: 0 })) });
      if (isFinal) end();
    },
    fail(error) {
      if (error === 'no-speech') emit('nomatch');
      emit('error', { error });
      end();
    },
    emit,
  });
  phone.reset();

  const permission = () => ({
    status: phone.permission,
    granted: phone.permission === 'granted',
    canAskAgain: phone.canAskAgain,
  });
  const module = {
    supportsOnDeviceRecognition: () => phone.hasOnDeviceRecogniser,
    async getSupportedLocales() {
      if (!phone.listsLanguages) throw new Error('Failed to retrieve supported locales with error: 14');
      return { locales: phone.locales, installedLocales: phone.installedLocales };
    },
    async androidTriggerOfflineModelDownload({ locale }) {
      phone.installedLocales = [...phone.installedLocales, locale];
      return { status: 'download_success' };
    },
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      phone.permission = phone.answer;
      return permission();
    },
    addListener(event, notify) {
      const listener = { event, notify };
      listeners.push(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    },
    start(options) {
      phone.starts.push(options);
      if (options.requiresOnDeviceRecognition !== true) throw new Error('Audio would have left the phone');
      phone.isMicOpen = true;
      if (!phone.beginsAtOnce) return;
      emit('audiostart');
      emit('start');
    },
    stop() {},
    abort() {
      emit('error', { error: 'aborted' });
      end();
    },
  };

  return { ExpoSpeechRecognitionModule: module, phone };
}
