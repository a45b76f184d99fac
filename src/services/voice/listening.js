const ALTERNATIVES = 5;

// A recogniser may never report silence or its own end, so each wait has a limit.
export const WAIT_MS = {
  toBegin: 20000,
  forWords: 8000,
  forMoreWords: 3000,
  forLastResult: 2000,
  inAll: 40000,
};

/**
 * One turn at the microphone. `heard` resolves once, when the microphone has been freed, to the last
 * `transcripts` (likeliest first, maybe none) and any `problem`.
 */
export function listenOnce(speech, { locale, phrases, onStart, onWords }) {
  let transcripts = [];
  let session;
  let wait;
  let resolveHeard;
  let isStopping = false;
  let isOver = false;
  const heard = new Promise((resolve) => {
    resolveHeard = resolve;
  });

  function finish(problem = null) {
    if (isOver) return;
    isOver = true;
    clearTimeout(wait);
    clearTimeout(overall);
    session?.abort();
    resolveHeard({ transcripts, problem });
  }

  function waitFor(ms, then) {
    clearTimeout(wait);
    wait = setTimeout(then, ms);
  }

  function stop() {
    if (isStopping || isOver) return;
    isStopping = true;
    waitFor(WAIT_MS.forLastResult, () => finish());
    session.stop();
  }

  function onResult(offered, isFinal) {
    if (isOver) return;
    const said = offered.map((text) => text.trim()).filter(Boolean);
    // Results repeat, each with everything heard so far. A repeat is no sign that the speaker is still talking.
    const hasNewWords = said.length > 0 && said[0] !== transcripts[0];
    if (said.length > 0) transcripts = said;
    if (isFinal) return finish();
    if (!hasNewWords) return;
    onWords(said[0]);
    if (!isStopping) waitFor(WAIT_MS.forMoreWords, stop);
  }

  const overall = setTimeout(stop, WAIT_MS.inAll);
  waitFor(WAIT_MS.toBegin, () => finish('failed'));
  try {
    session = speech.listen({
      locale,
      phrases,
      alternatives: ALTERNATIVES,
      onStart() {
        if (isOver || isStopping) return;
        waitFor(WAIT_MS.forWords, stop);
        onStart();
      },
      onResult,
      onProblem: finish,
      onEnd: () => finish(),
    });
  } catch {
    finish('failed');
  }

  return { heard, stop, cancel: () => finish() };
}
