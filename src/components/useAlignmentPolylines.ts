import {useMemo} from 'react';
import type {MapPolyline} from '../platform';
import {selectAlignment, useAppSelector} from '../redux';
import {useTheme} from '../theme';

/** Returns the project's alignment for a `MapView`, or no polyline when it has none. */
export function useAlignmentPolylines(projectId: string): MapPolyline[] {
  const color = useTheme().tones.info.solid;
  const outline = useAppSelector(state => selectAlignment(state, projectId)?.summary.outline);
  return useMemo(
    () => (outline ? [{id: 'alignment', positions: outline, color, width: 5}] : []),
    [outline, color],
  );
}
