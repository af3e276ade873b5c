import type { Id, Quote, Tag } from '../types/model';
import { idsOf, replaced, uniqueBy } from '../utils/arrays';
import { nameKey } from '../utils/fold';
import { Refusal } from '../utils/refusal';
import { createTextFilter } from '../utils/textFilter';
import type { Rule } from './change';
import { edited, existing } from './edit';
import { checkedText } from './fields';
import { countQuotesWithTag, quotesWithTag, tagNamed } from './lookups';
import type { Notebook, RuleContext } from './notebook';
import { repointTrash } from './trash/entries';

export const filterTags = createTextFilter<Tag>(tag => [tag.name]);

export const tagsByUse = (notebook: Notebook): Tag[] =>
  notebook.tags
    .all()
    .map(tag => ({ tag, uses: countQuotesWithTag(notebook, tag.id) }))
    .sort((a, b) => b.uses - a.uses || (a.tag.name < b.tag.name ? -1 : 1))
    .map(({ tag }) => tag);

/** The tags of these names, with new ones for names that the notebook lacks. */
export function tagsForNames(
  notebook: Notebook,
  names: readonly string[],
  { newId }: RuleContext,
): { tagIds: Id[]; newTags: Tag[] } {
  const tags = uniqueBy(names, nameKey).map(
    name =>
      tagNamed(notebook, name) ?? {
        id: newId(),
        name: checkedText('tagName', name),
      },
  );
  return {
    tagIds: idsOf(tags),
    newTags: tags.filter(tag => !notebook.tags.has(tag.id)),
  };
}

/** The tags that no quote has once `leaving` give way to `arriving`. */
export function tagsLeftUnused(
  notebook: Notebook,
  leaving: readonly Quote[],
  arriving: readonly Quote[] = [],
): Id[] {
  const lostUses = new Map<Id, number>();
  for (const id of leaving.flatMap(quote => quote.tagIds)) {
    lostUses.set(id, (lostUses.get(id) ?? 0) + 1);
  }
  arriving.flatMap(quote => quote.tagIds).forEach(id => lostUses.delete(id));
  return Array.from(lostUses.keys()).filter(
    id => lostUses.get(id) === countQuotesWithTag(notebook, id),
  );
}

export const renameTag: Rule<Tag> = (notebook, { id, name }) => {
  const namesake = tagNamed(notebook, name);
  if (namesake && namesake.id !== id) {
    throw new Refusal('common.errors.tagExists', { name: namesake.name });
  }
  const tag = existing(notebook.tags, id);
  return { tags: { put: [{ ...tag, name: checkedText('tagName', name) }] } };
};

export const mergeTags: Rule<{ duplicateId: Id; keptId: Id }> = (
  notebook,
  { duplicateId, keptId },
  { now },
) => {
  if (
    existing(notebook.tags, keptId) === existing(notebook.tags, duplicateId)
  ) {
    return {};
  }
  const merged = (ids: readonly Id[]) => replaced(ids, duplicateId, keptId);
  return {
    tags: { remove: [duplicateId] },
    quotes: {
      put: quotesWithTag(notebook, duplicateId).map(quote =>
        edited(quote, { tagIds: merged(quote.tagIds) }, now),
      ),
    },
    shareLinks: {
      put: notebook.shareLinks
        .all()
        .filter(link => link.tagIds?.includes(duplicateId))
        .map(link => ({ ...link, tagIds: merged(link.tagIds!) })),
    },
    trash: repointTrash(notebook, 'tagIds', duplicateId, keptId),
  };
};
