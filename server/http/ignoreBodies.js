// For routes that take no body. HTTP clients label an empty one as JSON or as a form, and Fastify refuses both.
export function ignoreBodies(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
}
