import { useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { setFields } from '../../hooks/useCheckedForm';
import { useRun } from '../../hooks/useRun';
import type { CoverCandidate } from '../../types/covers';
import { DiskFullError } from '../../types/files';
import { fold } from '../../utils/fold';
import { Refusal } from '../../utils/refusal';
import type { BookFields } from './bookFields';
import { useCoverLookup } from './useCoverLookup';

const isStartOf = (typed: string, whole: string) =>
  typed.trim().length < whole.length &&
  fold(whole).startsWith(fold(typed.trim()));

export type CoverChoice = ReturnType<typeof useCoverChoice>;

/** Finds covers for the title being typed, and writes the reader's choice into the form. */
export function useCoverChoice(
  form: UseFormReturn<BookFields>,
  isNewBook: boolean,
) {
  const { covers } = useServices();
  const run = useRun();
  const title = useWatch({ control: form.control, name: 'title' });
  // Opening a saved book sends nothing: its title is looked up only once it is retyped, or on request.
  const [asked, setAsked] = useState(isNewBook);
  const [savedTitle] = useState(title);
  const looksUp = asked || title !== savedTitle;
  const lookup = useCoverLookup(looksUp ? title.trim() : '');
  const [fetchingId, setFetchingId] = useState<string>();
  const fetching = useRef<{ stopper: AbortController; done: Promise<void> }>(
    undefined,
  );
  const filled = useRef({
    author: '',
    synopsis: form.getValues('externalId') && form.getValues('synopsis'),
  });

  function setCover(coverLocalPath = '', coverUrl = '') {
    fetching.current?.stopper.abort();
    setFetchingId(undefined);
    setFields(form, { coverLocalPath, coverUrl });
  }

  /** What an earlier pick filled in is not the reader's own, so the next pick replaces it. */
  const isOwn = (name: 'author' | 'synopsis') =>
    !['', filled.current[name]].includes(form.getValues(name).trim());

  async function fetchCandidate(
    candidate: CoverCandidate,
    signal: AbortSignal,
  ) {
    const { fields, coverFailure } = await covers.details(candidate, signal);
    const { author = '', synopsis = '' } = fields;
    setFields(form, {
      externalId: candidate.externalId,
      ...(!isOwn('author') && { author }),
      ...(!isOwn('synopsis') && { synopsis }),
      ...(isStartOf(form.getValues('title'), candidate.title) && {
        title: candidate.title,
      }),
    });
    filled.current = { author, synopsis };
    setFetchingId(undefined);
    if (coverFailure) {
      throw coverFailure === 'diskFull'
        ? new DiskFullError()
        : new Refusal('covers.needsConnection');
    }
    setCover(fields.coverLocalPath, fields.coverUrl);
  }

  return {
    lookup,
    fetchingId,
    lookUp: looksUp ? undefined : () => setAsked(true),
    clear: () => setCover(),
    /** Resolves once a cover that is on its way has arrived or failed. */
    settled: () => fetching.current?.done,
    pick(candidate: CoverCandidate) {
      fetching.current?.stopper.abort();
      const stopper = new AbortController();
      setFetchingId(candidate.externalId);
      fetching.current = {
        stopper,
        done: run(() => fetchCandidate(candidate, stopper.signal)),
      };
    },
    pickPhoto: () =>
      run(async () => {
        const photo = await covers.pickPhoto();
        if (photo.status === 'unreadable') {
          throw new Refusal('covers.unreadablePhoto');
        }
        if (photo.status === 'picked') {
          setCover(photo.coverLocalPath);
        }
      }),
  };
}
