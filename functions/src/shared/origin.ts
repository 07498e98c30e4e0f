import { isIPv6 } from 'node:net';

/** A subscriber gets a whole /64, and could use a fresh address of it for every request. */
function subscriberOf(ipv6: string) {
  const [head = [], tail = []] = ipv6.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** Google's front end appends the address that it saw. Earlier entries are the caller's own word. */
export function originOf(forwardedFor: string | undefined) {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'direct';
  return isIPv6(address) && !/[.%]/.test(address) ? subscriberOf(address) : address;
}
