import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useRun } from '../../hooks/useRun';
import { CARD_PIXELS } from '../../notebook/cards/cards';
import { prepareImages } from '../../services/quoteImages';
import { Cancelled } from '../../utils/work';

const nextFrame = () => new Promise(done => requestAnimationFrame(done));

/** Only a view on screen can be captured, so sharing turns the preview through every card. */
export function useCardSharing(count: number) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const run = useRun();
  const cardRef = useRef<View>(null);
  const [shown, setShown] = useState<{ index: number; onDrawn?(): void }>({
    index: 0,
  });
  const turnTo = (index: number) => setShown({ index });

  useEffect(() => {
    // One frame mounts the lines, one measures them, and one scales any that came out too wide.
    nextFrame().then(nextFrame).then(nextFrame).then(shown.onDrawn);
  }, [shown]);

  async function draw(index: number) {
    const card = cardRef.current;
    if (!card) {
      throw new Cancelled();
    }
    await new Promise<void>(onDrawn => setShown({ index, onDrawn }));
    return platform.viewCapture.capturePng(card, CARD_PIXELS);
  }

  async function share() {
    const send = await run(
      options => prepareImages(platform, count, draw, options),
      { title: t('image.preparing', { count }), stoppable: count > 1 },
    );
    turnTo(shown.index);
    if (send) {
      await run(send);
    }
  }

  // Another style may need fewer cards.
  return { cardRef, index: Math.min(shown.index, count - 1), turnTo, share };
}
