import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { bodyOf } from './support/apiClient.js';
import {
  administerPostgres,
  describeOnEachEngine,
  postgres,
  SKIP_WITHOUT_POSTGRES,
  sqlite,
} from './support/engines.js';
import { customer, idsOf, jpeg, manyRows } from './support/rows.js';
import { runMain, spawnServer } from './support/serverProcess.js';

describeOnEachEngine('a server process', (newStorage) => {
  it('keeps every acknowledged group, and half of none, when it is killed', async (t) => {
    const storage = await newStorage(t);
    const server = await spawnServer(t, storage);
    const device = await server.owner();
    const acknowledged = [];
    const pushUntilKilled = async (writer) => {
      for (let count = 0; ; count++) {
        const bill = `${writer}${count}`;
        const reply = await device.push([manyRows('billLines', 50, bill)]).catch(() => null);
        if (!reply) return;
        bodyOf(reply);
        if (acknowledged.push(bill) === 30) await server.stop('SIGKILL');
      }
    };
    await Promise.all(['a', 'b', 'c', 'd'].map(pushUntilKilled));

    const lines = await (await spawnServer(t, storage)).deviceOf(device).rows('billLines');
    const bills = Map.groupBy(lines, ({ id }) => id.split('-')[0]);
    assert.ok(acknowledged.length >= 30);
    assert.deepEqual(
      acknowledged.filter((bill) => !bills.has(bill)),
      [],
    );
    assert.deepEqual([...new Set([...bills.values()].map(({ length }) => length))], [50]);
  });
});

describe('processes that share one PostgreSQL', { skip: SKIP_WITHOUT_POSTGRES }, () => {
  async function twoServers(t) {
    const storage = await postgres(t);
    const servers = await Promise.all([spawnServer(t, storage), spawnServer(t, storage)]);
    // The link is that of whichever started last.
    const session = await Promise.any(servers.map((server) => server.owner()));
    return { storage, devices: servers.map((server) => server.deviceOf(session)) };
  }

  it('lose nothing under concurrent pushes, for a device that is pulling all the while', async (t) => {
    const { devices } = await twoServers(t);
    const pushed = ['shared'];
    let isPushing = true;
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let round = 0; round < 15; round++) {
        // Uneven sizes let a later transaction finish before an earlier one.
        const rows = manyRows('customers', writer % 4 === 0 ? 150 : 1, `${writer}-${round}`);
        const shared = customer('shared', { updatedAt: round, updatedBy: `A${writer + 1}` });
        bodyOf(await devices[(writer + round) % 2].push([rows, [shared]]));
        pushed.push(...rows.map(({ rowId }) => rowId));
      }
    });
    const allWritten = Promise.all(writers).finally(() => (isPushing = false));

    const pulled = new Map();
    for (let turn = 0, since = '', isLast = false; !isLast; turn++) {
      isLast = !isPushing;
      for (const page of await devices[turn % 2].pages({ since })) {
        for (const row of page.tables.customers ?? []) pulled.set(row.id, row);
        since = page.cursor;
      }
    }
    await allWritten;
    assert.deepEqual([...pulled.keys()].sort(), pushed.sort());
    assert.deepEqual([pulled.get('shared').updatedAt, pulled.get('shared').updatedBy], [14, 'A8']);
  });

  it('share images and sign-outs, and outlive dropped connections', async (t) => {
    const {
      storage,
      devices: [first, second],
    } = await twoServers(t);
    bodyOf(await first.upload('photo', jpeg('shared')));
    await administerPostgres(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [new URL(storage.databaseUrl).pathname.slice(1)],
    );
    assert.deepEqual((await second.call('GET', '/media/photo')).bytes, jpeg('shared'));
    bodyOf(await second.call('POST', '/auth/sign-out'));
    assert.equal((await first.pull()).status, 401);
  });
});

describe('the command line', () => {
  it('shows the owner link in the terminal, and logs no secret or business data', async (t) => {
    const server = await spawnServer(t, await sqlite(t), { LOG_LEVEL: 'info' });
    const device = await server.owner();
    await device.push([[customer('c1', { name: 'Ramesh' })], [customer('c2', { createdAt: 'Ramesh' })]]);
    await device.call('POST', '/sync/push', {
      bytes: '{"Ramesh',
      headers: { 'content-type': 'application/json' },
    });
    await device.call('GET', '/customers/Ramesh?name=Ramesh');
    await device.call('GET', '/media/Ramesh%');
    await server.refresh(device.refreshToken);

    const { stdout, stderr: log } = await server.stop('SIGTERM');
    assert.ok(stdout.includes(`${server.origin}/#owner=${server.secret}`));
    assert.match(log, /"route":"\/sync\/push"/);
    assert.deepEqual(
      [server.secret, device.token, device.refreshToken, 'Ramesh'].filter((secret) => log.includes(secret)),
      [],
    );
  });

  it("says that the port is busy, and leaves the running server's link working", async (t) => {
    const storage = await sqlite(t);
    const server = await spawnServer(t, storage);
    const { port } = new URL(server.origin);
    const { code, stdout, stderr } = await runMain(t, storage, [], { PORT: port });
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, new RegExp(`^Port ${port} is already in use.*\n$`));
    await server.owner();
  });

  it('finishes a push in hand when told to stop', { skip: process.platform === 'win32' }, async (t) => {
    const storage = await sqlite(t);
    const server = await spawnServer(t, storage);
    const device = await server.owner();
    const push = request(`${server.origin}/sync/push`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${device.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(push, 'continue');
    const stopped = server.stop('SIGTERM');
    const isServing = () =>
      server.call('GET', '/health').then(
        ({ status }) => status === 200,
        () => false,
      );
    while (await isServing()) await setTimeout(10);
    push.end(JSON.stringify({ accountId: device.account.id, groups: [{ id: 1, rows: [customer('c1')] }] }));

    const [reply] = await once(push, 'response');
    assert.equal(reply.resume().statusCode, 200);
    assert.equal((await stopped).code, 0);
    assert.deepEqual(readdirSync(storage.dataDir), ['server.db']);
    assert.deepEqual(idsOf(await (await spawnServer(t, storage)).deviceOf(device).rows('customers')), ['c1']);
  });

  it('names a mistake in one line', async (t) => {
    const storage = await sqlite(t);
    const mistakes = [
      [['start'], {}, /no command "start"/],
      [['backup'], {}, /backup takes the name of one file/],
      [['--fast'], {}, /Unknown option '--fast'/],
      [
        [],
        { TLS_CERT_FILE: `${storage.dataDir}.crt`, TLS_KEY_FILE: `${storage.dataDir}.pem` },
        /TLS_CERT_FILE.*no such file/,
      ],
    ];
    for (const [args, env, message] of mistakes) {
      const { code, stderr } = await runMain(t, storage, args, env);
      assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1]);
      assert.match(stderr, message);
    }
  });

  it('gives its help and version', async (t) => {
    const storage = await sqlite(t);
    assert.match((await runMain(t, storage, ['--help'])).stdout, /backup FILE/);
    assert.match((await runMain(t, storage, ['--version'])).stdout, /^\d+\.\d+\.\d+\n$/);
  });
});
