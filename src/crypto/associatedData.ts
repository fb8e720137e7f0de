import { encodeUtf8 } from './encoding';

const ENVELOPE_VERSION = 1;

export type EnvelopePurpose =
  'key' | 'metadata' | 'record' | 'summaryPage' | 'draft' | 'preference' | 'media';

/** Binds an envelope to its space and location, so that it opens nowhere else. */
export function buildAssociatedData(
  purpose: EnvelopePurpose,
  spaceId: string,
  location: string | number,
): Uint8Array {
  return encodeUtf8(`latchbook/${ENVELOPE_VERSION}/${purpose}/${spaceId}/${location}`);
}
