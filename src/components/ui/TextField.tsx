import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage, type FieldMessages } from './FieldMessage';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends AppTextInputProps, FieldMessages {
  icon?: IconName;
  /** Controls inside the frame, after the input. */
  accessory?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A framed text input that stands alone, as a search or filter field does. */
export function TextField({
  icon,
  accessory,
  error,
  warning,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        {icon && <Icon name={icon} />}
        <AppTextInput
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldMessage error={error} warning={warning} hint={hint} style={styles.message} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.error },
  input: { flex: 1 },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
  message: { paddingHorizontal: SPACING.xs },
}));
