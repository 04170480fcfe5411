import { isGeneratedClientId } from '../services/identifiers';
import type { BrokerEntry } from '../services/transfer/brokerFile';
import type { Broker } from '../types/broker';
import { createBroker, createPasswordRef } from './brokerStore';
import type { AppStores } from './createAppStores';

function createImportedBroker(
  entry: BrokerEntry,
  existingBrokers: Broker[],
  isInsecureConfirmed: boolean,
): Broker {
  const { settings, hasPassword } = entry;
  // Two clients with one ID disconnect each other, so only an ID that the user chose travels.
  const isClientIdKept =
    !isGeneratedClientId(settings.clientId) &&
    !existingBrokers.some(({ clientId }) => clientId === settings.clientId);
  const isValidationRestored = settings.validation === 'insecure' && !isInsecureConfirmed;

  return createBroker(
    {
      ...settings,
      name: settings.name.trim() || settings.host,
      clientId: isClientIdKept ? settings.clientId : '',
      validation: isValidationRestored ? 'full' : settings.validation,
    },
    // A reference without a value makes the app ask for the password before it connects.
    hasPassword ? createPasswordRef() : undefined,
  );
}

/**
 * Adds disconnected brokers with new IDs, or nothing if a write fails. An entry keeps `insecure`
 * validation only if it is in `confirmedInsecureEntries`.
 */
export async function importBrokers(
  { brokerStore, templateStore, bookmarkStore }: AppStores,
  entries: BrokerEntry[],
  confirmedInsecureEntries: BrokerEntry[],
): Promise<void> {
  const brokers = entries.map((entry) =>
    createImportedBroker(entry, brokerStore.getState().brokers, confirmedInsecureEntries.includes(entry)),
  );
  const templates = brokers.flatMap(({ id }, index) =>
    entries[index].templates.map((template) => ({ ...template, brokerId: id })),
  );
  const favorites = brokers.flatMap(({ id }, index) =>
    entries[index].favorites.map((path) => ({ brokerId: id, path })),
  );

  await templateStore.getState().addTemplates(templates);
  try {
    await bookmarkStore.getState().addFavorites(favorites);
    await brokerStore.getState().addBrokers(brokers);
  } catch (error) {
    await Promise.allSettled(
      brokers.flatMap(({ id }) => [
        templateStore.getState().removeBroker(id),
        bookmarkStore.getState().removeBroker(id),
      ]),
    );
    throw error;
  }
}
