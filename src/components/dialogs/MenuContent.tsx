import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ROW_MIN_HEIGHT, ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  /** A mark after the label, such as a badge. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  /** Set on every item of a menu that picks one value. */
  isSelected?: boolean;
  onPress: () => void;
}

export function MenuContent({ items, onClose }: { items: MenuItem[]; onClose: () => void }): ReactNode {
  return (
    <Section>
      {items.map((item, index) => (
        <Touchable
          key={index}
          role={item.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={item.isSelected}
          feedback="highlight"
          onPress={() => {
            onClose();
            item.onPress();
          }}
          style={styles.item}
        >
          {item.icon && <Icon name={item.icon} color={item.isDestructive ? 'error' : 'accent'} />}
          <View style={styles.labels}>
            <AppText color={item.isDestructive ? 'error' : 'text'}>{item.label}</AppText>
            {item.detail !== undefined && <AppText variant="secondary">{item.detail}</AppText>}
          </View>
          {item.accessory}
          {item.isSelected && <Icon name="checkmark" color="accent" />}
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
