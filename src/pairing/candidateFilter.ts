import ipaddr from 'ipaddr.js';
import type {Subnet} from '../services';

const LOCAL_RANGES = ['private', 'linkLocal', 'uniqueLocal'];
const CANDIDATE = /^candidate:\S+ \d+ \w+ \d+ (\S+) \d+ typ host( [ -~]*)?$/;
const MDNS_NAME = /^[\w-]+\.local$/;

/** Only these are sent or used, so someone far away cannot connect. */
export function isLocalCandidate(
  candidate: string,
  subnet: Subnet | null,
): boolean {
  const address = CANDIDATE.exec(candidate)?.[1] ?? '';
  if (ipaddr.IPv4.isValidFourPartDecimal(address)) {
    return isInLocalRange(address) || isInSubnet(address, subnet);
  }
  if (ipaddr.IPv6.isValid(address)) {
    return isInLocalRange(address);
  }
  return MDNS_NAME.test(address);
}

/** A description may carry candidates of its own. */
export function keepLocalCandidates(
  description: string,
  subnet: Subnet | null,
): string {
  return description.replace(/^a=(candidate[^\n]*)\n?/gim, (line, candidate) =>
    isLocalCandidate(candidate.trimEnd(), subnet) ? line : '',
  );
}

function isInLocalRange(address: string): boolean {
  return LOCAL_RANGES.includes(ipaddr.parse(address).range());
}

// Campus Wi-Fi often hands out public addresses.
function isInSubnet(address: string, subnet: Subnet | null): boolean {
  const {IPv4} = ipaddr;
  if (!subnet || !IPv4.isValid(subnet.address) || !IPv4.isValid(subnet.mask)) {
    return false;
  }
  // An unknown mask reads 0.0.0.0, which would match every address.
  const prefixLength = IPv4.parse(subnet.mask).prefixLengthFromSubnetMask();
  if (!prefixLength) {
    return false;
  }
  return IPv4.parse(address).match(IPv4.parse(subnet.address), prefixLength);
}
