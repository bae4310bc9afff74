import type { Migration } from '../migrate';

// A session that can't be read is dropped, so that it doesn't stop the upgrade.
export const accounts: Migration = `
  DELETE FROM stored_values WHERE key = 'session' AND NOT json_valid(value);

  INSERT INTO stored_values
    SELECT 'staffEmails', json_object(value ->> 'userId', value ->> 'email') FROM stored_values WHERE key = 'session';

  UPDATE stored_values SET key = 'signOutReason', value = json_quote('account_disabled')
    WHERE key = 'session' AND value ->> 'refusal' = 'account_disabled';

  UPDATE stored_values
    SET value = json_set(
      json_remove(value, '$.refusal'), '$.tokenRefused', json(iif(value ->> 'refusal' IS NULL, 'false', 'true')))
    WHERE key = 'session';
`;
