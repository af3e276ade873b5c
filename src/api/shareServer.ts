import { isAxiosError, type AxiosRequestConfig } from 'axios';
import { ERROR_STATUS, type ShareErrorBody } from '../../contract/errors';
import { ShareError, type ShareBackend } from '../types/shareBackend';
import type { LinkAddress } from '../types/shareLink';
import { client, UPLOAD_TIMEOUT_MS } from './client';

/** The server's own refusal, as against a proxy's error page or no answer at all. */
function refusalIn(error: unknown): ShareError | undefined {
  if (!isAxiosError<ShareErrorBody | null>(error) || !error.response) {
    return undefined;
  }
  const { data, status, headers } = error.response;
  // A proxy's limit on size is as final as the server's.
  if (status === ERROR_STATUS['too-large']) {
    return new ShareError({ error: 'too-large' });
  }
  return data && ERROR_STATUS[data.error] === status
    ? new ShareError(data, Number(headers['retry-after']) * 1000 || 0)
    : undefined;
}

/** `url` is the server's address, without `/shares`. */
export function createShareServer(url: string): ShareBackend {
  const pageUrl = (slug: string) => `${url.replace(/\/+$/, '')}/shares/${slug}`;

  async function write(address: LinkAddress, config: AxiosRequestConfig) {
    try {
      await client.request({
        ...config,
        url: pageUrl(address.slug) + (config.url ?? ''),
        headers: {
          ...config.headers,
          Authorization: `Bearer ${address.secret}`,
        },
      });
    } catch (error) {
      throw refusalIn(error) ?? error;
    }
  }

  return {
    pageUrl,
    publish: (address, snapshot, { onProgress, signal } = {}) =>
      write(address, {
        method: 'PUT',
        data: snapshot,
        // Left to itself, axios parses JSON text again to check it.
        transformRequest: text => text,
        headers: { 'Content-Type': 'application/json' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        signal,
      }),
    uploadCover: (address, hash, image) =>
      write(address, {
        method: 'PUT',
        url: `/covers/${hash}`,
        // Given a view, axios would send the whole buffer behind it.
        data: new Uint8Array(image).buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    remove: address =>
      write(address, {
        method: 'DELETE',
        // A Wi-Fi sign-in page answers 200 to anything.
        validateStatus: status => status === 204,
      }),
  };
}
