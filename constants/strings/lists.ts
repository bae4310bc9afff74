export const pullProgress = {
  downloading: (percent: number): string => `Downloading the lists… ${percent}%`,
  bar: 'Download of the lists',
};
