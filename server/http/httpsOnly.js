import { BlockList, isIP } from 'node:net';
import { ApiError } from '../errors.js';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export function isLoopback(address) {
  const family = isIP(address);
  return family ? LOOPBACK.check(address, `ipv${family}`) : address === 'localhost';
}

// Behind a declared proxy, `protocol` and `ips` are what the proxy reports. A load balancer may ask
// for /health in plain HTTP, since it holds nothing private.
export async function refusePlainHttp(request) {
  if (request.protocol === 'https' || request.routeOptions.url === '/health') return;
  if (!(request.ips ?? [request.ip]).every(isLoopback)) {
    throw new ApiError('https_required', 'This server answers other machines over HTTPS only.');
  }
}
