import type { BranchPath } from '../../types/topics';

/** Returns the index of the separator after the level that starts at `levelStart`, or `path.length`. */
export function findLevelEnd(path: string, levelStart: number): number {
  const separatorIndex = path.indexOf('/', levelStart);
  return separatorIndex === -1 ? path.length : separatorIndex;
}

export function getLastSegment(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): BranchPath {
  const separatorIndex = path.lastIndexOf('/');
  return separatorIndex === -1 ? null : path.slice(0, separatorIndex);
}

/** Returns true when `topic` is `branchPath` itself or lies below it. */
export function isInBranch(topic: string, branchPath: BranchPath): boolean {
  if (branchPath === null) return true;
  return (
    topic.startsWith(branchPath) && (topic.length === branchPath.length || topic[branchPath.length] === '/')
  );
}
