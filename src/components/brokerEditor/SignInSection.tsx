import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { getClientIdWarning, getOuterSpaceWarning } from '../../services/brokers/brokerFormSchema';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { FormTextRow } from './formRows';

export function SignInSection(): ReactNode {
  const { control, setValue, trigger } = useFormContext<BrokerFormValues>();
  const [mqttVersion, password, isPasswordRequired] = useWatch({
    control,
    name: ['mqttVersion', 'password', 'isPasswordRequired'],
  });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function removePassword(): void {
    setValue('isPasswordRequired', false, { shouldDirty: true });
    void trigger('password');
  }

  return (
    <Section title="Sign-in">
      <FormTextRow
        name="username"
        label="Username"
        placeholder="Optional"
        getWarning={getOuterSpaceWarning}
      />
      <FormTextRow
        name="password"
        label="Password"
        placeholder={isPasswordRequired ? 'Required' : 'Optional'}
        dependentFields={['username']}
        getWarning={getOuterSpaceWarning}
        secureTextEntry={!isPasswordVisible}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            size={21}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {isPasswordRequired && password === '' && (
        <Row label="Connect without a password" labelColor="accent" onPress={removePassword} />
      )}
      <FormTextRow
        name="clientId"
        label="Client ID"
        placeholder="Automatic"
        isMono
        getWarning={(clientId) => getClientIdWarning({ clientId, mqttVersion })}
      />
    </Section>
  );
}
