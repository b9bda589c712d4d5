import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../types/api';
import type {Settings} from '../../types/entities';
import {signedOut} from '../auth/slice';

const MAX_RECENT_CHOICE_COUNT = 5;

export interface SettingsState {
  values: Settings;
  deviceLanguage: Language;
  /** Codes by catalog id, newest first. */
  recentChoices: Record<string, string[]>;
}

const initialState: SettingsState = {
  values: {language: null, photoQuality: 'high', isWifiOnly: false, hasSeenPrivacyNotice: false},
  deviceLanguage: 'en',
  recentChoices: {},
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, action.payload);
    },
    deviceLocaleRead(state, action: PayloadAction<string>) {
      state.deviceLanguage = /^es\b/i.test(action.payload) ? 'es' : 'en';
    },
    choicesUsed(state, action: PayloadAction<{catalogId: string; codes: string[]}[]>) {
      for (const {catalogId, codes} of action.payload) {
        const recentCodes = new Set([...codes, ...(state.recentChoices[catalogId] ?? [])]);
        state.recentChoices[catalogId] = [...recentCodes].slice(0, MAX_RECENT_CHOICE_COUNT);
      }
    },
  },
  extraReducers: builder => {
    // The next user of the device must see the privacy notice too.
    builder.addCase(signedOut, state => {
      state.values.hasSeenPrivacyNotice = false;
      state.recentChoices = {};
    });
  },
});

export const {settingsChanged, deviceLocaleRead, choicesUsed} = settingsSlice.actions;
