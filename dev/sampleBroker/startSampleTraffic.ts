import { startEncodedTraffic } from './encodedTraffic';
import { startHomeActivity } from './homeActivity';
import { startPlainTraffic } from './plainTraffic';
import type { RunningBroker } from './startBroker';
import { startSystemTopics } from './systemTopics';
import { ZigbeeHome } from './zigbee/ZigbeeHome';

/** Starts the preview's live traffic. Resolves with the function that stops it. */
export async function startSampleTraffic(broker: RunningBroker): Promise<() => void> {
  const home = await ZigbeeHome.start(broker);
  const stopFunctions = [
    () => home.stop(),
    startHomeActivity(home),
    startPlainTraffic(broker),
    startEncodedTraffic(broker),
    startSystemTopics(broker),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
