import type { ReactNode } from 'react';
import { type FieldPath, type FieldPathByValue, useController } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { Row } from '../ui/Row';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { TextFieldRow, type TextFieldRowProps } from '../ui/TextFieldRow';
import { Toggle } from '../ui/Toggle';

type TextFieldName = FieldPathByValue<BrokerFormValues, string>;
type ToggleFieldName = FieldPathByValue<BrokerFormValues, boolean>;

interface FormTextRowProps extends Omit<TextFieldRowProps, 'value' | 'error' | 'warning'> {
  name: TextFieldName;
  /** Fields whose rules read this one, and are checked again when it changes. */
  dependentFields?: FieldPath<BrokerFormValues>[];
  getWarning?: (text: string) => string | undefined;
}

/** A text field of the broker form. `onChangeText` runs after the form has taken the text. */
export function FormTextRow({
  name,
  dependentFields,
  getWarning,
  onChangeText,
  ...rowProps
}: FormTextRowProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<BrokerFormValues, TextFieldName>({ name, rules: { deps: dependentFields } });

  return (
    <TextFieldRow
      {...rowProps}
      ref={ref}
      value={value}
      error={error?.message}
      warning={getWarning?.(value)}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        rowProps.onBlur?.(event);
        onBlur();
      }}
    />
  );
}

export function FormToggleRow({
  name,
  label,
  detail,
}: {
  name: ToggleFieldName;
  label: string;
  detail?: string;
}): ReactNode {
  const {
    field: { value, onChange },
  } = useController<BrokerFormValues, ToggleFieldName>({ name });

  return (
    <Row label={label} detail={detail}>
      <Toggle label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}

interface FormChoiceRowProps {
  name: 'mqttVersion' | 'will.qos';
  label: string;
  options: readonly SegmentOption<string | number>[];
  dependentFields?: FieldPath<BrokerFormValues>[];
}

export function FormChoiceRow({ name, label, options, dependentFields }: FormChoiceRowProps): ReactNode {
  const {
    field: { value, onChange },
  } = useController<BrokerFormValues, typeof name>({ name, rules: { deps: dependentFields } });

  return (
    <Row label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Row>
  );
}
