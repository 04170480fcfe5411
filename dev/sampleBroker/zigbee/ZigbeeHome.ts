import type { ClientMessage, RunningBroker } from '../startBroker';
import { applyCommand } from './applyCommand';
import { type BridgeMajorVersion, createBridgeInfo, createDeviceList, getDefinition } from './bridgePayloads';
import { type DeviceState, JOINING_DEVICE, SAMPLE_DEVICES, type SampleDevice } from './sampleDevices';

export interface ZigbeeHomeOptions {
  baseTopic?: string;
  majorVersion?: BridgeMajorVersion;
  devices?: SampleDevice[];
}

type RequestData = Record<string, unknown>;

function parseObject(payload: Buffer): RequestData | undefined {
  try {
    return Object(JSON.parse(payload.toString()));
  } catch {
    return undefined;
  }
}

/** A simulated Zigbee2MQTT bridge. It publishes only in answer to a client or a method call. */
export class ZigbeeHome {
  private readonly baseTopic: string;
  private readonly majorVersion: BridgeMajorVersion;
  private devices: SampleDevice[];
  private permitJoinTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly removeListener: () => void;

  private constructor(
    private readonly broker: RunningBroker,
    { baseTopic = 'zigbee2mqtt', majorVersion = 2, devices = SAMPLE_DEVICES }: ZigbeeHomeOptions,
  ) {
    this.baseTopic = baseTopic;
    this.majorVersion = majorVersion;
    this.devices = devices.map((device) => ({ ...device }));
    this.removeListener = broker.onClientMessage((message) => void this.handleMessage(message));
  }

  /** Resolves once the bridge's and the devices' retained messages are on the broker. */
  static async start(broker: RunningBroker, options: ZigbeeHomeOptions = {}): Promise<ZigbeeHome> {
    const home = new ZigbeeHome(broker, options);
    await home.setBridgeOnline(true);
    await home.setPermitJoin(0);
    await home.publishDeviceList();
    for (const device of home.devices) await home.publishDevice(device);
    return home;
  }

  get isJoiningAllowed(): boolean {
    return this.permitJoinTimer !== undefined;
  }

  stop(): void {
    this.removeListener();
    clearTimeout(this.permitJoinTimer);
  }

  getState(ieeeAddress: string): DeviceState | undefined {
    return this.findDevice(ieeeAddress)?.state;
  }

  /** Merges `changes` into the state of the device with the name or address `id`, and publishes it. */
  async reportState(id: string, changes: DeviceState): Promise<void> {
    const device = this.getDevice(id);
    Object.assign(device, { state: { ...device.state, ...changes }, lastSeenAgeMs: undefined });
    await this.publishState(device);
  }

  setBridgeOnline(isOnline: boolean): Promise<void> {
    return this.publishAvailability('bridge/state', isOnline);
  }

  /** Adds a device, with the events of a join and a successful interview. */
  async joinDevice(device: SampleDevice = JOINING_DEVICE): Promise<void> {
    const data = { friendly_name: device.name, ieee_address: device.ieeeAddress };
    const definition = device.model && getDefinition(device.model);
    await this.publishEvent('device_joined', data);
    await this.publishEvent('device_interview', { ...data, status: 'started' });
    this.devices.push({ ...device });
    await this.publishDeviceList();
    await this.publishEvent('device_interview', {
      ...data,
      status: 'successful',
      supported: true,
      definition,
    });
    await this.publishDevice(device);
  }

  private findDevice(id: unknown): SampleDevice | undefined {
    return this.devices.find((device) => device.name === id || device.ieeeAddress === id);
  }

  private getDevice(id: unknown): SampleDevice {
    const device = this.findDevice(id);
    if (!device) throw new Error(`Device '${id}' does not exist`);
    return device;
  }

  private publish(subtopic: string, content: object | string, retain: boolean): Promise<void> {
    const payload = typeof content === 'string' ? content : JSON.stringify(content);
    return this.broker.publish(`${this.baseTopic}/${subtopic}`, payload, { retain });
  }

