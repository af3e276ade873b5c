import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import type { LinkPreview } from '../../notebook/links/preview';
import type { LinkInput } from '../../notebook/links/save';
import { hasLostGuard } from '../../notebook/links/stop';
import { dotted } from '../../utils/dotted';
import { Badge, Inline, Notice, Panel, Section, Stack } from '../common';
import { Fact } from './Fact';
import { LibraryName } from './LibraryName';
import { LinkFacts } from './LinkFacts';
import { TOGGLES } from './linkOptions';

const COUNTS = [
  ['books', 'common.bookCount'],
  ['quotes', 'common.quoteCount'],
  ['covers', 'links.preview.covers'],
  ['comments', 'links.preview.comments'],
  ['reviews', 'links.preview.reviews'],
  ['characters', 'common.characterCount'],
] as const;

interface PreviewSummaryProps {
  input: LinkInput;
  preview: LinkPreview;
}

export function PreviewSummary({ input, preview }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const saved = useNotebook(({ shareLinks }) => shareLinks.get(input.id));
  const inWords = (counts: Partial<LinkPreview['counts']>) =>
    COUNTS.flatMap(([name, key]) =>
      counts[name] ? [t(key, { count: counts[name] })] : [],
    );
  const sent = inWords(preview.counts);
  const heldBack = dotted(...inWords(preview.heldBack));
  return (
    <Stack gap="md">
      {saved && hasLostGuard(saved) && (
        <Notice tone="caution" text={t('links.preview.checkSeries')} />
      )}
      {sent.length === 0 && (
        <Notice tone="caution" text={t('links.preview.nothing')} />
      )}
      <Panel>
        <Stack gap="md">
          <Section title={t('links.preview.sent')}>
            <Inline gap="xs" wrap>
              {sent.map(text => (
                <Badge key={text} text={text} tone="link" />
              ))}
            </Inline>
            <LinkFacts link={input} />
          </Section>
          <Section title={t('links.preview.kept')}>
            <Fact
              icon="filter-outline"
              text={heldBack && t('links.preview.heldBack', { heldBack })}
            />
            <Fact
              icon="eye-off-outline"
              text={dotted(
                ...TOGGLES.map(
                  ({ name }) => !input[name] && t(`links.${name}`),
                ),
              )}
            />
            <Fact icon="lock-outline" text={t('links.preview.alwaysKept')} />
          </Section>
        </Stack>
      </Panel>
      <LibraryName />
    </Stack>
  );
}
