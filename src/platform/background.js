import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK = 'send-unsynced-work';
// Android's shortest. It also waits for a network, and for the battery saver to allow it.
const EVERY_MINUTES = 15;

export const background = {
  watchLeaving(listener) {
    const appState = AppState.addEventListener('change', (state) => state === 'background' && listener());
    return () => appState.remove();
  },

  // `work` resolves to whether it succeeded.
  defineTask: (work) =>
    defineTask(TASK, async () =>
      (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    ),

  // Where the phone refuses, sync still runs while the app is open.
  async setTaskOn(isOn) {
    try {
      await (isOn ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(TASK));
    } catch (error) {
      console.warn('Syncing in the background could not be set.', error);
    }
  },
};
