export const sitePicker = {
  title: 'Choose your site',
  sites: 'Sites',
  closed: (name: string): string => `The office has closed ${name}. Choose another site. Saved records keep theirs.`,
  downloading: 'Downloading sites and lists…',
  notDownloaded: 'The sites and lists have not been downloaded. Connect to the internet and try again.',
  noOpenSite: 'The office has no open site, so no new patient can be registered. Saved records still upload.',
};
