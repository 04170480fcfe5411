import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface SidebarLinkProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  /** Text at the end of the title's line. */
  trailingText?: string;
  subtitle: string;
  /** An icon before `trailingText`. */
  accessory?: ReactNode;
  isSelected: boolean;
  /** Content below the subtitle. */
  children?: ReactNode;
}

export function SidebarLink({
  icon,
  iconColor,
  title,
  trailingText,
  subtitle,
  accessory,
  isSelected,
  children,
  ...touchableProps
}: SidebarLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback="highlight"
      aria-current={isSelected}
      style={[styles.link, isSelected && styles.selectedLink]}
      {...touchableProps}
    >
      <Icon name={icon} size={18} color={iconColor ?? (isSelected ? 'accent' : 'textSecondary')} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'accent' : 'text'}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.title}
          >
            {title}
          </AppText>
          {accessory}
          {trailingText !== undefined && (
            <AppText variant="secondary" isTabular>
              {trailingText}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {subtitle}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS.tile,
  },
  selectedLink: { backgroundColor: colors.accentBackground },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
