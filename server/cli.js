import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { backUp } from './backup/backup.js';
import { restore } from './backup/restore.js';
import { SetupError } from './errors.js';
import { hasWebBuild } from './http/webApp.js';
import { optionsFromEnv } from './settings.js';
import { startServer } from './startServer.js';

const USAGE = `Usage: retail-shop-billing [command]

  serve                    Serve the app and its API (the default)
  backup FILE              Write every shop's encrypted data to FILE; the server may be running
    --key KEYFILE            and copy the master key to KEYFILE
  restore FILE             Load a backup; stop the server first
    --key KEYFILE            the backup's master key, if the server doesn't have it
    --replace                allow it to replace shops that the server has
  --help, --version

Settings are environment variables, described in docs/deploying.md:

  PORT, HOST, PUBLIC_URL                     Where it is reached (127.0.0.1, port 4780)
  DATA_DIR, DATABASE_URL, MASTER_KEY_FILE    Where the data and its key are kept
  BACKUP_DIR, BACKUP_DAYS, BACKUPS           Where the daily backups go, and how long they stay (14 days)
  ACCOUNT_LIMIT_MB                           The most that one shop may store (30000)
  GOOGLE_CLIENT_ID                           Turns on Google sign-in
  TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY   HTTPS, which any HOST but loopback needs`;

const FLAGS = {
  key: { type: 'string' },
  replace: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
};

const shopCount = (shops) => `${shops} ${shops === 1 ? 'shop' : 'shops'}`;

function greeting({ url, ownerLink, isNewKey, settings }) {
  const { publicUrl = url, databaseUrl, dataDir, masterKeyFile, google, webRoot } = settings;
  const { backupsOn, backupDir, backupDays } = settings;
  const lines = [
    `Data: ${databaseUrl ? 'PostgreSQL' : dataDir}`,
    `Daily backups: ${backupsOn ? `${backupDir}, kept for ${backupDays} days` : 'off'}`,
    isNewKey && `Made the master key ${masterKeyFile}. Keep a copy: the data can't be read without it.`,
    !hasWebBuild(webRoot) && `There is no web build in ${webRoot}, so only the API is served.`,
    !ownerLink && !google && "This server's shops sign in with Google. Set GOOGLE_CLIENT_ID to let them in.",
    ownerLink
      ? `\nOpen this link to sign in, and keep it to yourself:\n\n  ${ownerLink}\n`
      : `\nReady at ${publicUrl}\n`,
  ];
  return lines.filter(Boolean).join('\n');
}

async function serveCommand(options) {
  const server = await startServer(options);
  // Ctrl+C can arrive twice, from the terminal and from a parent such as npm.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= server.close()));
  // The link goes to standard output, and the log to standard error.
  console.log(greeting(server));
}

async function backupCommand(options, flags, file) {
  const { shops, masterKeyFile } = await backUp(options, file, { keyFile: flags.key });
  console.log(`Backed up ${shopCount(shops)} to ${file}.`);
  console.log(`It can't be read without the master key, ${flags.key ?? masterKeyFile}. Keep the two apart.`);
}

async function restoreCommand(options, flags, file) {
  const { shops } = await restore(options, file, { keyFile: flags.key, mayReplace: flags.replace });
  console.log(
    `Restored ${shopCount(shops)}. Each device must sign in again, and then sends what the backup lacks.`,
  );
}

const COMMANDS = new Map([
  ['serve', { run: serveCommand, files: 0 }],
  ['backup', { run: backupCommand, files: 1 }],
  ['restore', { run: restoreCommand, files: 1 }],
]);

async function dispatch(args) {
  const { values: flags, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true });
  if (flags.help) return console.log(USAGE);
  if (flags.version) {
    return console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
  }
  const [name = 'serve', ...files] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw new SetupError(`There is no command "${name}". See --help.`);
  if (files.length !== command.files) {
    throw new SetupError(`${name} takes ${command.files ? 'the name of one file' : 'no file'}. See --help.`);
  }
  return command.run(optionsFromEnv(process.env), flags, ...files);
}

// Mistakes in the arguments, the settings or the files are told in a line. A bug keeps its stack.
const isOperatorsToFix = (error) =>
  error instanceof SetupError || error.syscall !== undefined || /^(ERR_PARSE_ARGS|SQLITE)_/.test(error.code);

export async function runCommand(args) {
  try {
    await dispatch(args);
  } catch (error) {
    if (!isOperatorsToFix(error)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
