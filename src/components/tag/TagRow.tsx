import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import { countQuotesWithTag } from '../../notebook/lookups';
import type { Tag } from '../../types/model';
import { Row, type RowProps } from '../common';

export function TagRow({ tag, ...props }: Partial<RowProps> & { tag: Tag }) {
  const { t } = useTranslation();
  const count = useNotebook(notebook => countQuotesWithTag(notebook, tag.id));
  return (
    <Row
      icon="tag-outline"
      title={tag.name}
      subtitle={t('common.quoteCount', { count })}
      trailing={null}
      {...props}
    />
  );
}
