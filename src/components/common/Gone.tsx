import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollingBody } from './Scrolling';

/** Stands in for a page whose subject was deleted while the page was open. */
export function Gone({ title }: { title: string }) {
  const { t } = useTranslation();
  // A page that is sliding away after its own delete has nothing to explain.
  const focused = useIsFocused();
  return (
    <Screen title={title}>
      {focused && (
        <ScrollingBody>
          <EmptyState
            icon="delete-clock-outline"
            title={t('common.gone.title')}
            message={t('common.gone.message')}
          />
        </ScrollingBody>
      )}
    </Screen>
  );
}
