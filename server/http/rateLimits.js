import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../errors.js';

const perMinute = (max) => ({ max, timeWindow: 60_000 });

// By address, since the caller is not known yet.
export const SIGN_IN_LIMIT = perMinute(30);
export const REFRESH_LIMIT = perMinute(600);

// By account, since many shops can share an address. It leaves room for a new device to fetch its photos.
export const ACCOUNT_LIMIT = { ...perMinute(3_000), keyGenerator: ({ session }) => session.account.id };

export const registerRateLimits = (app, { rateLimits }) =>
  app.register(rateLimit, {
    global: false,
    allowList: () => !rateLimits,
    errorResponseBuilder: (request, { after }) => new ApiError('too_many_requests', `Try again in ${after}.`),
  });
