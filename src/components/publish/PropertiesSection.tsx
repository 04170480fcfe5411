import { type ReactNode, useState } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { DraftProblems } from '../../services/publishing/buildMessage';
import type { DraftProperties } from '../../types/templates';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, ROW_MIN_HEIGHT, ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';
import { TextFieldRow, type TextFieldRowProps } from '../ui/TextFieldRow';
import { Touchable } from '../ui/Touchable';
import { describeProblem } from './describeDraft';
import type { PublishFormValues } from './usePublishForm';

const TEXT_FIELD_NAMES = ['contentType', 'responseTopic', 'correlationData', 'messageExpirySec'] as const;

interface PropertiesSectionProps {
  control: Control<PublishFormValues>;
  properties: DraftProperties;
  problems: DraftProblems;
}

function PropertyRow({
  control,
  problems,
  name,
  ...rowProps
}: Omit<PropertiesSectionProps, 'properties'> &
  TextFieldRowProps & { name: (typeof TEXT_FIELD_NAMES)[number] }): ReactNode {
  const { value, onChange } = useController({ control, name: `properties.${name}` }).field;
  return (
    <TextFieldRow
      isStacked
      isMono
      value={value}
      onChangeText={onChange}
      error={describeProblem(problems[name])}
      {...rowProps}
    />
  );
}

function UserPropertyRow({
  control,
  index,
  onRemove,
}: Pick<PropertiesSectionProps, 'control'> & { index: number; onRemove: () => void }): ReactNode {
  const keyField = useController({ control, name: `properties.userProperties.${index}.key` }).field;
  const valueField = useController({ control, name: `properties.userProperties.${index}.value` }).field;
  const label = `User property ${index + 1}`;
  return (
    <View style={styles.userProperty}>
      <AppTextInput
        label={`${label} name`}
        placeholder="name"
        isMono
        value={keyField.value}
        onChangeText={keyField.onChange}
        style={styles.flexible}
      />
      <AppText variant="mono" color="textSecondary" aria-hidden>
        =
      </AppText>
      <AppTextInput
        label={`${label} value`}
        placeholder="value"
        isMono
        value={valueField.value}
        onChangeText={valueField.onChange}
        style={styles.flexible}
      />
      <IconButton
        icon="remove-circle-outline"
        label={`Remove user property ${index + 1}`}
        color="error"
        onPress={onRemove}
      />
    </View>
  );
}

/** The MQTT 5 properties. They are collapsed unless the user opens them or one has an error. */
export function PropertiesSection({ control, properties, problems }: PropertiesSectionProps): ReactNode {
  const [isOpened, setIsOpened] = useState(false);
  const userProperties = useFieldArray({ control, name: 'properties.userProperties' });
  const correlationMode = useController({ control, name: 'properties.correlationDataMode' }).field;
  const isHex = correlationMode.value === 'hex';
  const setCount =
    TEXT_FIELD_NAMES.filter((name) => properties[name] !== '').length + userProperties.fields.length;
  const isExpanded =
    isOpened || [...TEXT_FIELD_NAMES, 'userProperties' as const].some((name) => problems[name]);
  const fieldProps = { control, problems };

  const header = (
    <Touchable
      feedback="highlight"
      aria-expanded={isExpanded}
      onPress={() => setIsOpened(!isExpanded)}
      style={styles.header}
    >
      <AppText style={styles.flexible}>MQTT 5 properties</AppText>
      <AppText color="textSecondary">{setCount === 0 ? 'None' : `${setCount} set`}</AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} />
    </Touchable>
  );
  if (!isExpanded) {
    return <Section>{header}</Section>;
  }

  return (
    <>
      <Section>
        {header}
        <PropertyRow {...fieldProps} name="contentType" label="Content type" placeholder="None" />
        <PropertyRow {...fieldProps} name="responseTopic" label="Response topic" placeholder="None" />
        <PropertyRow
          {...fieldProps}
          name="correlationData"
          label="Correlation data"
          placeholder="None"
          accessory={
            <Chip
              role="checkbox"
              label="Hex"
              aria-label="Correlation data is hex"
              isSelected={isHex}
              onPress={() => correlationMode.onChange(isHex ? 'text' : 'hex')}
              style={styles.hexChip}
            />
          }
        />
        <PropertyRow
          {...fieldProps}
          name="messageExpirySec"
          label="Message expiry (seconds)"
          placeholder="Never"
          keyboardType="number-pad"
        />
      </Section>
      <View style={styles.userProperties}>
        <Section title="User properties">
          {userProperties.fields.map(({ id }, index) => (
            <UserPropertyRow
              key={id}
              control={control}
              index={index}
              onRemove={() => userProperties.remove(index)}
            />
          ))}
          <Row
            label="Add user property"
            labelColor="accent"
            icon="add"
            onPress={() => userProperties.append({ key: '', value: '' })}
          />
        </Section>
        <FieldMessage error={describeProblem(problems.userProperties)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
  },
  flexible: { flex: 1 },
  hexChip: { marginRight: SPACING.sm },
  userProperties: { gap: SPACING.xs },
  userProperty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: ROW_PADDING,
  },
});
