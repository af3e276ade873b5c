import { randomBytes } from '@noble/hashes/utils.js';
import {
  SECRET_BYTES,
  SECRET_PATTERN,
  secretFromBytes,
  slugFromSecret,
} from '../../../contract/slug';
import type { LinkAddress } from '../../types/shareLink';

/** The one random value that no rule's context supplies: a secret must never be predictable. */
export function newAddress(): LinkAddress {
  const secret = secretFromBytes(randomBytes(SECRET_BYTES));
  return { secret, slug: slugFromSecret(secret) };
}

/** The address, when the secret is one that can write to it. */
export function provenAddress({
  slug,
  secret = '',
}: Partial<LinkAddress>): LinkAddress | undefined {
  const derived = slugFromSecret(secret);
  return SECRET_PATTERN.test(secret) && (slug ?? derived) === derived
    ? { secret, slug: derived }
    : undefined;
}
