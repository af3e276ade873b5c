import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useObserved } from '../../hooks/useObserved';
import { useRun } from '../../hooks/useRun';
import { translateMessage } from '../../i18n';
import type { ShareLink } from '../../types/shareLink';
import { AppText, Badge, Inline, Notice, ProgressBar, Stack } from '../common';
import { useLinkStatus } from './useLinkStatus';

const LOOKS = {
  published: { icon: 'check-circle-outline', tone: 'good' },
  publishing: { icon: 'cloud-upload-outline', tone: 'link' },
  waiting: { icon: 'cloud-off-outline', tone: 'caution' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  expired: { icon: 'timer-sand-complete', tone: 'muted' },
  paused: { icon: 'pause-circle-outline', tone: 'caution' },
  draft: { icon: 'pencil-outline', tone: 'muted' },
} as const;

/** How a link stands, and what the reader can do about it. */
export function LinkStatus({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const { publisher, actions } = useServices();
  const run = useRun();
  const status = useLinkStatus(link);
  const fraction = useObserved(publisher.progress)[link.id] ?? 0;
  const name = t(`links.status.${status}`);
  const notes: Partial<Record<typeof status, string>> = {
    waiting: t(`links.notes.${link.lastPublishedAt ? 'behind' : 'notOpenYet'}`),
    expired: t('links.notes.expired'),
    paused: t('links.notes.paused'),
  };
  const retry = {
    label: t('common.retry'),
    onPress: () =>
      run(() => actions.publishLink(link.id).then(() => publisher.retry(link))),
  };
  return (
    <Stack gap="sm">
      <Inline aria-live="polite">
        <Badge text={name} {...LOOKS[status]} />
      </Inline>
      {status === 'publishing' && (
        <ProgressBar label={name} fraction={fraction} />
      )}
      {!!notes[status] && <AppText variant="small">{notes[status]}</AppText>}
      {link.problem && status !== 'waiting' && (
        <Notice
          tone="danger"
          text={translateMessage(t, link.problem)}
          action={status === 'error' ? retry : undefined}
        />
      )}
    </Stack>
  );
}
