import { runOnHermes } from '../../bench/hermes/runOnHermes';
import { createBrokerSettings } from '../../dev/testing/createBrokerSettings';
import { formatBrokerFile } from '../../src/services/transfer/brokerFile';
import { createBroker } from '../../src/stores/brokerStore';
import parseBrokerFileText from './hermesEntries/brokerFile';

test('a broker file with a byte order mark and CRLF imports on Hermes as the original does on Node', async () => {
  const broker = createBroker(createBrokerSettings({ name: 'Küche' }), undefined);
  const text = formatBrokerFile([broker], [], [{ brokerId: broker.id, path: 'lamp/💡' }]);

  const entries = await runOnHermes(
    require.resolve('./hermesEntries/brokerFile'),
    `\ufeff${text.replaceAll('\n', '\r\n')}`,
  );

  expect(entries).toEqual(parseBrokerFileText(text));
});
