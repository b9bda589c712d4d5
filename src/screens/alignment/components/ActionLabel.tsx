import type {ReactElement} from 'react';
import {AppText} from '../../../components/ui';

/** Names what pressing a row does, at its trailing edge. */
export function ActionLabel({text}: {text: string}): ReactElement {
  return (
    <AppText variant="label" color="accent">
      {text}
    </AppText>
  );
}
