import { phone } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import { installBrowserRecogniser } from '../../test/fakes/browserRecogniser.js';
import { createFakeSpeech } from '../../test/fakes/speech.js';
import { speech as androidSpeech } from './speech.js';
import { speech as webSpeech } from './speech.web.js';

const setAndroidVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
const turn = () => new Promise((resolve) => setTimeout(resolve));

// Each gives the adapter, the `device` under it, and ways to put that device in the same states.
const RIGS = {
  Android() {
    phone.reset();
    setAndroidVersion(33);
    return {
      speech: androidSpeech,
      device: phone,
      uninstallHindi: () => (phone.installedLocales = ['en-IN']),
      staySilent: () => phone.fail('no-speech'),
      refuse: () => phone.fail('not-allowed'),
    };
  },
  web() {
    const device = installBrowserRecogniser();
    return {
      speech: webSpeech,
      device,
      uninstallHindi: () => (device.languages['hi-IN'] = 'downloadable'),
      staySilent: () => device.fail('no-speech'),
      refuse: () => device.fail('not-allowed'),
    };
  },
  fake() {
    const { speech, device } = createFakeSpeech();
    return {
      speech,
      device,
      uninstallHindi: () => (device.languages['hi-IN'] = 'needsDownload'),
      staySilent: () => device.report('silence'),
      refuse: () => device.report('denied'),
    };
  },
};

function listen(speech) {
  const events = { onStart: jest.fn(), onResult: jest.fn(), onProblem: jest.fn(), onEnd: jest.fn() };
  return {
    ...events,
    ...speech.listen({ locale: 'hi-IN', phrases: ['Parle-G'], alternatives: 5, ...events }),
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each(Object.keys(RIGS))('the %s speech adapter', (name) => {
  test('offers a download for a language that is not installed, and is then ready', async () => {
    const { speech, uninstallHindi } = RIGS[name]();
    uninstallHindi();
    expect([await speech.availability('hi-IN'), await speech.availability('en-IN')]).toEqual([
      'needsDownload',
      'ready',
    ]);
    await speech.download('hi-IN');
    expect(await speech.availability('hi-IN')).toBe('ready');
  });

  test('reports its start, then all the words so far with their alternatives', async () => {
    const { speech, device } = RIGS[name]();
    const { onStart, onResult } = listen(speech);
    await turn();
    device.hear(['दो'], false);
    device.hear(['दो मैगी', 'दो मांगी'], true);
    expect(onStart).toHaveBeenCalledTimes(1);
    expect(onResult.mock.calls).toEqual([
      [['दो'], false],
      [['दो मैगी', 'दो मांगी'], true],
    ]);
  });

  test.each([
    ['staySilent', 'silence'],
    ['refuse', 'denied'],
  ])('names the problem when told to %s', (act, problem) => {
    const rig = RIGS[name]();
    const { onProblem } = listen(rig.speech);
    rig[act]();
    expect(onProblem).toHaveBeenCalledWith(problem);
  });

  test('frees the microphone on abort, and says nothing more', async () => {
    const { speech, device } = RIGS[name]();
    const { abort, onResult, onProblem, onEnd } = listen(speech);
    expect(device.isMicOpen).toBe(true);
    abort();
    device.hear(['late'], true);
    await turn();
    expect(device.isMicOpen).toBe(false);
    for (const listener of [onResult, onProblem, onEnd]) expect(listener).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test('recognition is on the device, with alternatives, interim results and the best sellers', () => {
    listen(RIGS.Android().speech);
    expect(phone.starts).toEqual([
      {
        lang: 'hi-IN',
        requiresOnDeviceRecognition: true,
        interimResults: true,
        maxAlternatives: 5,
        contextualStrings: ['Parle-G'],
        androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
      },
    ]);
  });

  test.each([
    ['Android 12', () => setAndroidVersion(32)],
    ['a phone with no on-device recogniser', () => (phone.hasOnDeviceRecogniser = false)],
  ])('%s never listens', async (_, prepare) => {
    const { speech } = RIGS.Android();
    prepare();
    expect(await speech.availability('hi-IN')).toBe('unsupported');
    expect(() => listen(speech)).toThrow('no on-device recogniser');
    expect(phone.starts).toEqual([]);
  });

  test('the late end of an aborted turn does not end the next', () => {
    const { speech } = RIGS.Android();
    phone.beginsAtOnce = false;
    const { onEnd } = listen(speech);
    phone.emit('end');
    expect(onEnd).not.toHaveBeenCalled();
    phone.emit('audiostart');
    phone.emit('end');
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('a recogniser that cannot list its languages is still tried', async () => {
    const { speech } = RIGS.Android();
    phone.listsLanguages = false;
    expect(await speech.availability('hi-IN')).toBe('ready');
    const { onProblem } = listen(speech);
    phone.fail('language-not-supported');
    expect(onProblem).toHaveBeenCalledWith('needsDownload');
  });

  test('a permission that was given for one time and has run out is no refusal', async () => {
    const { speech } = RIGS.Android();
    jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
    const onChange = jest.fn();
    phone.permission = 'denied';
    speech.watchDenial(onChange);
    await turn();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a permission given in Settings is noticed on return', async () => {
    const { speech } = RIGS.Android();
    const subscribe = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
    const onChange = jest.fn();
    Object.assign(phone, { permission: 'denied', canAskAgain: false });
    speech.watchDenial(onChange);
    Object.assign(phone, { permission: 'granted', canAskAgain: true });
    subscribe.mock.lastCall[1]('active');
    await turn();
    expect(onChange.mock.calls).toEqual([[true], [false]]);
  });
});

describe('in a browser', () => {
  test('one that cannot keep audio local never listens', async () => {
    const device = installBrowserRecogniser({ canProcessLocally: false });
    expect(await webSpeech.availability('hi-IN')).toBe('unsupported');
    expect(() => listen(webSpeech)).toThrow('no on-device recogniser');
    expect(device.starts).toEqual([]);
  });

  test('a model that takes no phrases is started again without them, still on the device', async () => {
    const device = installBrowserRecogniser({ takesPhrases: false });
    const { onStart, onProblem, onEnd } = listen(webSpeech);
    await turn();
    expect(device.starts).toMatchObject([
      { isOnDevice: true, phrases: ['Parle-G'] },
      { isOnDevice: true, phrases: [] },
    ]);
    expect([onStart, onProblem, onEnd].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
  });
});