  private publishEvent(type: string, data: object): Promise<void> {
    return this.publish('bridge/event', { type, data }, false);
  }

  private publishAvailability(subtopic: string, isOnline: boolean): Promise<void> {
    const state = isOnline ? 'online' : 'offline';
    return this.publish(subtopic, this.majorVersion === 2 ? { state } : state, true);
  }

  private publishDeviceList(): Promise<void> {
    return this.publish('bridge/devices', createDeviceList(this.devices, this.majorVersion), true);
  }

  /** States are retained, as with the device option `retain: true`, so that a new client sees them at once. */
  private publishState({ name, state, lastSeenAgeMs, isSilent }: SampleDevice): Promise<void> {
    const lastSeen = lastSeenAgeMs && { last_seen: new Date(Date.now() - lastSeenAgeMs).toISOString() };
    return this.publish(name, { ...state, ...(lastSeen || {}) }, !isSilent);
  }

  private async publishDevice(device: SampleDevice): Promise<void> {
    await this.publishAvailability(`${device.name}/availability`, !device.isOffline);
    if (!device.isSilent) await this.publishState(device);
  }

  private async clearDevice({ name }: SampleDevice): Promise<void> {
    await this.publish(name, '', true);
    await this.publish(`${name}/availability`, '', true);
  }

  private setPermitJoin(timeSec: number): Promise<void> {
    clearTimeout(this.permitJoinTimer);
    this.permitJoinTimer = timeSec > 0 ? setTimeout(() => this.setPermitJoin(0), timeSec * 1_000) : undefined;
    return this.publish('bridge/info', createBridgeInfo(timeSec, this.majorVersion), true);
  }

  private async handleMessage({ topic, payload }: ClientMessage): Promise<void> {
    if (!topic.startsWith(`${this.baseTopic}/`)) return;
    const subtopic = topic.slice(this.baseTopic.length + 1);
    const content = parseObject(payload);
    if (!content) return;

    const [, requestName] = /^bridge\/request\/(.+)$/.exec(subtopic) ?? [];
    if (requestName) return this.answerRequest(requestName, content);

    const [, id, commandName] = /^(.+)\/(set|get)$/.exec(subtopic) ?? [];
    const device = this.findDevice(id);
    if (!device?.model || device.isOffline) return;
    const { exposes } = getDefinition(device.model);
    await this.reportState(id, commandName === 'set' ? applyCommand(device.state, content, exposes) : {});
  }

  private async answerRequest(requestName: string, { transaction, ...request }: RequestData): Promise<void> {
    const response = await this.executeRequest(requestName, request).then(
      () => ({ status: 'ok', data: request }),
      (error: Error) => ({ status: 'error', data: {}, error: error.message }),
    );
    await this.publish(`bridge/response/${requestName}`, { ...response, transaction }, false);
  }

  private async executeRequest(requestName: string, request: RequestData): Promise<void> {
    if (requestName === 'permit_join') return this.setPermitJoin(Number(request.time));
    if (requestName === 'device/rename')
      return this.renameDevice(this.getDevice(request.from), `${request.to}`);
    if (requestName === 'device/remove')
      return this.removeDevice(this.getDevice(request.id), !!request.force);
    throw new Error(`Request '${requestName}' is not simulated`);
  }

  private async renameDevice(device: SampleDevice, name: string): Promise<void> {
    if (this.findDevice(name)) throw new Error(`friendly_name '${name}' is already in use`);
    await this.clearDevice(device);
    device.name = name;
    await this.publishDeviceList();
    await this.publishDevice(device);
  }

  private async removeDevice(device: SampleDevice, isForced: boolean): Promise<void> {
    if (device.isOffline && !isForced) {
      throw new Error(`Failed to remove device '${device.name}': no answer to the leave request`);
    }
    this.devices = this.devices.filter((candidate) => candidate !== device);
    await this.clearDevice(device);
    await this.publishDeviceList();
  }
}
