import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { constants } from 'node:os';
import { text } from 'node:stream/consumers';
import { inProject, PROJECT_ROOT } from './project.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** A failure that its message explains, so a stack trace would only be noise. */
export class CommandError extends Error {
  constructor(message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/**
 * Runs a program in this terminal, and stops it when we are stopped. With `capture`, gives its output.
 * `onOutput` instead takes each chunk of both its output and its errors.
 */
export function run(program, args, { env, capture = false, onOutput, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: PROJECT_ROOT,
    stdio: ['inherit', capture || onOutput ? 'pipe' : 'inherit', onOutput ? 'pipe' : 'inherit'],
    env: { ...process.env, ...env },
    ...options,
  });
  const output = capture ? text(child.stdout) : undefined;
  if (onOutput) [child.stdout, child.stderr].forEach((stream) => stream.on('data', onOutput));
  const passOn = (signal) => child.kill(signal);
  STOP_SIGNALS.forEach((signal) => process.on(signal, passOn));

  return new Promise((resolve, reject) => {
    child.on('error', (error) => reject(new CommandError(`Could not run ${program}: ${error.message}`)));
    child.on('close', (code, signal) => {
      if (code === 0) resolve(output);
      // The program has already said why it failed.
      else reject(new CommandError('', code ?? 128 + constants.signals[signal]));
    });
  }).finally(() => STOP_SIGNALS.forEach((signal) => process.off(signal, passOn)));
}

/** The file behind a package's command. Running it through Node needs no shell, even on Windows. */
export function commandFile(packageName, command = packageName) {
  const folder = inProject('node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
  return inProject('node_modules', packageName, bin[command] ?? bin);
}

export const runNode = (args, options) => run(process.execPath, args, options);

export const runExpo = (args, { env, ...options } = {}) =>
  runNode([commandFile('expo'), ...args], {
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    ...options,
  });

/** The body of a script: ends the process with the failure's own message and exit code. */
export async function script(main) {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    if (error.message) console.error(error.message);
    process.exitCode = error.exitCode;
  }
}
