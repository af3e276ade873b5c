import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../context/SettingsContext';
import { useRun } from '../../hooks/useRun';
import { previewLink, type LinkPreview } from '../../notebook/links/preview';
import type { LinkInput } from '../../notebook/links/save';
import { breathe, runInSlices } from '../../utils/work';

/** Works the preview out in slices, once the sheet that waits for it has painted. */
export function usePreview(input: LinkInput) {
  const { store } = useServices();
  const language = useSetting('language');
  const run = useRun();
  const [preview, setPreview] = useState<LinkPreview>();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const stopper = new AbortController();
    const options = { signal: stopper.signal, onProgress: setFraction };
    run(async () => {
      await breathe();
      const work = previewLink(store.get(), input, language);
      setPreview(await runInSlices(work, options));
    });
    return () => stopper.abort();
  }, [store, input, language, run]);

  return { preview, fraction };
}
