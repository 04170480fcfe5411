import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Change, ChangeLocation } from '../../services/changes/changeTypes';
import { formatJsonPath } from '../../services/changes/formatJsonPath';
import { useColors } from '../theme/ThemeContext';
import { RADIUS, SPACING, TONE_COLORS } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ROW_PADDING } from '../ui/Row';

const OFFSET_DIGIT_COUNT = 4;
const EMPTY_LINE_LABEL = '(empty line)';

function formatLocation(location: ChangeLocation): string {
  switch (location.kind) {
    case 'path':
      return formatJsonPath(location.path);
    case 'line':
      return `Line ${location.lineNumber}`;
    case 'offset':
      return `Offset ${location.offset.toString(16).toUpperCase().padStart(OFFSET_DIGIT_COUNT, '0')}`;
  }
}

function describeChange({ type, location, previousExcerpt, excerpt }: Change): string {
  const values = type === 'changed' ? `from ${previousExcerpt} to ${excerpt}` : (excerpt ?? previousExcerpt);
  return `${formatLocation(location)} ${type} ${values}`;
}

function Excerpt({
  text,
  tone,
}: {
  text: string;
  tone: 'neutral' | 'accent' | 'success' | 'error';
}): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.excerpt, { backgroundColor }]}>
      <AppText variant={tone === 'accent' ? 'monoStrong' : 'mono'} color={foreground}>
        {text === '' ? EMPTY_LINE_LABEL : text}
      </AppText>
    </View>
  );
}

export function ChangeRow({ change }: { change: Change }): ReactNode {
  const { type, location, previousExcerpt, excerpt, delta } = change;
  const isChanged = type === 'changed';
  return (
    <View accessible role="group" aria-label={describeChange(change)} style={styles.row}>
      <View style={styles.titleLine}>
        <AppText
          variant="mono"
          color={location.kind === 'path' ? 'jsonKey' : 'textSecondary'}
          numberOfLines={3}
          style={styles.location}
        >
          {formatLocation(location)}
        </AppText>
        {type === 'added' && <Badge label="Added" tone="success" />}
        {type === 'removed' && <Badge label="Removed" tone="error" />}
        {delta !== undefined && (
          <AppText variant="label" color="textSecondary" isTabular>
            {delta}
          </AppText>
        )}
      </View>
      <View style={styles.values}>
        {previousExcerpt !== undefined && (
          <Excerpt text={previousExcerpt} tone={isChanged ? 'neutral' : 'error'} />
        )}
        {excerpt !== undefined && (
          <View style={styles.newValue}>
            {isChanged && <Icon name="arrow-forward" size={14} />}
            <Excerpt text={excerpt} tone={isChanged ? 'accent' : 'success'} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  location: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  newValue: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  excerpt: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
});
