import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { setFields } from '../../hooks/useCheckedForm';
import { Glyph, Row, RowGroup, Section } from '../common';
import { ExpirySheet } from './ExpirySheet';
import { hasLimits, type LinkFields } from './linkFields';
import { PickTagsSheet } from './PickSheets';
import { StopField } from './StopField';
import { ToggleField } from './ToggleField';
import { useLinkWords } from './useLinkWords';

/** The ways to hold more back, folded away until a link uses one. */
export function LimitFields({ form }: { form: UseFormReturn<LinkFields> }) {
  const { t } = useTranslation();
  const present = usePresent();
  const words = useLinkWords();
  const [unfolded, setUnfolded] = useState(() => hasLimits(form.getValues()));
  const { control } = form;
  const [tagIds, expiresOn] = useWatch({
    control,
    name: ['tagIds', 'expiresOn'],
  });

  if (!unfolded) {
    return (
      <RowGroup>
        <Row
          icon="tune-variant"
          title={t('links.limits.title')}
          subtitle={t('links.limits.hint')}
          trailing={<Glyph name="chevron-down" />}
          onPress={() => setUnfolded(true)}
        />
      </RowGroup>
    );
  }

  const pickTags = () =>
    present(() => (
      <PickTagsSheet
        initial={tagIds}
        onChange={ids => setFields(form, { tagIds: ids })}
      />
    ));
  const pickExpiry = () =>
    present(close => (
      <ExpirySheet
        chosen={expiresOn}
        onChoose={day => {
          setFields(form, { expiresOn: day });
          close();
        }}
      />
    ));

  return (
    <Section title={t('links.limits.title')}>
      <RowGroup>
        <StopField form={form} />
        <ToggleField
          control={control}
          name="favoritesOnly"
          icon="heart-outline"
          tone="verse"
        />
        <Row
          icon="tag-outline"
          tone="vocabulary"
          title={t('links.tags.title')}
          subtitle={tagIds ? words.tags(tagIds) : t('links.tags.any')}
          onPress={pickTags}
        />
        <Row
          icon="timer-sand"
          tone="caution"
          title={t('links.expiry.title')}
          subtitle={
            expiresOn ? words.expiry(expiresOn) : t('links.expiry.never')
          }
          onPress={pickExpiry}
        />
      </RowGroup>
    </Section>
  );
}
