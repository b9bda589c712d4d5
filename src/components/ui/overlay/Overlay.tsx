import {useLayoutEffect, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import type {OverlayContent} from './OverlayFrame';
import {createOverlayKey, useOverlayRegistry} from './OverlayHost';

/**
 * Renders `children` in the screen's `OverlayHost`. They mount anew each time the overlay opens,
 * and see the host's React context, not that of providers inside the screen.
 */
export function Overlay({
  visible,
  ...content
}: OverlayContent & {visible: boolean}): ReactElement | null {
  return visible ? <OpenOverlay {...content} /> : null;
}

function OpenOverlay(content: OverlayContent): null {
  const registry = useOverlayRegistry();
  const [key] = useState(createOverlayKey);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => registry.hide(key);
  }, [registry, key]);

  useLayoutEffect(() => registry.show(key, content), [registry, key, content]);

  return null;
}
