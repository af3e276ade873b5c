import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS, SPACE } from '../../constants/theme';
import { useNotebook } from '../../hooks/useNotebook';
import { isLive } from '../../notebook/links/state';
import type { Id } from '../../types/model';
import type { ShareLink } from '../../types/shareLink';
import { ActionButton, AppText, Inline, Later, Sheet } from '../common';
import { LinkStatus } from './LinkStatus';
import { useSendLink } from './useSendLink';

const CODE_SIZE = 224;

/** A link, ready to be scanned, copied or sent. */
export function SendSheet({ linkId }: { linkId: Id }) {
  const { t } = useTranslation();
  const link = useNotebook(({ shareLinks }) => shareLinks.get(linkId));
  // The server may answer that the page was taken down, which makes the link a draft again.
  const live = link && isLive(link);
  return (
    <Sheet
      title={t('links.linkFor', { name: link?.recipientLabel })}
      footer={live && <SendButtons link={link} />}
    >
      {link && <LinkStatus link={link} />}
      {live && <Code link={link} />}
    </Sheet>
  );
}

/** Black on white with a wide margin in both themes, as scanners need. */
function Code({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const { address } = useSendLink(link);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('links.qrCode')}
        accessibilityIgnoresInvertColors
        style={styles.code}
      >
        <Later>
          <QRCode value={address} size={CODE_SIZE} quietZone={SPACE.xl} />
        </Later>
      </View>
      <AppText variant="label" tone="link" centered selectable>
        {address}
      </AppText>
      <AppText variant="small" tone="muted" centered>
        {t('links.anyoneCanOpen')}
      </AppText>
    </>
  );
}

function SendButtons({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const { copy, send } = useSendLink(link);
  return (
    <Inline gap="sm" wrap>
      <ActionButton
        grow
        look="soft"
        icon="content-copy"
        label={t('links.copy')}
        onPress={copy}
      />
      <ActionButton
        grow
        icon="share-variant-outline"
        label={t('links.send')}
        onPress={send}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  code: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    alignSelf: 'center',
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
  },
});
