import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excerpt } from '../../utils/excerpt';
import { ActionButton, AppText, Panel, Section } from '../common';

const OPENING_LENGTH = 240;

/** A card of prose, folded to its opening when it is long. With no text there is no card. */
export function Passage({ title, text }: { title: string; text?: string }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (!text) {
    return null;
  }
  const isLong = text.length > OPENING_LENGTH * 1.5;
  return (
    <Panel>
      <Section title={title}>
        <AppText selectable>
          {isLong && !unfolded ? excerpt(text, OPENING_LENGTH) : text}
        </AppText>
      </Section>
      {isLong && (
        <ActionButton
          look="plain"
          label={t(unfolded ? 'books.readLess' : 'books.readMore')}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Panel>
  );
}
