import { useSolutionCacheSync } from '../data/solutionCache';

/** A separate component, so that changes to History do not re-render the navigator. */
export function SolutionCacheSync() {
  useSolutionCacheSync();
  return null;
}
