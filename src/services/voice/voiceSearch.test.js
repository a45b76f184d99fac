import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeSpeech } from '../../../test/fakes/speech.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createCatalogue } from '../products/catalogue.js';
import { WAIT_MS } from './listening.js';
import { createVoiceSearch } from './voiceSearch.js';

const turn = () => new Promise((resolve) => setImmediate(resolve));

async function openVoice(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const shop = await openTestShop();
  await shop.addProduct({ name: 'Colgate Paste 100 g', salePricePaise: 6500 });
  await shop.use(createCatalogue).settled();
  const { speech, device } = createFakeSpeech();
  const voice = createVoiceSearch({ ...shop, speech });
  const shown = [];

  async function listen(language = 'hi') {
    const heard = voice.startListening({ language, onText: (text) => shown.push(text) });
    await turn();
    return { heard };
  }

  const outcome = () => [voice.state.get().phase, voice.state.get().hint, device.isMicOpen];
  return { voice, speech, device, shown, listen, outcome, wait: (ms) => context.mock.timers.tick(ms) };
}

test('words replace each other as they come, and end as the alternative that the shop stocks', async (context) => {
  const { device, shown, listen, outcome } = await openVoice(context);
  const { heard } = await listen();
  assert.deepEqual(outcome(), ['listening', null, true]);
  assert.deepEqual([device.starts[0].locale, device.starts[0].phrases], ['hi-IN', ['Colgate Paste']]);
  device.hear(['दो'], false);
  device.hear(['दो'], false);
  device.hear(['दो कॉलेज', 'दो कोलगेट'], true);
  assert.equal(await heard, 'दो कोलगेट');
  assert.deepEqual(shown, ['दो', 'दो कोलगेट']);
  assert.deepEqual(outcome(), ['idle', null, false]);
});

test('a recogniser that never ends is stopped, and its words are kept', async (context) => {
  const { device, listen, outcome, wait } = await openVoice(context);
  const { heard } = await listen();
  device.hear(['colgate'], false);
  wait(WAIT_MS.forMoreWords);
  assert.deepEqual([device.stops, device.isMicOpen], [1, true]);
  wait(WAIT_MS.forLastResult);
  assert.equal(await heard, 'colgate');
  assert.deepEqual(outcome(), ['idle', null, false]);
});

test('endless background talk is cut off', async (context) => {
  const { device, listen, wait } = await openVoice(context);
  await listen();
  for (let ms = 0; ms <= WAIT_MS.inAll + WAIT_MS.forLastResult; ms += 1000) {
    device.hear([`word ${ms}`], false);
    wait(1000);
  }
  assert.equal(device.isMicOpen, false);
});

const DEAD_ENDS = {
  'silence that is never reported': [
    'silence',
    ({ wait }) => [WAIT_MS.forWords, WAIT_MS.forLastResult].map(wait),
  ],
  'an end with no words': ['silence', ({ device }) => device.end()],
  'an empty result': ['silence', ({ device }) => device.hear([' '], true)],
  'two errors at once': ['noMicrophone', ({ device }) => ['noMicrophone', 'failed'].map(device.report)],
};

for (const [name, [hint, happen]] of Object.entries(DEAD_ENDS)) {
  test(`${name} frees the microphone and gives a hint`, async (context) => {
    const rig = await openVoice(context);
    const { heard } = await rig.listen();
    happen(rig);
    assert.equal(await heard, '');
    assert.deepEqual(rig.outcome(), ['idle', hint, false]);
  });
}

test('stopping before anything is said is not taken for silence', async (context) => {
  const { voice, device, listen, outcome } = await openVoice(context);
  const { heard } = await listen();
  voice.stop();
  device.report('failed');
  assert.equal(await heard, '');
  assert.deepEqual(outcome(), ['idle', null, false]);
});

test('a device that cannot listen by itself is never asked for its microphone', async (context) => {
  const { device, listen, outcome } = await openVoice(context);
  device.languages['hi-IN'] = 'unsupported';
  await listen();
  assert.deepEqual([outcome(), device.timesAsked, device.starts], [['idle', 'unsupported', false], 0, []]);
});

test('a download says whether it finished, is under way or failed', async (context) => {
  const { voice, speech, device } = await openVoice(context);
  const hints = [];
  for (const download of [() => Promise.reject(new Error('offline')), async () => {}, speech.download]) {
    device.languages['hi-IN'] = 'needsDownload';
    speech.download = download;
    await voice.download('hi');
    hints.push(voice.state.get().hint);
  }
  assert.deepEqual(hints, ['downloadFailed', 'downloading', 'downloaded']);
});

test('a refusal holds until the permission is given', async (context) => {
  const { voice, device, listen } = await openVoice(context);
  device.allowsMicrophone = false;
  await listen();
  assert.deepEqual([voice.state.get().isDenied, device.starts], [true, []]);
  device.setDenied(false);
  assert.equal(voice.state.get().isDenied, false);
});

test('a cancelled turn never opens the microphone or writes another word', async (context) => {
  const { voice, device, shown, listen } = await openVoice(context);
  const starting = listen();
  voice.cancel();
  await starting;
  assert.deepEqual(device.starts, []);

  const { heard } = await listen();
  device.hear(['col'], false);
  voice.cancel();
  assert.deepEqual([await heard, shown, device.isMicOpen], ['', ['col'], false]);
});
