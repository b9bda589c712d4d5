import {createContext, useContext, type ComponentRef, type ReactElement, type Ref} from 'react';
import type {Text} from 'react-native';
import {AppText, type AppTextProps} from '../AppText';

export const OverlayTitleRefContext = createContext<Ref<ComponentRef<typeof Text>>>(null);

/** A heading. Inside an overlay, it receives the screen reader's focus when the overlay opens. */
export function OverlayTitle(props: AppTextProps): ReactElement {
  const ref = useContext(OverlayTitleRefContext);
  return <AppText ref={ref} role="heading" {...props} />;
}
