import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { setFields } from '../../hooks/useCheckedForm';
import { LINK_SCOPES, type LinkScope } from '../../types/shareLink';
import { spoken } from '../../utils/dotted';
import {
  ActionButton,
  AppText,
  CheckMark,
  IconTile,
  Inline,
  Section,
  Stack,
  TouchablePanel,
} from '../common';
import type { LinkFields } from './linkFields';
import { SCOPE_ICONS } from './linkOptions';
import { PickBooksSheet, PickListsSheet } from './PickSheets';
import { useLinkWords } from './useLinkWords';

export function ScopeField({ form }: { form: UseFormReturn<LinkFields> }) {
  const { t } = useTranslation();
  const present = usePresent();
  const words = useLinkWords();
  const [chosen, lists, books] = useWatch({
    control: form.control,
    name: ['scope', 'lists', 'books'],
  });
  const picked = { all: [], lists, books };

  function pick(scope: 'lists' | 'books') {
    const PickSheet = scope === 'lists' ? PickListsSheet : PickBooksSheet;
    present(() => (
      <PickSheet
        initial={picked[scope]}
        onChange={ids => setFields(form, { [scope]: ids })}
      />
    ));
  }

  function choose(scope: LinkScope) {
    setFields(form, { scope });
    if (scope !== 'all' && (scope === chosen || picked[scope].length === 0)) {
      pick(scope);
    }
  }

  return (
    <Section title={t('links.scopes.title')}>
      <Stack gap="sm" role="radiogroup" aria-label={t('links.scopes.title')}>
        {LINK_SCOPES.map(scope => {
          const title = t(`links.scopes.${scope}`);
          const detail =
            picked[scope].length > 0
              ? words.scope(scope, picked[scope])
              : t(`links.scopeHints.${scope}`);
          return (
            <TouchablePanel
              key={scope}
              role="radio"
              label={spoken(title, detail)}
              aria-checked={scope === chosen}
              onPress={() => choose(scope)}
            >
              <Inline gap="md">
                <IconTile icon={SCOPE_ICONS[scope]} />
                <Stack fill>
                  <AppText variant="strong">{title}</AppText>
                  <AppText variant="small" tone="muted">
                    {detail}
                  </AppText>
                </Stack>
                <CheckMark checked={scope === chosen} />
              </Inline>
            </TouchablePanel>
          );
        })}
      </Stack>
      {chosen !== 'all' && (
        <ActionButton
          look="soft"
          label={t(`links.choose.${chosen}`)}
          onPress={() => pick(chosen)}
        />
      )}
    </Section>
  );
}
