import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormats } from '../../hooks/useFormats';
import { pageLabel } from '../../i18n/pageLabel';
import type { Quote } from '../../types/model';
import { dotted } from '../../utils/dotted';
import { AppText, Inline, Panel } from '../common';
import { KindBadge } from './Kinds';
import { QuoteText } from './QuoteText';

/** A quote in full, with its kind, page and date. */
export function QuotePanel({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { date } = useFormats();
  return (
    <Panel style={styles.panel}>
      <QuoteText text={quote.text} selectable />
      <Inline gap="sm" wrap>
        <KindBadge kind={quote.kind} />
        <AppText variant="caption" tone="muted">
          {dotted(
            pageLabel(t, quote.page),
            t('quote.savedOn', { date: date(quote.createdAt) }),
          )}
        </AppText>
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, gap: SPACE.md },
});
