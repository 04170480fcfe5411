import { Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatSegment } from '../../services/topics/formatTopic';
import { getLastSegment, getParentPath } from '../../services/topics/topicPaths';
import type { BranchPath } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

/** A topic may have thousands of levels. The earlier ones collapse into one chip. */
const MAX_LEVEL_COUNT = 12;
const MAX_CHIP_WIDTH = 200;

interface Crumb {
  path: BranchPath;
  label: string;
}

function getCrumbs(path: BranchPath): Crumb[] {
  const crumbs: Crumb[] = [];
  let levelPath = path;
  for (; levelPath !== null && crumbs.length < MAX_LEVEL_COUNT; levelPath = getParentPath(levelPath)) {
    crumbs.unshift({ path: levelPath, label: formatSegment(getLastSegment(levelPath)) });
  }
  if (levelPath !== null) crumbs.unshift({ path: levelPath, label: 'Earlier levels' });
  return [{ path: null, label: 'All topics' }, ...crumbs];
}

export function Breadcrumb({
  path,
  onOpenAncestor,
}: {
  path: BranchPath;
  onOpenAncestor: (path: BranchPath) => void;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const showCurrentLevel = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="navigation"
      aria-label="Topic levels"
      showsHorizontalScrollIndicator={false}
      onLayout={showCurrentLevel}
      onContentSizeChange={showCurrentLevel}
      contentContainerStyle={styles.crumbs}
    >
      {getCrumbs(path).map((crumb, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-forward" size={14} />}
          <Chip
            label={crumb.label}
            isSelected={crumb.path === path}
            aria-current={crumb.path === path}
            onPress={crumb.path === path ? undefined : () => onOpenAncestor(crumb.path)}
            style={styles.chip}
          />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  crumbs: { alignItems: 'center', gap: 2, paddingLeft: SPACING.lg },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
