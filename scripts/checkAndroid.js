// As much of the Android app as can be checked with no Android SDK.
import { checkBundle } from './android/checkBundle.js';
import { checkProject } from './android/checkProject.js';
import { script } from './support/run.js';

await script(async () => {
  await checkProject();
  await checkBundle();
});
