import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Shield } from '../components/common/Shield';
import { createRequiredContext } from './requiredContext';

export const OVERLAY_FADE_MS = 180;

/** Shows a sheet or a dialog, and resolves to what it closes with: undefined when it is dismissed. */
type Present = <Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface Layer {
  key: number;
  content: ReactNode;
  leaving: boolean;
  dismiss(): void;
}

const [PresentContext, usePresent] =
  createRequiredContext<Present>('OverlayProvider');
const [LayerContext, useLayer] =
  createRequiredContext<Layer>('OverlayProvider');

const [CoveredContext, useHasOverlay] =
  createRequiredContext<boolean>('OverlayProvider');

export { useHasOverlay, useLayer, usePresent };

/**
 * Overlays are plain views above the app. iOS shows one native modal at a time,
 * so with those a dialog or the share sheet could not open over a sheet.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const lastKey = useRef(0);

  const present = useCallback<Present>(
    render =>
      new Promise(resolve => {
        const key = ++lastKey.current;
        const close: Parameters<typeof render>[0] = result => {
          setLayers(all =>
            all.map(layer =>
              layer.key === key ? { ...layer, leaving: true } : layer,
            ),
          );
          setTimeout(
            () => setLayers(all => all.filter(layer => layer.key !== key)),
            OVERLAY_FADE_MS,
          );
          resolve(result);
        };
        const layer = {
          key,
          content: render(close),
          leaving: false,
          dismiss: () => close(),
        };
        Keyboard.dismiss();
        setLayers(all => [...all, layer]);
      }),
    [],
  );

  const top = layers.filter(layer => !layer.leaving).pop();
  return (
    <PresentContext value={present}>
      <Shield raised={!!top} style={styles.app}>
        <CoveredContext value={!!top}>{children}</CoveredContext>
      </Shield>
      {layers.map(layer => (
        <Shield
          key={layer.key}
          raised={layer !== top}
          style={StyleSheet.absoluteFill}
        >
          <LayerContext value={layer}>{layer.content}</LayerContext>
        </Shield>
      ))}
    </PresentContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
