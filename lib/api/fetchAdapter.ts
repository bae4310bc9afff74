import axios, { type AxiosAdapter } from 'axios';

/**
 * On a phone `fetch` is Expo's, which can refuse a redirect. React Native's XMLHttpRequest always follows one, with
 * the password or the patients. axios's own adapter for `fetch` reports no progress there.
 */
export const fetchAdapter: AxiosAdapter = async (config) => {
  const response = await fetch(axios.getUri(config), {
    method: config.method,
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data,
    signal: config.signal as AbortSignal,
    redirect: 'manual',
  });
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let [data, loaded] = ['', 0];
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    data += decoder.decode(chunk.value, { stream: true });
    loaded += chunk.value.length;
    config.onDownloadProgress?.({ loaded, bytes: chunk.value.length, lengthComputable: false });
  }
  const { status, statusText, headers } = response;
  return { status, statusText, headers: Object.fromEntries(headers), data, config };
};
