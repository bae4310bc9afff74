import { accountsApi, type AccountsApi } from './accountsApi';
import { changesApi, type ChangesApi } from './changesApi';
import { masterApi, type MasterApi } from './masterApi';
import { createTransport, type TransportOptions } from './transport';
import { uploadsApi, type UploadsApi } from './uploadsApi';

/** The backend. No call throws: whatever goes wrong is a `FailedReply`. */
export type Api = AccountsApi & ChangesApi & MasterApi & UploadsApi;

export function createHttpApi(options: TransportOptions): Api {
  const send = createTransport(options);
  return { ...accountsApi(send), ...changesApi(send), ...masterApi(send), ...uploadsApi(send) };
}
