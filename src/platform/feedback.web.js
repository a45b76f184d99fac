export function createFeedback() {
  let audio;
  const buzz = (pattern) => void (navigator.userActivation?.hasBeenActive && navigator.vibrate?.(pattern));

  function beep(hertz, seconds) {
    audio ??= new AudioContext();
    const tone = new OscillatorNode(audio, { frequency: hertz });
    tone.connect(new GainNode(audio, { gain: 0.15 })).connect(audio.destination);
    tone.start();
    tone.stop(audio.currentTime + seconds);
  }

  return {
    tapped: () => buzz(8),
    succeeded: () => buzz([15, 40, 15]),
    refused() {
      buzz([60, 40, 60]);
      beep(330, 0.25);
    },
    scanned() {
      buzz(40);
      beep(1800, 0.08);
    },
  };
}
