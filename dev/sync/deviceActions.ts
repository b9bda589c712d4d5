import {clearPhotoCache, selectIsOnline, signIn, signOut, syncNow} from '../../src/redux';
import type {Action} from './simulation';

/** A device is online about two thirds of the time. */
export const changeNetwork: Action = async ({random}, {app}) => {
  app.device.network.setStatus({
    isConnected: !selectIsOnline(app.state) || random.pickItem([true, false]),
  });
  return true;
};

/** Kills the process in the middle of whatever it is doing. */
export const restartApp: Action = async ({faults}, actor) => {
  faults.counts.restart++;
  actor.openForm = undefined;
  await actor.app.launch();
  return true;
};

export const setWrongClock: Action = async ({faults, random}, {app}) => {
  faults.counts.wrongClock++;
  app.clock.setTime(
    random.pickItem([Date.UTC(2001, 0), Date.UTC(2035, 0), Date.now() - 3_600_000]),
  );
  return true;
};

export const requestSync: Action = async (_simulation, {app}) => {
  void app.dispatch(syncNow());
  return true;
};

export const clearCache: Action = async (_simulation, {app}) => {
  await app.dispatch(clearPhotoCache());
  return true;
};

export const signUserOut: Action = async (_simulation, {app}) => {
  await app.dispatch(signOut());
  return true;
};

export const signUserIn: Action = async (_simulation, {app, account: {email, password}}) => {
  app.device.network.setStatus({isConnected: true});
  await app.dispatch(signIn({email, password}));
  return true;
};
