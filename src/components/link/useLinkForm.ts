import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { stopPageProblem } from '../../notebook/links/save';
import type { StackRoutes } from '../../types/routes';
import type { Message } from '../../utils/refusal';
import { fieldsOfLink, linkOfFields } from './linkFields';
import { usePublish } from './usePublish';

export function useLinkForm({ linkId, ...start }: StackRoutes['LinkEditor']) {
  const { store } = useServices();
  const publish = usePublish();
  const [id] = useState(() => linkId ?? uuid());
  const { form, submit } = useCheckedForm(
    fieldsOfLink(store.get().shareLinks.get(linkId) ?? start),
    {
      recipientLabel: 'recipientLabel',
      stopPage: (typed): Message | undefined =>
        form.getValues('stopBookId') ? stopPageProblem(typed) : undefined,
    },
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  const review = submit(fields => publish(linkOfFields(id, fields), leave));
  return { form, review };
}
