import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, wash, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  text: string;
  icon?: IconName;
  /** Any tone but the default is also read out when the notice appears. */
  tone?: Tone;
  action?: Action;
}

export function Notice({
  text,
  icon = 'information-outline',
  tone = 'link',
  action,
}: NoticeProps) {
  // A wash of the light theme's caution would be a muddy brown.
  const backgroundColor = wash(
    useTheme().colors[tone === 'caution' ? 'gold' : tone],
  );
  useAnnouncement(tone === 'link' ? undefined : text);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View role="status" style={styles.message}>
        <Glyph name={icon} tone={tone} size={20} />
        <AppText variant="small">{text}</AppText>
      </View>
      {action && (
        <ActionButton look="plain" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS.lg },
  message: { flexDirection: 'row', gap: SPACE.sm },
  action: { alignSelf: 'flex-end', marginBottom: -SPACE.sm },
});
