import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card, Divider } from './Card';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.caption}>
      {children}
    </AppText>
  );
}

/** A titled card with a divider between its direct children. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="secondary" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
});
