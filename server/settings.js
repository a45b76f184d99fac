import { homedir } from 'node:os';
import { isAbsolute, join, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { googleSettings } from './auth/google.js';
import { SetupError } from './errors.js';
import { isLoopback } from './http/httpsOnly.js';

const DEFAULT_PORT = 4780;
const DEFAULT_BACKUP_DAYS = 14;
// Over ten years of 500 eight-line bills a day.
const DEFAULT_ACCOUNT_LIMIT_MB = 30_000;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

export function userDataFolder({ LOCALAPPDATA, XDG_DATA_HOME } = process.env) {
  if (process.platform === 'win32') return LOCALAPPDATA || join(homedir(), 'AppData', 'Local');
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  return XDG_DATA_HOME || join(homedir(), '.local', 'share');
}

export function isInside(folder, file) {
  const path = relative(folder, file);
  return path.split(sep)[0] !== '..' && !isAbsolute(path);
}

// Where the data and its key are kept: all that backup and restore need.
export function storageSettings({ inMemory = false, databaseUrl, ...paths }) {
  const dataDir = resolve(paths.dataDir ?? join(userDataFolder(), 'retail-shop-billing', 'data'));
  const masterKeyFile = resolve(paths.masterKeyFile ?? `${dataDir}.key`);
  if (isInside(dataDir, masterKeyFile)) {
    throw new SetupError(
      'MASTER_KEY_FILE must be outside DATA_DIR, or a copy of the data folder would give away its key.',
    );
  }
  const backupDir = resolve(paths.backupDir ?? `${dataDir}.backups`);
  if (isInside(backupDir, masterKeyFile)) {
    throw new SetupError(
      'BACKUP_DIR must not hold the master key, or a copy of the backups would give it away.',
    );
  }
  return { inMemory, databaseUrl, dataDir, masterKeyFile, backupDir };
}

// Fills in the defaults, and refuses options that would put shops' data on the network unencrypted.
export function serverSettings(options) {
  const { host = '127.0.0.1', tlsCertFile, tlsKeyFile, trustProxy } = options;
  if (!tlsCertFile !== !tlsKeyFile)
    throw new SetupError('Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.');
  if (!isLoopback(host) && !tlsCertFile && !trustProxy) {
    throw new SetupError(
      `HOST is ${host}, which other machines can reach, so it needs HTTPS. Set TLS_CERT_FILE and ` +
        'TLS_KEY_FILE, or set TRUST_PROXY to the address of a proxy that provides HTTPS.',
    );
  }
  return {
    ...options,
    ...storageSettings(options),
    host,
    port: options.port ?? DEFAULT_PORT,
    webRoot: resolve(options.webRoot ?? fileURLToPath(new URL('../dist', import.meta.url))),
    allowedOrigins: options.allowedOrigins ?? [],
    rateLimits: options.rateLimits ?? true,
    backupsOn: options.backupsOn ?? !options.inMemory,
    backupDays: options.backupDays ?? DEFAULT_BACKUP_DAYS,
    accountLimitMb: options.accountLimitMb ?? DEFAULT_ACCOUNT_LIMIT_MB,
    logLevel: options.logLevel ?? 'warn',
    logStream: options.logStream ?? process.stderr,
    clock: options.clock ?? Date.now,
  };
}

function parsePort(text) {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new SetupError(`PORT must be a number from 0 to 65535, not "${text}".`);
}

function parseCount(name, text) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new SetupError(`${name} must be a whole number above 0, not "${text}".`);
}

function parseOrigin(name, text) {
  if (/^https?:\/\//.test(text) && URL.canParse(text)) return new URL(text).origin;
  throw new SetupError(`${name} must be an address such as https://shop.example.com, not "${text}".`);
}

function parseChoice(name, text, choices) {
  if (choices.includes(text)) return text;
  throw new SetupError(`${name} must be one of ${choices.join(', ')}, not "${text}".`);
}

function parseDatabaseUrl(text) {
  // The text is left out of the message, since it may hold a password.
  if (/^postgres(ql)?:\/\//.test(text)) return text;
  throw new SetupError('DATABASE_URL must begin with postgres://. Leave it unset to use SQLite.');
}

// The environment as options for startServer. An empty variable counts as unset.
export function optionsFromEnv(env) {
  const read = (name, parse = String) => (env[name]?.trim() ? parse(env[name].trim()) : undefined);
  const readCount = (name) => read(name, (text) => parseCount(name, text));
  const readSwitch = (name) => read(name, (text) => parseChoice(name, text, ['on', 'off']) === 'on');
  return {
    port: read('PORT', parsePort),
    host: read('HOST'),
    publicUrl: read('PUBLIC_URL', (text) => parseOrigin('PUBLIC_URL', text)),
    dataDir: read('DATA_DIR'),
    databaseUrl: read('DATABASE_URL', parseDatabaseUrl),
    masterKeyFile: read('MASTER_KEY_FILE'),
    backupsOn: readSwitch('BACKUPS'),
    backupDir: read('BACKUP_DIR'),
    backupDays: readCount('BACKUP_DAYS'),
    accountLimitMb: readCount('ACCOUNT_LIMIT_MB'),
    google: read('GOOGLE_CLIENT_ID', googleSettings),
    tlsCertFile: read('TLS_CERT_FILE'),
    tlsKeyFile: read('TLS_KEY_FILE'),
    trustProxy: read('TRUST_PROXY'),
    allowedOrigins: read('ALLOWED_ORIGINS', (text) =>
      text.split(',').map((origin) => parseOrigin('ALLOWED_ORIGINS', origin.trim())),
    ),
    webRoot: read('WEB_ROOT'),
    rateLimits: readSwitch('RATE_LIMITS'),
    logLevel: read('LOG_LEVEL', (text) => parseChoice('LOG_LEVEL', text, LOG_LEVELS)),
  };
}
