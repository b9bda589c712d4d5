import type {Language} from '../../types/api';
import type {Settings} from '../../types/entities';
import type {RootState} from '../rootReducer';

const NO_CODES: string[] = [];

export const selectSettings = (state: RootState): Settings => state.settings.values;

/** The chosen language, else that of the device. */
export const selectLanguage = (state: RootState): Language =>
  state.settings.values.language ?? state.settings.deviceLanguage;

/** The codes that the user saved most recently, newest first. */
export const selectRecentChoices = (state: RootState, catalogId: string): string[] =>
  state.settings.recentChoices[catalogId] ?? NO_CODES;
