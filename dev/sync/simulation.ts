import type {RecordForm} from '../../src/types/entities';
import type {Account} from '../seed/account';
import type {Random} from '../seed/random';
import type {Team} from '../seed/team';
import type {TestApp} from '../testing/TestApp';
import type {FaultInjector} from './faults';
import type {History} from './history';

/** A user at one device. */
export interface Actor {
  name: string;
  account: Account;
  app: TestApp;
  /** No other device writes the records of this user, so none of them may ever conflict. */
  isOnlyDevice: boolean;
  /** Stays open while the other devices and the sync continue. */
  openForm?: RecordForm;
}

/** The state of one simulation run. */
export interface Simulation {
  team: Team;
  projectId: string;
  templateId: string;
  catalogId: string;
  actors: Actor[];
  random: Random;
  faults: FaultInjector;
  history: History;
}

/** Resolves to false when the actor has nothing to apply the action to. */
export type Action = (simulation: Simulation, actor: Actor) => Promise<boolean>;
