import type {Credentials} from './account';

export const testPassword = 'route-15-upkeep';

export interface TeamLogins {
  admin: Credentials;
  supervisor: Credentials;
  agent: Credentials;
  secondAgent: Credentials;
}

/** Logins of the sample team. Tests pass a unique `domain`, so that each has its own accounts. */
export function createTestLogins(domain = 'tramo.example'): TeamLogins {
  const createLogin = (mailbox: string, displayName: string): Credentials => ({
    email: `${mailbox}@${domain}`,
    password: testPassword,
    displayName,
  });
  return {
    admin: createLogin('admin', 'Lucía Herrera'),
    supervisor: createLogin('supervisor', 'Andrés Molina'),
    agent: createLogin('agent', 'Mateo Ruiz'),
    secondAgent: createLogin('agent2', 'Daniela Ortega'),
  };
}
