import type {Settings} from '../../types/entities';
import type {AppThunk} from '../thunk';
import {settingsChanged} from './slice';

/** The sync engine passes a changed language on to the server, which uses it for mail. */
export function updateSettings(changes: Partial<Settings>): AppThunk<void> {
  return dispatch => {
    dispatch(settingsChanged(changes));
  };
}
