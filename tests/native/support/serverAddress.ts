/** The address that the app is built with. The radio passes its requests to the test's own server. */
export const SERVER_ADDRESS = 'https://registry.test';
