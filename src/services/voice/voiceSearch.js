import { bestTranscript, readTypedOrder } from '../../core/search/typedOrder.js';
import { createObservable } from '../../utils/observable.js';
import { createCatalogue } from '../products/catalogue.js';
import { listenOnce } from './listening.js';

const LOCALES = { hi: 'hi-IN', en: 'en-IN' };
const BEST_SELLERS = 50;

// Nobody says the "500 g" at the end of a name.
const spokenName = ({ name }) => name.replace(/\s+\d.*$/, '');

/**
 * The microphone of the search box. Its state has:
 * - `phase`: idle, starting or listening,
 * - `words`: those heard so far in this turn,
 * - `hint`: why nothing or not all was heard, or how a download went,
 * - `isDenied`: whether the owner has refused the microphone.
 */
export function createVoiceSearch({ speech, use }) {
  const catalogue = use(createCatalogue);
  const state = createObservable({ phase: 'idle', words: '', hint: null, isDenied: false });
  const update = (changes) => state.set({ ...state.get(), ...changes });
  const stopWatching = speech.watchDenial(
    (isDenied) => isDenied !== state.get().isDenied && update({ isDenied }),
  );
  let turn = null;

  function end(problem) {
    turn = null;
    update(problem === 'denied' ? { phase: 'idle', isDenied: true } : { phase: 'idle', hint: problem });
  }

  function cancel() {
    if (!turn && !state.get().hint) return;
    turn?.listening?.cancel();
    end(null);
  }

  function stop() {
    if (!turn?.listening) return cancel();
    turn.isStopped = true;
    turn.listening.stop();
  }

  // The microphone is asked for only on a device that can use it without sending audio away.
  async function findObstacle(locale) {
    const availability = await speech.availability(locale);
    if (availability !== 'ready') return availability;
    return (await speech.askPermission()) ? null : 'denied';
  }

  /**
   * Resolves to the box's new text, or '' if nothing was heard. `onText` gets it as words come, and at the end.
   * They go on a new line after `textBefore` if that is an order, and replace it if it is only a search.
   */
  async function startListening({ language, onText, textBefore = '' }) {
    turn?.listening?.cancel();
    // A change of language starts the same turn again, without the words heard in the wrong one.
    const kept =
      turn?.kept ?? (readTypedOrder(textBefore, catalogue.index()) ? `${textBefore.trim()}; ` : '');
    const thisTurn = { kept };
    turn = thisTurn;
    update({ phase: 'starting', words: '', hint: null });

    const locale = LOCALES[language];
    const obstacle = await findObstacle(locale).catch(() => 'failed');
    if (turn !== thisTurn) return '';
    if (obstacle) {
      end(obstacle);
      return '';
    }

    thisTurn.listening = listenOnce(speech, {
      locale,
      phrases: [...new Set(catalogue.mostSold(BEST_SELLERS).map(spokenName))],
      onStart: () => update({ phase: 'listening' }),
      onWords(words) {
        update({ words });
        onText(kept + words);
      },
    });
    const { transcripts, problem } = await thisTurn.listening.heard;
    if (turn !== thisTurn) return '';
    if (transcripts.length === 0) {
      end(thisTurn.isStopped ? null : (problem ?? 'silence'));
      return '';
    }
    // Android reports silence after the last words as an error.
    const brokeOff = problem && problem !== 'silence' && !thisTurn.isStopped;
    end(problem === 'denied' ? problem : brokeOff ? 'brokeOff' : null);
    const text = bestTranscript(
      transcripts.map((words) => kept + words),
      catalogue.index(),
    );
    onText(text);
    return text;
  }

  async function download(language) {
    update({ hint: 'downloading' });
    let hint;
    try {
      await speech.download(LOCALES[language]);
      // Android may only have scheduled it.
      hint = (await speech.availability(LOCALES[language])) === 'ready' ? 'downloaded' : 'downloading';
    } catch {
      hint = 'downloadFailed';
    }
    if (!turn) update({ hint });
  }

  return {
    state,
    startListening,
    /** Ends the turn and keeps what was heard. */
    stop,
    /** Ends the turn with no more words, and clears any hint. */
    cancel,
    download,
    openSettings: speech.openSettings,
    dispose() {
      cancel();
      stopWatching();
    },
  };
}
