import { brokerSocketModule } from '../../../modules/broker-socket';
import type { OpenSocket } from '../../types/transport';
import { createNativeSocketOpener } from '../transport/createNativeSocketOpener';

export const openNativeSocket: OpenSocket = createNativeSocketOpener(brokerSocketModule);
