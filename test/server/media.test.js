import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MAX_IMAGE_BYTES } from '../../src/core/sync/protocol.js';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { jpeg } from './support/rows.js';
import { openServer } from './support/testServer.js';

describeOnEachEngine('images', (newStorage) => {
  const newDevice = async (t) => (await openServer(t, await newStorage(t))).owner();

  it('gives back the first image uploaded to an id', async (t) => {
    const device = await newDevice(t);
    assertRefused(await device.call('GET', '/media/photo-1'), 404, 'not_found');
    assert.deepEqual(bodyOf(await device.upload('photo-1', jpeg('first'))), { id: 'photo-1' });
    bodyOf(await device.upload('photo-1', jpeg('second')));
    assert.deepEqual((await device.call('GET', '/media/photo-1')).bytes, jpeg('first'));
  });

  it('serves an image as what its bytes are, whatever it was called', async (t) => {
    const device = await newDevice(t);
    const files = {
      'image/jpeg': jpeg(''),
      'image/png': Buffer.from('89504e470d0a1a0a0000', 'hex'),
      'image/webp': Buffer.from('RIFF\x10\0\0\0WEBPVP8 '),
    };
    for (const [index, [type, bytes]] of Object.entries(files).entries()) {
      bodyOf(await device.upload(index, bytes, 'image/png'));
      assert.equal((await device.call('GET', `/media/${index}`)).headers['content-type'], type);
    }
  });

  it('refuses what is not an image, is too large or has a bad id', async (t) => {
    const device = await newDevice(t);
    assertRefused(await device.upload('a', '<svg/>', 'image/svg+xml'), 415, 'unsupported_type');
    assertRefused(await device.upload('a', '<html></html>'), 415, 'unsupported_type');
    assertRefused(await device.upload('a', ''), 415, 'unsupported_type');
    assertRefused(await device.call('POST', '/media?id=a'), 415, 'unsupported_type');
    assertRefused(await device.upload('a', jpeg(Buffer.alloc(MAX_IMAGE_BYTES - 3))), 413, 'too_large');
    assertRefused(await device.upload('..%2Fa', jpeg('')), 400, 'bad_request');
    assertRefused(await device.call('GET', '/media/a'), 404, 'not_found');
    bodyOf(await device.upload('a', jpeg(Buffer.alloc(MAX_IMAGE_BYTES - 4))));
  });
});
