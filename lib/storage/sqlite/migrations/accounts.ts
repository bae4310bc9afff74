import type { Migration } from '../migrate';

export const accounts: Migration = `
  INSERT INTO stored_values
    SELECT 'staffEmails', json_object(value ->> 'userId', value ->> 'email') FROM stored_values WHERE key = 'session';
`;
