import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { translateMessage } from '../../i18n';
import { countQuotes, QUOTE_FATES } from '../../notebook/importing/effects';
import { namingLinks } from '../backup/wording';
import {
  AppText,
  IconTile,
  Inline,
  Notice,
  Panel,
  Row,
  RowGroup,
  Stack,
} from '../common';
import { Figures, type Figure } from './Figures';
import { FORMAT_LOOKS } from './formatLooks';
import { SkippedSheet } from './SkippedSheet';
import type { Preview } from './useImport';

/** What the file holds as a whole, and what the reader should know before saving it. */
export const FileSummary = memo(function Summary({
  preview,
}: {
  preview: Preview;
}) {
  const { t } = useTranslation();
  const present = usePresent();
  const { fileName, links } = preview;
  const { format, books, skipped, notices, lostToLimit } = preview.plan;
  const showSkipped = () => present(() => <SkippedSheet skipped={skipped} />);
  const figures: Figure[] = [
    ...QUOTE_FATES.map(fate => ({
      name: `importScreen.totals.${fate}` as const,
      count: countQuotes(books, fate),
    })),
    {
      name: 'importScreen.newBooks',
      count: books.filter(book => book.status === 'new').length,
    },
  ];

  return (
    <Stack gap="sm">
      <Panel>
        <Inline gap="md">
          <IconTile {...FORMAT_LOOKS[format]} />
          <Stack fill>
            <AppText variant="strong">
              {t(`importing.formats.${format}`)}
            </AppText>
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {fileName}
            </AppText>
          </Stack>
        </Inline>
        <Figures figures={figures} />
      </Panel>
      {!books.some(book => book.hasNews) && (
        <Notice
          icon="check-circle-outline"
          tone="good"
          text={t('importScreen.nothingNew')}
        />
      )}
      {links.length > 0 && (
        <Notice
          icon="link-variant"
          tone="caution"
          text={t('importScreen.links', namingLinks(links))}
        />
      )}
      {lostToLimit > 0 && (
        <Notice
          icon="alert-outline"
          tone="caution"
          text={t('importing.lostToLimit', { count: lostToLimit })}
        />
      )}
      {countQuotes(books, 'deleted') > 0 && (
        <Notice text={t('importScreen.staysDeleted')} />
      )}
      {notices.map(notice => (
        <Notice key={notice.key} text={translateMessage(t, notice)} />
      ))}
      {skipped.length > 0 && (
        <RowGroup>
          <Row
            icon="debug-step-over"
            tone="muted"
            title={t('importScreen.skipped', { count: skipped.length })}
            subtitle={t('importScreen.skippedHint')}
            onPress={showSkipped}
          />
        </RowGroup>
      )}
    </Stack>
  );
});
