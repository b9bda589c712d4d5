import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {OverlayFrame, type OverlayContent} from './OverlayFrame';

interface OverlayRegistry {
  /** Adds an overlay on top of the others, or updates the one that has `key`. */
  show(key: number, content: OverlayContent): void;
  /** Starts the exit animation. The overlay keeps its last content until that ends. */
  hide(key: number): void;
  remove(key: number): void;
}

interface OverlayEntry {
  key: number;
  content: OverlayContent;
  isOpen: boolean;
}

const OverlayContext = createContext<OverlayRegistry | null>(null);

let nextOverlayKey = 0;

export function createOverlayKey(): number {
  return nextOverlayKey++;
}

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayContext);
  if (!registry) {
    throw new Error('Sheets and dialogs must be rendered inside an OverlayHost.');
  }
  return registry;
}

interface OverlayHostProps {
  children: ReactNode;
  /** False while another screen covers this one, which then handles Android back itself. */
  isFocused?: boolean;
  /** Called when the first overlay opens and when the last one closes. */
  onOpenChange?: (hasOpenOverlay: boolean) => void;
}

/**
 * Draws a screen's sheets and dialogs above it as ordinary views. iOS drops a native modal that is
 * presented while another is closing; views can be stacked, chained or followed by a native picker
 * at any time.
 */
export function OverlayHost({
  children,
  isFocused = true,
  onOpenChange,
}: OverlayHostProps): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      show: (key, content) =>
        setEntries(current =>
          current.some(entry => entry.key === key)
            ? current.map(entry => (entry.key === key ? {key, content, isOpen: true} : entry))
            : [...current, {key, content, isOpen: true}],
        ),
      hide: key =>
        setEntries(current =>
          current.map(entry => (entry.key === key ? {...entry, isOpen: false} : entry)),
        ),
      remove: key => setEntries(current => current.filter(entry => entry.key !== key)),
    }),
    [],
  );

  const topEntry = entries.filter(entry => entry.isOpen).at(-1);
  const closeTopEntry = topEntry?.content.onClose;
  const hasOpenOverlay = topEntry !== undefined;

  useEffect(() => {
    onOpenChange?.(hasOpenOverlay);
  }, [onOpenChange, hasOpenOverlay]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !closeTopEntry) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeTopEntry();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, closeTopEntry]);

  return (
    <OverlayContext value={registry}>
      <View style={styles.fill}>
        <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {entries.map(entry => (
          <OverlayFrame
            key={entry.key}
            entryKey={entry.key}
            content={entry.content}
            isOpen={entry.isOpen}
            isOnTop={entry === topEntry}
            onExited={registry.remove}
          />
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
