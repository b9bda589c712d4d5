import type {KeyValueStorage} from '../platform/services';
import type {Session} from '../types/api';

// The tokens and their user share one key, so that they cannot disagree after a crash.
const SESSION_KEY = 'tramo/session';

/** Null when nobody is signed in or the value is corrupt. Rejects when the read fails. */
export async function readSession(storage: KeyValueStorage): Promise<Session | null> {
  const json = await storage.getItem(SESSION_KEY);
  try {
    return json === null ? null : (JSON.parse(json) as Session);
  } catch {
    return null;
  }
}

export function writeSession(storage: KeyValueStorage, session: Session): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
