import { usePresent } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { tagsByUse } from '../../notebook/tags';
import type { Id, Tag } from '../../types/model';
import { Sheet } from '../common';
import { TagList } from './TagList';
import { TagRow } from './TagRow';

/** Asks for one tag, the most used first. Resolves to undefined when the reader backs out. */
export function usePickTag() {
  const present = usePresent();
  const { store } = useServices();
  return (title: string, exceptId?: Id) =>
    present<Tag>(close => (
      <Sheet tall title={title}>
        <TagList
          tags={tagsByUse(store.get()).filter(tag => tag.id !== exceptId)}
          renderRow={tag => <TagRow tag={tag} onPress={() => close(tag)} />}
        />
      </Sheet>
    ));
}
