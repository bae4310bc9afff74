import { CodedError } from '@/utils/codedError';

export const IS_PREVIEW: boolean = false;

/** Set when the app is built. A release build sends patients over HTTPS or not at all. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  const allowed = __DEV__ ? /^https?:\/\/./i : /^https:\/\/./i;
  if (!allowed.test(address)) throw new CodedError('BuildError', 'bad_server_address');
  return address;
}
