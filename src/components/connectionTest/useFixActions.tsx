import { router } from 'expo-router';
import { Linking } from 'react-native';

import type { BrokerSettings } from '../../types/broker';
import type { SettingsFix, TestFix, TestReport } from '../../types/connectionTest';
import { useAppStores } from '../app/useAppStore';
import { useChooseCertificate } from '../certificates/useChooseCertificate';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure } from '../dialogs/useToast';
import { goBack } from '../navigation/goBack';
import { getBrokerEditorHref } from '../navigation/routes';
import type { IconName } from '../ui/Icon';
import { ServerCertificateSection } from './ServerCertificateSection';

export interface FixAction {
  label: string;
  icon: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

const SAVE_FAILURE_MESSAGE = 'Could not save the change.';

function getSettingsFixAppearance({ kind, changes }: SettingsFix): Pick<FixAction, 'label' | 'icon'> {
  switch (kind) {
    case 'enableTls':
      return { label: 'Turn TLS on', icon: 'lock-closed-outline' };
    case 'disableTls':
      return { label: 'Turn TLS off', icon: 'lock-open-outline' };
    case 'useWebSocket':
      return { label: 'Use WebSocket', icon: 'swap-horizontal' };
    case 'useTcp':
      return { label: 'Use TCP', icon: 'swap-horizontal' };
    case 'changeVersion':
      return { label: `Use MQTT ${changes.mqttVersion}`, icon: 'swap-horizontal' };
    case 'changePath':
      return { label: `Use path ${changes.wsPath}`, icon: 'swap-horizontal' };
    case 'removeSubscriptions':
      return { label: 'Remove rejected', icon: 'remove-circle-outline' };
  }
}

/** Returns a button for each fix of `report`. `brokerId` is absent when the editor's form is tested. */
export function useFixActions(report: TestReport, brokerId: string | undefined): FixAction[] {
  const { certificateStore, connectionTestStore } = useAppStores();
  const { isImporting, chooseCertificate } = useChooseCertificate();
  const dialogs = useDialogs();
  const reportFailure = useReportFailure();
  const { settings, serverCertificate } = report;
  const trustAnchorIds = settings.validation === 'selfSigned' ? settings.caCertIds : [];

  function applyChanges(changes: Partial<BrokerSettings>): void {
    reportFailure(connectionTestStore.getState().applyFix(changes), SAVE_FAILURE_MESSAGE);
  }

  function addTrustAnchor(certificateId: string): void {
    applyChanges({ validation: 'selfSigned', caCertIds: [...new Set([...trustAnchorIds, certificateId])] });
  }

  async function applySettingsFix({ kind, changes }: SettingsFix): Promise<void> {
    // Whoever sits between the phone and the broker can make a TLS port look like a plain one.
    const exposesPassword = kind === 'disableTls' && report.hasPassword;
    const isConfirmed =
      !exposesPassword ||
      (await dialogs.confirm({
        title: 'Send your password unencrypted?',
        message: 'Without TLS, others on the network can read it. Most brokers offer TLS on port 8883.',
        confirmLabel: 'Turn TLS off',
        isDestructive: true,
      }));
    if (isConfirmed) applyChanges(changes);
  }

  async function trustServerCertificate(): Promise<void> {
    if (!serverCertificate) return;
    const isConfirmed = await dialogs.confirm({
      title: 'Trust this certificate?',
      message:
        'First compare the fingerprint with the one on your broker. Whoever holds this certificate will get your password.',
      confirmLabel: 'Trust',
      children: <ServerCertificateSection certificate={serverCertificate} />,
    });
    if (!isConfirmed) return;
    const savedCertificate = certificateStore
      .getState()
      .importCa({ name: settings.host, bytes: serverCertificate.der });
    reportFailure(
      savedCertificate.then(({ id }) => addTrustAnchor(id)),
      SAVE_FAILURE_MESSAGE,
    );
  }

  function chooseCa(): void {
    chooseCertificate({ kind: 'ca', usedIds: trustAnchorIds, onChoose: addTrustAnchor });
  }

  function chooseIdentity(): void {
    chooseCertificate({
      kind: 'clientIdentity',
      usedIds: [settings.clientIdentityId],
      onChoose: (clientIdentityId) => applyChanges({ clientIdentityId }),
    });
  }

  function openEditor(): void {
    if (brokerId) router.replace(getBrokerEditorHref(brokerId));
    else goBack();
  }

  function createAction(fix: TestFix): FixAction {
    switch (fix.kind) {
      case 'importCa':
        return { label: 'Import its CA', icon: 'ribbon-outline', isBusy: isImporting, onPress: chooseCa };
      case 'trustCertificate':
        return {
          label: 'Trust this certificate',
          icon: 'shield-checkmark-outline',
          onPress: trustServerCertificate,
        };
      case 'chooseIdentity':
        return {
          label: 'Choose certificate',
          icon: 'key-outline',
          isBusy: isImporting,
          onPress: chooseIdentity,
        };
      case 'allowLocalNetwork':
        return {
          label: 'Allow access',
          icon: 'settings-outline',
          onPress: () => reportFailure(Linking.openSettings(), 'Could not open the system settings.'),
        };
      case 'editSettings':
        return { label: 'Edit broker', icon: 'create-outline', onPress: openEditor };
      default:
        return { ...getSettingsFixAppearance(fix), onPress: () => void applySettingsFix(fix) };
    }
  }

  return report.fixes.map(createAction);
}
