import { createHash, randomBytes } from 'node:crypto';

export const sha256 = (data: string | Buffer) =>
  createHash('sha256').update(data);

export const snapshot = (fields = {}) => ({
  version: 1,
  revision: 1,
  libraryName: 'My shelf',
  language: 'en',
  books: [{ title: 'Emma', quotes: [{ text: 'Badly done!', kind: 'phrase' }] }],
  ...fields,
});

/** Real images of one pixel. */
export const IMAGES = {
  'image/png': Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
  'image/jpeg': Buffer.from(
    '/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxA=',
    'base64',
  ),
  'image/webp': Buffer.from(
    'UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==',
    'base64',
  ),
};
export const PNG = IMAGES['image/png'];
export const PNG_HASH = sha256(PNG).digest('hex');

/** A link's owner and its recipient. It uses nothing of contract/, so it checks that too. */
export function linkOn(
  url: string,
  secret = randomBytes(32).toString('base64url'),
) {
  const slug = sha256(secret).digest('base64url').slice(0, 22);
  const address = `${url}/shares/${slug}`;

  async function write(method: string, path: string, body?, headers = {}) {
    const response = await fetch(address + path, {
      method,
      body,
      headers: {
        authorization: `Bearer ${secret}`,
        'content-type': 'application/json',
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text && JSON.parse(text),
    };
  }

  return {
    slug,
    secret,
    address,
    write,
    put: (fields = {}) => write('PUT', '', JSON.stringify(snapshot(fields))),
    putCover: (image = PNG, hash = sha256(image).digest('hex')) =>
      write('PUT', `/covers/${hash}`, image, { 'content-type': 'image/png' }),
    delete: () => write('DELETE', ''),
    async get(path = '', headers = {}) {
      const response = await fetch(address + path, { headers });
      const bytes = Buffer.from(await response.arrayBuffer());
      return {
        status: response.status,
        headers: response.headers,
        bytes,
        html: bytes.toString(),
      };
    },
  };
}
