import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { useFormats } from '../../hooks/useFormats';
import { spanOfYear } from '../../notebook/reading/calendar';
import { ranked, type ReadingYear } from '../../notebook/reading/years';
import { AppText, Glyph, RowGroup, Section, Touchable } from '../common';
import { KindRing } from './KindRing';

export function KindChart({ year }: { year: ReadingYear }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const navigation = useNavigation();
  const days = spanOfYear(year.year);
  const slices = ranked(year.kinds).map(({ key: kind, count }) => {
    const share = count / year.quotes;
    const percent = t('reading.percent', {
      value: Math.round(share * 100) || '<1',
    });
    return { kind, count, share, percent, name: t(`common.kinds.${kind}`) };
  });
  return (
    <Section title={t('reading.kinds')}>
      <RowGroup>
        <KindRing slices={slices}>
          <AppText variant="display" allowFontScaling={false}>
            {slices[0]?.percent}
          </AppText>
          <AppText variant="small" tone="muted" allowFontScaling={false}>
            {slices[0]?.name}
          </AppText>
        </KindRing>
        {slices.map(({ kind, name, count, percent }) => (
          <Touchable
            key={kind}
            label={t('reading.counted', { name: `${name}, ${percent}`, count })}
            onPress={() => navigation.navigate('Results', { days, kind })}
            style={styles.entry}
          >
            <Glyph name={KIND_ICONS[kind]} tone={kind} />
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="small" tone="muted">
              {percent}
            </AppText>
            <AppText variant="strong" style={styles.count}>
              {number(count)}
            </AppText>
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  name: { flexGrow: 1 },
  count: { minWidth: 48, textAlign: 'right' },
});
