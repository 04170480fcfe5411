import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseColor } from '../../../services/zigbee2mqtt/color';
import { getMember, getObject } from '../../../services/zigbee2mqtt/jsonPayload';
import { getSliderRange } from '../../../services/zigbee2mqtt/numericRange';
import type { CompositeControl, Control, JsonObject } from '../../../types/zigbee2mqtt';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { getControlLabel, getQualifiedLabel } from '../deviceText';
import { formatOption, formatValue, UNKNOWN_VALUE_TEXT } from '../formatValue';
import type { ControlBinding } from '../useControlBinding';
import { BinaryInput, isBinaryValueKnown } from './BinaryInput';
import { ColorInput, ColorSwatch } from './ColorInput';
import { CommandButtons } from './CommandButtons';
import { ControlLayout } from './ControlLayout';
import { EnumPicker } from './EnumPicker';
import type { InputProps } from './inputProps';
import { NumericSlider } from './NumericSlider';
import { OptionChips } from './OptionChips';
import { SetpointStepper } from './SetpointStepper';
import { TypedInput } from './TypedInput';

interface ControlRowProps {
  control: Control;
  binding: ControlBinding;
  /** Adds the endpoint and the description, for a section of less common controls. */
  isDetailed: boolean;
  /** Set on a field of a composite, which is sent with its parent. */
  isField?: boolean;
}

/** Edits a draft and sends it whole, since a device may reject a composite that lacks a field. */
function CompositeFields({
  control,
  label,
  binding,
  isField,
}: InputProps<CompositeControl> & { isField: boolean }): ReactNode {
  const [draft, setDraft] = useState<JsonObject>();
  const values = draft ?? getObject(binding.value);

  function sendDraft(): void {
    const entries = control.fields
      .filter(({ isSettable, property }) => isSettable && getMember(values, property) !== undefined)
      .map(({ property }) => [property, values[property]]);
    binding.onChange(Object.fromEntries(entries));
    setDraft(undefined);
  }

  return (
    <View style={styles.fields}>
      <Section>
        {control.fields.map((field, index) => (
          <ControlRow
            key={index}
            control={control.isSettable ? field : { ...field, isSettable: false }}
            isDetailed={false}
            isField
            binding={{
              value: getMember(values, field.property) ?? undefined,
              isPending: false,
              isDisabled: binding.isDisabled,
              onChange: (value) =>
                (isField ? binding.onChange : setDraft)({ ...values, [field.property]: value }),
            }}
          />
        ))}
        {draft && (
          <View style={styles.draftButtons}>
            <Button
              label="Discard"
              variant="neutral"
              onPress={() => setDraft(undefined)}
              style={styles.draftButton}
            />
            <Button
              label="Send"
              aria-label={`Send ${label}`}
              disabled={binding.isDisabled}
              onPress={sendDraft}
              style={styles.draftButton}
            />
          </View>
        )}
      </Section>
    </View>
  );
}

/** Returns the parts of a settable control: one beside its label and one below it. */
function renderInputs(
  control: Exclude<Control, CompositeControl>,
  binding: ControlBinding,
): { trailing?: ReactNode; below?: ReactNode } {
  const props = { label: getQualifiedLabel(control), binding };
  switch (control.kind) {
    case 'binary': {
      const input = <BinaryInput control={control} {...props} />;
      if (!control.isReported || isBinaryValueKnown({ control, binding })) return { trailing: input };
      return {
        trailing: (
          <View style={styles.unknownValue}>
            <AppText color="textSecondary">{UNKNOWN_VALUE_TEXT}</AppText>
            {input}
          </View>
        ),
      };
    }
    case 'enum':
      if (control.role === 'coverMotion') return { below: <CommandButtons control={control} {...props} /> };
      return { trailing: <EnumPicker control={control} {...props} /> };
    case 'numeric': {
      const presets = control.presets.map(({ name, value }) => ({ label: formatOption(name), value }));
      const hasStepper = control.role === 'setpoint' && binding.value !== undefined;
      // The slider reads in percent or kelvins, so a typed raw number would not match it.
      const isShownInOtherUnit =
        (control.role === 'brightness' || control.unit === 'mired') && getSliderRange(control) !== undefined;
      return {
        trailing: !isShownInOtherUnit && <TypedInput control={control} {...props} />,
        below: (
          <>
            {hasStepper ? (
              <SetpointStepper control={control} {...props} />
            ) : (
              <NumericSlider control={control} {...props} />
            )}
            {presets.length > 0 && (
              <OptionChips label={`${props.label} presets`} options={presets} binding={binding} />
            )}
          </>
        ),
      };
    }
    case 'color': {
      const color = parseColor(control, binding.value);
      return {
        trailing: color && <ColorSwatch color={color} />,
        below: <ColorInput control={control} {...props} />,
      };
    }
    default:
      return { trailing: <TypedInput control={control} {...props} /> };
  }
}

export function ControlRow({ control, binding, isDetailed, isField = false }: ControlRowProps): ReactNode {
  const layoutProps = {
    label: isDetailed ? getQualifiedLabel(control) : getControlLabel(control),
    detail: isDetailed ? control.description : undefined,
    isPending: binding.isPending,
  };

  if (control.kind === 'composite') {
    return (
      <ControlLayout {...layoutProps}>
        <CompositeFields
          control={control}
          label={getQualifiedLabel(control)}
          binding={binding}
          isField={isField}
        />
      </ControlLayout>
    );
  }
  if (!control.isSettable) {
    const value = (
      <AppText
        variant={control.kind === 'raw' ? 'mono' : 'body'}
        color="textSecondary"
        isTabular
        numberOfLines={6}
        style={styles.value}
      >
        {formatValue(control, binding.value)}
      </AppText>
    );
    return <ControlLayout {...layoutProps} trailing={value} />;
  }
  const { trailing, below } = renderInputs(control, binding);
  return (
    <ControlLayout {...layoutProps} trailing={trailing}>
      {below}
    </ControlLayout>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, paddingVertical: SPACING.xs },
  unknownValue: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  fields: { marginBottom: 10 },
  draftButtons: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  draftButton: { flex: 1 },
});
