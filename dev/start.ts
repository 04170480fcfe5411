import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { spawnExpo } from './expoCli';
import { PREVIEW_PORT, SAMPLE_BROKER_PORTS, SOCKET_PROXY_PORT } from './ports';
import { SAMPLE_PROFILE } from './preview/previewConfig';
import { startBroker } from './sampleBroker/startBroker';
import { startSampleTraffic } from './sampleBroker/startSampleTraffic';
import { startSocketProxy } from './transport/socketProxy';

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const PARENT_CHECK_INTERVAL_MS = 500;

/** Runs the sample broker and the socket proxy in this process until the preview's bundler exits. */
async function runPreview(): Promise<number> {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });

  const broker = await startBroker({ ports: SAMPLE_BROKER_PORTS });
  await startSampleTraffic(broker);
  await startSocketProxy({
    port: SOCKET_PROXY_PORT,
    allowedOrigins: [PREVIEW_URL, `http://127.0.0.1:${PREVIEW_PORT}`],
  });

  const { tcp, tls, ws, wss } = broker.ports;
  console.log(
    `Sample broker on ${broker.host}: TCP ${tcp}, TLS ${tls}, WebSocket ${ws}, secure WebSocket ${wss}`,
  );
  console.log(`Preview: ${PREVIEW_URL}`);

  const bundler = spawnExpo(
    ['start', '--localhost', '--port', String(PREVIEW_PORT)],
    ['ignore', 'inherit', 'inherit'],
    {
      EXPO_PUBLIC_PREVIEW_PROFILE: values.empty ? `empty-${Date.now()}` : SAMPLE_PROFILE,
    },
  );
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => bundler.kill());
  }
  // npm passes a signal to its shell only, and that shell may exit without passing it on.
  const parentPid = process.ppid;
  setInterval(() => process.ppid !== parentPid && bundler.kill(), PARENT_CHECK_INTERVAL_MS);

  const [exitCode] = await once(bundler, 'exit');
  return exitCode ?? 0;
}

runPreview().then(
  (exitCode) => process.exit(exitCode),
  (error: Error) => {
    console.error(`Cannot start the preview: ${error.message}`);
    process.exit(1);
  },
);
