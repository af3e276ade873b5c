import type { TFunction } from 'i18next';
import type { ShareLink } from '../../types/shareLink';

/** The values for a text that names links. */
export const namingLinks = (links: readonly ShareLink[]) => ({
  count: links.length,
  names: links.map(link => link.recipientLabel).join(', '),
});

export const takeDownWarning = (t: TFunction, links: readonly ShareLink[]) =>
  links.length > 0 && t('backup.links.takenDown', namingLinks(links));

export const leftOnlineWarning = (t: TFunction, links: readonly ShareLink[]) =>
  links.length > 0 && t('backup.links.leftOnline', namingLinks(links));

export const paragraphs = (...texts: (string | false | undefined)[]) =>
  texts.filter(Boolean).join('\n\n');
