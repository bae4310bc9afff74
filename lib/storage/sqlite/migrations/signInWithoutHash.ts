import type { Migration } from '../migrate';

// Every sign-in that kept a hash has left the row `knownAccounts`, also if the hash was forgotten later.
export const signInWithoutHash: Migration = `
  INSERT INTO stored_values
    SELECT 'signInWithoutHash', json_quote(value ->> 'signInId') FROM stored_values
    WHERE key = 'session' AND json_valid(value) AND NOT EXISTS (SELECT 1 FROM stored_values WHERE key = 'knownAccounts');
`;
