import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '../../constants/theme';
import { usePresent } from '../../context/OverlayContext';
import { usePlatform } from '../../context/PlatformContext';
import { themedStyles } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { isLive } from '../../notebook/links/state';
import type { ShareLink } from '../../types/shareLink';
import { spoken } from '../../utils/dotted';
import {
  ActionButton,
  AppText,
  Glyph,
  IconButton,
  Inline,
  Panel,
  Stack,
  Touchable,
} from '../common';
import { Fact } from './Fact';
import { LinkFacts } from './LinkFacts';
import { LinkStatus } from './LinkStatus';
import { SendSheet } from './SendSheet';
import { useDeleteLink } from './useDeleteLink';
import { useLinkStatus } from './useLinkStatus';
import { usePublish } from './usePublish';
import { useSendLink } from './useSendLink';

export function LinkCard({ link }: { link: ShareLink }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { date } = useFormats();
  const { shareBackend } = usePlatform();
  const navigation = useNavigation();
  const deleteLink = useDeleteLink();
  const { id: linkId, recipientLabel, createdAt, lastPublishedAt } = link;
  return (
    <Panel role="group" aria-label={recipientLabel}>
      <Inline style={styles.heading}>
        <Stack fill style={styles.block}>
          <AppText variant="title">{recipientLabel}</AppText>
        </Stack>
        {shareBackend && (
          <IconButton
            icon="pencil-outline"
            tone="muted"
            label={t('links.edit')}
            onPress={() => navigation.navigate('LinkEditor', { linkId })}
          />
        )}
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('links.delete.action')}
          onPress={() => deleteLink(link)}
        />
      </Inline>
      <LinkStatus link={link} />
      <Stack gap="xs" style={styles.block}>
        <LinkFacts link={link} />
        <Fact
          icon="calendar-blank-outline"
          text={t('links.createdOn', { date: date(createdAt) })}
        />
        <Fact
          icon="cloud-outline"
          text={
            lastPublishedAt
              ? t('links.publishedOn', { date: date(lastPublishedAt, 'PPp') })
              : t('links.neverPublished')
          }
        />
      </Stack>
      {shareBackend && <NextStep link={link} />}
    </Panel>
  );
}

/** A draft is reviewed, and an open page is handed on. */
function NextStep({ link }: { link: ShareLink }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const present = usePresent();
  const publish = usePublish();
  const status = useLinkStatus(link);
  const { address, copy, send } = useSendLink(link);
  const showCode = () => present(() => <SendSheet linkId={link.id} />);
  if (!isLive(link)) {
    return (
      <ActionButton label={t('links.review')} onPress={() => publish(link)} />
    );
  }
  return (
    status !== 'expired' && (
      <>
        <Touchable
          label={spoken(t('links.copy'), address)}
          style={styles.address}
          onPress={copy}
        >
          <AppText variant="label" tone="link" numberOfLines={1}>
            {address}
          </AppText>
          <Glyph name="content-copy" tone="link" size={20} />
        </Touchable>
        <Inline gap="sm" wrap>
          <ActionButton
            grow
            look="soft"
            icon="qrcode"
            label={t('links.qrCode')}
            onPress={showCode}
          />
          <ActionButton
            grow
            look="soft"
            icon="share-variant-outline"
            label={t('links.send')}
            onPress={send}
          />
        </Inline>
      </>
    )
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs, marginRight: -12 },
  block: { paddingVertical: SPACE.xs },
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.canvas,
  },
}));
