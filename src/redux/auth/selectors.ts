import type {User} from '../../types/api';
import type {RootState} from '../rootReducer';
import type {AuthStatus, SignOutReason} from './slice';

export const selectAuthStatus = (state: RootState): AuthStatus => state.auth.status;
export const selectUser = (state: RootState): User | null => state.auth.user;
export const selectSignOutReason = (state: RootState): SignOutReason => state.auth.signOutReason;
export const selectExpiredEmail = (state: RootState): string | undefined => state.auth.expiredEmail;
