import type { BranchPath, TopicSortOrder } from '../../types/topics';
import { NameOrder } from './NameOrder';
import {
  createTopicNode,
  getBranchMessageCount,
  getBranchTopicCount,
  getLatestBranchNode,
  getRecency,
  type TopicNode,
} from './topicNode';
import { findLevelEnd, isInBranch } from './topicPaths';

/** Returns the levels that `firstPath` and `secondPath` share, given that they share those up to `sharedEnd`. */
function getSharedPath(firstPath: string, secondPath: string, sharedEnd: number): string {
  let end = sharedEnd;
  while (end < firstPath.length && end < secondPath.length) {
    const levelEnd = findLevelEnd(firstPath, end + 1);
    const secondLevel = secondPath.slice(end, findLevelEnd(secondPath, end + 1));
    if (firstPath.slice(end, levelEnd) !== secondLevel) break;
    end = levelEnd;
  }
  return firstPath.slice(0, end);
}

function getRankScore(node: TopicNode | undefined, sortOrder: TopicSortOrder): number {
  if (node === undefined) return 0;
  return sortOrder === 'busiest' ? getBranchMessageCount(node) : getRecency(getLatestBranchNode(node));
}

/**
 * A radix tree over topic levels. A run of levels without a message or a fork has no nodes, so there
 * are at most two nodes per topic, whether it has 2 levels or 10,000.
 */
export class TopicHierarchy {
  readonly root = createTopicNode('');

  /** Returns the node at `path` or, when `path` is a level without a node, the first node below it. */
  findNode(path: BranchPath): TopicNode | undefined {
    if (path === null) return this.root;
    let node: TopicNode | undefined = this.root;
    do {
      node = node.children?.get(this.getChildKey(node, path));
    } while (node !== undefined && node.path.length < path.length);
    return node !== undefined && isInBranch(node.path, path) ? node : undefined;
  }

  /** Returns the node at exactly `path`, and creates it if needed. */
  insertNode(path: string): TopicNode {
    let parent = this.root;
    let levelStart = 0;
    while (levelStart <= path.length) {
      const levelEnd = findLevelEnd(path, levelStart);
      const childKey = path.slice(levelStart, levelEnd);
      let child = parent.children?.get(childKey);
      if (child === undefined) {
        child = createTopicNode(path);
        this.attachChild(parent, childKey, child);
        parent.nameOrder?.addSegment(childKey);
        return child;
      }
      if (child.path.length > levelEnd && !isInBranch(path, child.path)) {
        child = this.insertFork(parent, childKey, child, getSharedPath(path, child.path, levelEnd));
      }
      parent = child;
      levelStart = child.path.length + 1;
    }
    return parent;
  }

  /** Removes `emptyNode`, which has no message, and then its parent, unless they are forks. */
  pruneNode(emptyNode: TopicNode): void {
    let node = emptyNode;
    while (node.parent !== undefined && node.storedMessageCount === 0 && (node.children?.size ?? 0) < 2) {
      const { parent } = node;
      const childKey = this.getChildKey(parent, node.path);
      const onlyChild = node.children?.values().next().value;
      if (onlyChild === undefined) {
        parent.children?.delete(childKey);
        parent.nameOrder?.removeSegment(childKey);
      } else {
        this.attachChild(parent, childKey, onlyChild);
      }
      node = parent;
    }
  }

  getChildPaths(path: BranchPath, sortOrder: TopicSortOrder): readonly string[] {
    const node = this.findNode(path);
    if (node === undefined) return [];
    if (path !== null && node.path !== path) {
      return [node.path.slice(0, findLevelEnd(node.path, path.length + 1))];
    }
    node.nameOrder ??= new NameOrder(path === null ? '' : `${path}/`, node.children?.keys() ?? []);
    const pathsByName = node.nameOrder.getPaths();
    return sortOrder === 'name' ? pathsByName : this.rankChildren(node, pathsByName, sortOrder);
  }

  /** Sorts by descending score. Packing score and index into one number lets the engine sort natively. */
  private rankChildren(node: TopicNode, pathsByName: readonly string[], sortOrder: TopicSortOrder): string[] {
    const childCount = pathsByName.length;
    const levelStart = this.getChildLevelStart(node);
    const ranks = new Float64Array(childCount);
    pathsByName.forEach((childPath, index) => {
      const score = getRankScore(node.children?.get(childPath.slice(levelStart)), sortOrder);
      ranks[index] = score * childCount + (childCount - 1 - index);
    });
    return Array.from(ranks.sort().reverse(), (rank) => pathsByName[childCount - 1 - (rank % childCount)]);
  }

  private insertFork(parent: TopicNode, childKey: string, child: TopicNode, forkPath: string): TopicNode {
    const fork = createTopicNode(forkPath);
    fork.descendantTopicCount = getBranchTopicCount(child);
    fork.descendantMessageCount = getBranchMessageCount(child);
    fork.latestDescendant = getLatestBranchNode(child);
    this.attachChild(parent, childKey, fork);
    this.attachChild(fork, this.getChildKey(fork, child.path), child);
    return fork;
  }

  private attachChild(parent: TopicNode, childKey: string, child: TopicNode): void {
    parent.children ??= new Map();
    parent.children.set(childKey, child);
    child.parent = parent;
  }

  private getChildLevelStart(node: TopicNode): number {
    return node === this.root ? 0 : node.path.length + 1;
  }

  private getChildKey(node: TopicNode, descendantPath: string): string {
    const levelStart = this.getChildLevelStart(node);
    return descendantPath.slice(levelStart, findLevelEnd(descendantPath, levelStart));
  }
}
