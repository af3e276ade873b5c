import { useTranslation } from 'react-i18next';
import type { LinkChoices } from '../../types/shareLink';
import { dotted } from '../../utils/dotted';
import { Fact } from './Fact';
import { SCOPE_ICONS, TOGGLES } from './linkOptions';
import { useLinkWords } from './useLinkWords';

/** What a link covers, a line for each choice. */
export function LinkFacts({ link }: { link: LinkChoices }) {
  const { t } = useTranslation();
  const words = useLinkWords();
  const { scope, scopeIds, stopAt, favoritesOnly, tagIds, expiresOn } = link;
  return (
    <>
      <Fact icon={SCOPE_ICONS[scope]} text={words.scope(scope, scopeIds)} />
      <Fact
        icon="eye-outline"
        text={dotted(
          ...TOGGLES.map(({ name }) => link[name] && t(`links.${name}`)),
        )}
      />
      <Fact
        icon="bookmark-outline"
        text={
          stopAt &&
          t('links.stop.summary', {
            title: words.stopBook(stopAt.bookId),
            page: stopAt.page,
          })
        }
      />
      <Fact
        icon="heart-outline"
        text={favoritesOnly && t('links.favoritesOnly')}
      />
      <Fact icon="tag-outline" text={tagIds && words.tags(tagIds)} />
      <Fact icon="timer-sand" text={expiresOn && words.expiry(expiresOn)} />
    </>
  );
}
