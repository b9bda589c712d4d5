import {createAction, SHOULD_AUTOBATCH, type UnknownAction} from '@reduxjs/toolkit';
import {applyChanges, emptyTables, type RowChange, type Tables} from '../../storage/tables';
import {signedIn, signedOut} from '../auth/slice';

/** Dispatched only after the changes are in storage. */
export const changesStored = createAction(
  'entities/changesStored',
  (changes: RowChange[], isBatched: boolean) => ({
    payload: changes,
    meta: {[SHOULD_AUTOBATCH]: isBatched},
  }),
);

/** A plain reducer, because Immer would walk and freeze thousands of records. */
export function entitiesReducer(tables: Tables = emptyTables, action: UnknownAction): Tables {
  if (changesStored.match(action)) {
    return applyChanges(tables, action.payload);
  }
  if (signedIn.match(action)) {
    return action.payload.tables;
  }
  return signedOut.match(action) ? emptyTables : tables;
}
