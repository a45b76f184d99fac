import { networks } from '../fakes/standInServer.js';

const FAULTS = {
  lostRequest: 5,
  lostReply: 7,
  doubledRequest: 4,
  lateRequest: 4,
  captivePortal: 2,
  strayStatus: 1,
  busyServer: 3,
  tooLarge: 2,
  rejectedGroup: 2,
  editDuringCall: 8,
};

// Breaks one row of one group, as a faulty app might, so that the real server rejects that group.
function withBadRow(request, random) {
  const body = JSON.parse(request.payload);
  random.pick(random.pick(body.groups).rows).payload.updatedAt = 'yesterday';
  return { ...request, payload: JSON.stringify(body) };
}

// The app asks for pages of a thousand rows. Tiny ones take a small shop through the same paging.
function withTinyPages(request, random) {
  const isPull = request.url.startsWith('/sync/pull');
  return isPull
    ? { ...request, url: request.url.replace(/limit=\d+/, `limit=${1 + random.below(40)}`) }
    : request;
}

export function createFaultyNetwork(world, device) {
  const { random, saw, lateRequests } = world;

  const FAULTY = {
    lostRequest: networks.dropRequest,
    // To the device, a reply that comes after its timeout is the same as a lost one.
    lostReply: networks.dropReply,
    doubledRequest: (request, deliver) => deliver(request).then(() => deliver(request)),
    lateRequest(request) {
      lateRequests.push(request);
      return networks.dropRequest();
    },
    captivePortal: networks.captivePortal(200),
    strayStatus: () => networks.captivePortal(random.pick([302, 401, 404, 409, 410]))(),
    busyServer: () => networks.refuse(random.pick([408, 429, 500, 503]))(),
    tooLarge: networks.refuse(413, 'too_large'),
    rejectedGroup: (request, deliver) => deliver(withBadRow(request, random)),
    async editDuringCall(request, deliver) {
      const reply = await deliver(request);
      await world.editOn(device);
      return reply;
    },
  };

  function faultFor({ url }) {
    if (world.isCalm) return null;
    if (url === '/auth/refresh' && random.chance(0.3)) return 'lostReply';
    const fault = random.weighted({ none: 100 / world.faultiness, ...FAULTS });
    const needsPush = ['tooLarge', 'rejectedGroup', 'editDuringCall'].includes(fault);
    return fault === 'none' || (needsPush && url !== '/sync/push') ? null : fault;
  }

  return (request, deliver) => {
    const fault = faultFor(request);
    if (fault) saw(request.url === '/auth/refresh' && fault === 'lostReply' ? 'lostRefreshReply' : fault);
    if (request.url === '/sync/push') world.watchPush(JSON.parse(request.payload));
    return (FAULTY[fault] ?? networks.perfect)(withTinyPages(request, random), deliver);
  };
}
