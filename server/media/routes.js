import { IMAGE_TYPES, MAX_IMAGE_BYTES } from '../../src/core/sync/protocol.js';
import { loadImage, saveImage } from './images.js';

const WITH_ID = {
  type: 'object',
  required: ['id'],
  properties: { id: { type: 'string', pattern: '^[\\w-]{1,64}$' } },
};

export async function mediaRoutes(app, { context }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(IMAGE_TYPES, { parseAs: 'buffer' }, async (request, bytes) => bytes);

  app.post(
    '/media',
    { bodyLimit: MAX_IMAGE_BYTES, schema: { querystring: WITH_ID } },
    async ({ session, query, body = Buffer.alloc(0) }) => {
      await saveImage(context, session.account, query.id, body);
      return { id: query.id };
    },
  );

  app.get('/media/:id', { schema: { params: WITH_ID } }, async ({ session, params }, reply) => {
    const { contentType, bytes } = await loadImage(context, session.account, params.id);
    return reply.type(contentType).send(bytes);
  });
}
