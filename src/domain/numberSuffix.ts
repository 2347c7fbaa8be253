/** For each order-number suffix, the smallest id of another device that has announced it. */
export type SuffixClaims = Record<string, string>;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function addClaim(claims: SuffixClaims, suffix: string, deviceId: string): SuffixClaims {
  const claimant = claims[suffix];
  return claimant !== undefined && claimant <= deviceId
    ? claims
    : { ...claims, [suffix]: deviceId };
}

interface SuffixHolder {
  deviceId: string;
  suffix: string;
  /** Whether a file of this device has announced `suffix`. */
  isAnnounced: boolean;
}

/**
 * The first device keeps its plain numbers, so letters start at B. A device that is joining takes
 * the first unused letter. After a clash between announced suffixes, the larger device id does.
 */
export function resolveSuffix(holder: SuffixHolder, claims: SuffixClaims): string {
  const claimant = claims[holder.suffix];
  const mustChange = holder.isAnnounced
    ? claimant !== undefined && claimant < holder.deviceId
    : claimant !== undefined || (holder.suffix === '' && Object.keys(claims).length > 0);
  if (!mustChange) return holder.suffix;

  let index = 1;
  while (formatSuffix(index) in claims) index += 1;
  return formatSuffix(index);
}

/** Z is followed by AA, BB and so on. */
function formatSuffix(index: number): string {
  return LETTERS.charAt(index % LETTERS.length).repeat(Math.floor(index / LETTERS.length) + 1);
}
