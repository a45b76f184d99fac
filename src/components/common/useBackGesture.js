import { useEffect, useEffectEvent } from 'react';

// A phone browser's Back gesture.
function watchGesture(onBack) {
  const watcher = new globalThis.CloseWatcher();
  watcher.onclose = onBack;
  // The app takes Escape, which the browser would otherwise count as a second request.
  const onKeyDown = (event) => event.key === 'Escape' && event.preventDefault();
  window.addEventListener('keydown', onKeyDown, true);
  return () => {
    watcher.destroy();
    window.removeEventListener('keydown', onKeyDown, true);
  };
}

// A step back to another page can't be refused, so the app's first entry in the history is doubled.
// Reaching the spare one goes straight on, and leaving still takes one press.
function ensureStepBack({ navigation }) {
  const { index, key } = navigation.currentEntry;
  if (navigation.entries()[index - 1]?.sameDocument) return;
  history.pushState(history.state, '');
  navigation.oncurrententrychange = ({ navigationType }) => {
    if (navigationType === 'traverse' && navigation.currentEntry.key === key) history.back();
  };
}

// The window has one Back button, and whatever opened last gets it.
const waiting = [];

function onNavigate(event) {
  const isBack =
    event.navigationType === 'traverse' && event.destination.index < event.target.currentEntry.index;
  if (!isBack || !event.userInitiated || waiting.length === 0) return;
  event.preventDefault();
  waiting.at(-1)();
}

function watchButton(onBack) {
  ensureStepBack(window);
  window.navigation.addEventListener('navigate', onNavigate);
  waiting.push(onBack);
  return () => waiting.splice(waiting.indexOf(onBack), 1);
}

// While `isActive`, a browser's Back calls `onBack` instead of leaving the screen. Android's Modal does so itself.
export function useBackGesture(onBack, isActive = true) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return undefined;
    const stops = [
      globalThis.CloseWatcher && watchGesture(() => back()),
      globalThis.navigation?.currentEntry && watchButton(() => back()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [isActive]);
}
