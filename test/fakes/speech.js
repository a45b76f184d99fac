/** A stand-in for src/platform/speech, and the `device` through which a test speaks to it. */
export function createFakeSpeech() {
  let session = null;
  let reportDenial = () => {};

  const device = {
    languages: { 'hi-IN': 'ready', 'en-IN': 'ready' },
    allowsMicrophone: true,
    timesAsked: 0,
    starts: [],
    stops: 0,
    isMicOpen: false,
    hear: (transcripts, isFinal) => session?.onResult(transcripts, isFinal),
    report: (problem) => session?.onProblem(problem),
    end: () => session?.onEnd(),
    setDenied: (isDenied) => reportDenial(isDenied),
  };

  const speech = {
    availability: async (locale) => device.languages[locale],
    async download(locale) {
      device.languages[locale] = 'ready';
    },
    async askPermission() {
      device.timesAsked += 1;
      return device.allowsMicrophone;
    },
    watchDenial(onChange) {
      reportDenial = onChange;
      return () => (reportDenial = () => {});
    },
    openSettings: null,
    listen(options) {
      session = options;
      device.starts.push(options);
      device.isMicOpen = true;
      Promise.resolve().then(() => session?.onStart());
      return {
        stop: () => void (device.stops += 1),
        abort() {
          session = null;
          device.isMicOpen = false;
        },
      };
    },
  };

  return { speech, device };
}
