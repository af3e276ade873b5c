import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../constants/icons';
import { QUOTE_KINDS, type QuoteKind } from '../../types/model';
import { Badge, type Option } from '../common';

export const kindOptions = (t: TFunction): Option<QuoteKind>[] =>
  QUOTE_KINDS.map(kind => ({
    value: kind,
    title: t(`common.kinds.${kind}`),
    icon: KIND_ICONS[kind],
    tone: kind,
  }));

export const KindBadge = memo(({ kind }: { kind: QuoteKind }) => {
  const { t } = useTranslation();
  return (
    <Badge
      text={t(`common.kinds.${kind}`)}
      icon={KIND_ICONS[kind]}
      tone={kind}
    />
  );
});
