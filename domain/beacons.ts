export const eddystoneService = '0000feaa-0000-1000-8000-00805f9b34fb';

const uidFrame = { type: 0x00, idFrom: 2, idTo: 18 };

/** The namespace and instance of an Eddystone-UID frame as 32 hex digits. Null for other frames. */
export function beaconIdIn(frame: Uint8Array): string | null {
  if (frame[0] !== uidFrame.type || frame.length < uidFrame.idTo) return null;
  const bytes = [...frame.subarray(uidFrame.idFrom, uidFrame.idTo)];
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A beacon's id as its maker's app shows it, with or without `0x` and separators. */
export function parseBeaconId(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/0x|[\s:·‐-―-]/g, '');
  return /^[0-9a-f]{32}$/.test(digits) ? digits : null;
}
