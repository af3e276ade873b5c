import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../i18n';
import { skipMessage, type Skipped } from '../../notebook/importing/content';
import { excerpt } from '../../utils/excerpt';
import { AppText, LongList, Panel, Sheet } from '../common';

const SHOWN_LENGTH = 300;

export function SkippedSheet({ skipped }: { skipped: Skipped[] }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('importScreen.skipped', { count: skipped.length })}>
      <LongList
        tabIndex={0}
        data={skipped}
        renderItem={({ item: { reason, text, bookTitle } }) => (
          <Panel accessible>
            <AppText variant="label">
              {translateMessage(t, skipMessage(reason))}
            </AppText>
            {!!text && (
              <AppText variant="quoteSmall">
                {excerpt(text, SHOWN_LENGTH)}
              </AppText>
            )}
            {!!bookTitle && (
              <AppText variant="small" tone="muted">
                {excerpt(bookTitle, SHOWN_LENGTH)}
              </AppText>
            )}
          </Panel>
        )}
      />
    </Sheet>
  );
}
