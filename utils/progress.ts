/** Hears the share of a long job that is done, from 0 to 1. */
export type Progress = (share: number) => void;

export const unheard: Progress = () => undefined;

/** For a step that takes the job from one share to another. */
export function partOf(progress: Progress, from: number, to: number): Progress {
  return (share) => progress(from + share * (to - from));
}
