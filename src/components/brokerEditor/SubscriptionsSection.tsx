import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { getOuterSpaceWarning } from '../../services/brokers/brokerFormSchema';
import type { Qos } from '../../types/mqtt';
import { useDialogs } from '../dialogs/useDialogs';
import { SPACING } from '../theme/tokens';
import { AppTextInput } from '../ui/AppTextInput';
import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { Row, ROW_MIN_HEIGHT, ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';

const QOS_OPTIONS: { qos: Qos; detail: string }[] = [
  { qos: 0, detail: 'At most once' },
  { qos: 1, detail: 'At least once' },
  { qos: 2, detail: 'Exactly once' },
];

function QosChip({ index }: { index: number }): ReactNode {
  const dialogs = useDialogs();
  const {
    field: { value, onChange },
  } = useController<BrokerFormValues, `subscriptions.${number}.qos`>({ name: `subscriptions.${index}.qos` });

  function showOptions(): void {
    dialogs.showMenu({
      title: 'Quality of service',
      items: QOS_OPTIONS.map(({ qos, detail }) => ({
        label: `QoS ${qos}`,
        detail,
        isSelected: qos === value,
        onPress: () => onChange(qos),
      })),
    });
  }

  return (
    <Chip
      label={`QoS ${value}`}
      aria-label={`QoS ${value} for filter ${index + 1}`}
      icon="chevron-down"
      isSelected
      onPress={showOptions}
    />
  );
}

function SubscriptionRow({ index, onRemove }: { index: number; onRemove: () => void }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<BrokerFormValues, `subscriptions.${number}.filter`>({
    name: `subscriptions.${index}.filter`,
  });

  return (
    <View>
      <View style={styles.line}>
        <AppTextInput
          ref={ref}
          label={`Topic filter ${index + 1}`}
          placeholder="home/#"
          isMono
          isInvalid={error !== undefined}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.input}
        />
        <QosChip index={index} />
        <IconButton
          icon="remove-circle-outline"
          label={`Remove filter ${index + 1}`}
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      <FieldMessage error={error?.message} warning={getOuterSpaceWarning(value)} style={styles.message} />
    </View>
  );
}

export function SubscriptionsSection(): ReactNode {
  const { control } = useFormContext<BrokerFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'subscriptions' });
  const footer =
    fields.length === 0
      ? 'Without a subscription you can publish, but no messages arrive.'
      : '+ stands for one level, and # for all that follow. # leaves out $SYS topics.';

  return (
    <Section title="Subscriptions" footer={footer}>
      {fields.map(({ id }, index) => (
        <SubscriptionRow key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Row
        label="Add subscription"
        labelColor="accent"
        icon="add"
        onPress={() => append({ filter: '', qos: 0 })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_MIN_HEIGHT,
    paddingLeft: ROW_PADDING,
    paddingRight: 2,
  },
  input: { flex: 1, marginRight: SPACING.sm },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.md, paddingHorizontal: ROW_PADDING },
});
