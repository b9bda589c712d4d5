import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Tables} from '../../storage/tables';
import type {User} from '../../types/api';

export type AuthStatus = 'loading' | 'loadFailed' | 'signedOut' | 'signedIn';
export type SignOutReason = 'sessionExpired' | 'accountDeleted' | null;

export interface AuthState {
  status: AuthStatus;
  user: User | null;
  signOutReason: SignOutReason;
  /** Of the account whose session expired. Only that account can send its pending work. */
  expiredEmail?: string;
}

const initialState: AuthState = {status: 'loading', user: null, signOutReason: null};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    loadStarted: () => initialState,
    loadFailed: () => ({...initialState, status: 'loadFailed' as const}),
    signedIn: (_state, action: PayloadAction<{user: User; tables: Tables}>) => ({
      ...initialState,
      status: 'signedIn' as const,
      user: action.payload.user,
    }),
    signedOut: (state, action: PayloadAction<SignOutReason>) => ({
      status: 'signedOut' as const,
      user: null,
      signOutReason: action.payload,
      expiredEmail: action.payload === 'sessionExpired' ? state.user?.email : undefined,
    }),
    profileReceived(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
});

export const {loadStarted, loadFailed, signedIn, signedOut, profileReceived} = authSlice.actions;
