import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { type FieldErrors, useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { type BrokerFormValues, toBrokerSettings, toFormValues } from '../../services/brokers/brokerForm';
import { brokerFormSchema } from '../../services/brokers/brokerFormSchema';
import { DEFAULT_BROKER_SETTINGS } from '../../services/brokers/defaultSettings';
import type { Broker } from '../../types/broker';
import { useAppStore } from '../app/useAppStore';
import { useToast } from '../dialogs/useToast';
import { getConnectionTestHref } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { type EndpointFields, useEndpointFields } from './useEndpointFields';

export interface BrokerFormSource {
  /** Absent for a new broker. */
  broker?: Broker;
  /** `null` when it cannot be read. */
  storedPassword?: string | null;
}

interface BrokerFormController {
  form: UseFormReturn<BrokerFormValues>;
  endpointFields: EndpointFields;
  isSubmitting: boolean;
  saveForm(): void;
  testForm(): void;
}

export function useBrokerForm({ broker, storedPassword }: BrokerFormSource): BrokerFormController {
  const saveBroker = useAppStore('brokerStore', (state) => state.saveBroker);
  const setDraft = useAppStore('connectionTestStore', (state) => state.setDraft);
  const showToast = useToast();
  const form = useForm<BrokerFormValues>({
    defaultValues: toFormValues(broker ?? DEFAULT_BROKER_SETTINGS, storedPassword),
    resolver: zodResolver(brokerFormSchema),
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const endpointFields = useEndpointFields(form);
  const leaveAfterSave = useDiscardGuard(isDirty, {
    title: broker ? 'Discard your changes?' : 'Discard this broker?',
    message: 'What you entered has not been saved.',
  });

  useEffect(() => {
    if (storedPassword === null) void form.trigger('password', { shouldFocus: true });
  }, [form, storedPassword]);

  useEffect(() => () => setDraft(undefined), [setDraft]);

  async function saveValues(values: BrokerFormValues): Promise<void> {
    // An unchanged password keeps its secret, and with it the open connection.
    const password = values.password === storedPassword ? undefined : values.password || null;
    await saveBroker({ brokerId: broker?.id, settings: toBrokerSettings(values), password }).then(
      leaveAfterSave,
      () => showToast({ tone: 'error', message: 'Could not save the broker. Your entries are still here.' }),
    );
  }

  function testValues(values: BrokerFormValues): void {
    const { name, password } = values;
    Keyboard.dismiss();
    setDraft({
      settings: toBrokerSettings(values),
      password: password || undefined,
      saveSettings: (settings) =>
        form.reset({ ...toFormValues(settings, password), name }, { keepDefaultValues: true }),
      saveForm: () => void form.handleSubmit(saveValues)(),
    });
    router.navigate(getConnectionTestHref());
  }

  /** The form focuses the first invalid text field, which cannot bring this error into view. */
  function reportMissingCa({ caCertIds }: FieldErrors<BrokerFormValues>): void {
    if (caCertIds) showToast({ tone: 'error', message: 'Add a CA certificate under Security' });
  }

  function submitForm(handleValues: (values: BrokerFormValues) => unknown): void {
    // On a phone, pressing a button does not take the focus from the host field.
    endpointFields.splitAddress();
    void form.handleSubmit(handleValues, reportMissingCa)();
  }

  return {
    form,
    endpointFields,
    isSubmitting,
    saveForm: () => submitForm(saveValues),
    testForm: () => submitForm(testValues),
  };
}
