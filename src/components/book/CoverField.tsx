import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { dotted } from '../../utils/dotted';
import {
  Chip,
  Chips,
  Inline,
  Labelled,
  LiveText,
  Notice,
  Panel,
  Stack,
  Touchable,
} from '../common';
import { BookCover, COVER_PROPORTION } from './BookCover';
import type { BookFields } from './bookFields';
import type { CoverChoice } from './useCoverChoice';

export interface CoverFieldProps {
  control: Control<BookFields>;
  cover: CoverChoice;
}

const HINTS = {
  idle: 'covers.hint',
  searching: 'covers.searching',
  found: 'covers.pickOne',
  none: 'covers.noMatch',
} as const;

export function CoverField({ control, cover }: CoverFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [title, coverLocalPath, coverUrl] = useWatch({
    control,
    name: ['title', 'coverLocalPath', 'coverUrl'],
  });
  const { lookup, fetchingId } = cover;
  return (
    <Labelled label={t('covers.label')}>
      <Panel>
        {lookup.status === 'needsConnection' ? (
          <Notice
            icon="cloud-off-outline"
            tone="caution"
            text={t('covers.needsConnection')}
          />
        ) : (
          <LiveText variant="small" tone="muted">
            {t(fetchingId ? 'covers.fetching' : HINTS[lookup.status])}
          </LiveText>
        )}
        {lookup.status === 'found' && (
          <View
            role="radiogroup"
            aria-label={t('covers.label')}
            style={styles.candidates}
          >
            {lookup.candidates.map((candidate, index) => {
              const chosen = fetchingId
                ? fetchingId === candidate.externalId
                : coverUrl === candidate.coverUrl;
              return (
                <Touchable
                  key={candidate.externalId}
                  role="radio"
                  aria-checked={chosen}
                  label={t('covers.candidate', {
                    number: index + 1,
                    book: dotted(candidate.title, candidate.authors[0]),
                  })}
                  style={[styles.candidate, chosen && styles.chosen]}
                  onPress={() => cover.pick(candidate)}
                >
                  <Image
                    source={{ uri: candidate.thumbnailUrl }}
                    style={styles.thumbnail}
                  />
                </Touchable>
              );
            })}
          </View>
        )}
        <Inline gap="md">
          <BookCover book={{ title, coverLocalPath }} width={64} />
          <Stack fill>
            <Chips>
              {cover.lookUp && (
                <Chip
                  icon="magnify"
                  text={t('covers.find')}
                  onPress={cover.lookUp}
                />
              )}
              <Chip
                icon="image-outline"
                text={t('covers.photo')}
                onPress={cover.pickPhoto}
              />
              <Chip
                icon="image-off-outline"
                text={t('covers.none')}
                onPress={cover.clear}
              />
            </Chips>
          </Stack>
        </Inline>
      </Panel>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  candidates: { flexDirection: 'row', marginHorizontal: -SPACE.xs },
  candidate: {
    width: '20%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  chosen: { borderColor: colors.link },
  thumbnail: {
    width: '100%',
    aspectRatio: 1 / COVER_PROPORTION,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
}));
