// Field numbers are those of the Sparkplug B `Payload` schema (Eclipse Sparkplug 3.0).
import { DecodedMap, type DecodedValue } from './decodedValue';
import { DecodeError } from './DecodeError';
import { ProtobufMessage } from './ProtobufMessage';
import { convertBytesValue, formatTimestamp, getDataTypeName, readScalarValue } from './sparkplugValues';

function mapOptional<Input, Output>(
  input: Input | undefined,
  convert: (input: Input) => Output,
): Output | undefined {
  return input === undefined ? undefined : convert(input);
}

function readPropertyValue(property: ProtobufMessage): DecodedValue {
  return (
    readScalarValue(property, 3, mapOptional(property.getInteger(1), getDataTypeName)) ??
    mapOptional(property.getMessage(9), readPropertySet) ??
    property.getMessage(10)?.getMessages(1).map(readPropertySet) ??
    null
  );
}

function readPropertySet(propertySet: ProtobufMessage): DecodedValue {
  const values = propertySet.getMessages(2).map(readPropertyValue);
  return new DecodedMap(propertySet.getStrings(1).map((key, index) => [key, values[index] ?? null]));
}

function readDataSet(dataSet: ProtobufMessage): DecodedValue {
  const types = dataSet.getIntegers(3).map(getDataTypeName);
  const rows = dataSet
    .getMessages(4)
    .map((row) => row.getMessages(1).map((cell, index) => readScalarValue(cell, 1, types[index]) ?? null));
  return { columns: dataSet.getStrings(2), types, rows };
}

function readTemplate(template: ProtobufMessage): DecodedValue {
  const parameters = template.getMessages(3).map((parameter) => {
    const value = readScalarValue(parameter, 3, mapOptional(parameter.getInteger(2), getDataTypeName));
    return [parameter.getString(1) ?? '', value ?? null] as const;
  });
  return {
    version: template.getString(1),
    templateRef: template.getString(4),
    isDefinition: template.getBoolean(5),
    parameters: new DecodedMap(parameters),
    metrics: readMetrics(template),
  };
}

function readMetadata(metadata: ProtobufMessage): DecodedValue {
  return {
    isMultiPart: metadata.getBoolean(1),
    contentType: metadata.getString(2),
    size: metadata.getInteger(3),
    seq: metadata.getInteger(4),
    fileName: metadata.getString(5),
    fileType: metadata.getString(6),
    md5: metadata.getString(7),
    description: metadata.getString(8),
  };
}

function readMetricValue(metric: ProtobufMessage, typeName: string | undefined): DecodedValue {
  if (metric.getBoolean(7)) {
    return null;
  }
  return (
    readScalarValue(metric, 10, typeName) ??
    mapOptional(metric.getBytes(16), (bytes) => convertBytesValue(bytes, typeName)) ??
    mapOptional(metric.getMessage(17), readDataSet) ??
    mapOptional(metric.getMessage(18), readTemplate) ??
    null
  );
}

function readMetric(metric: ProtobufMessage): [string, DecodedValue] {
  const name = metric.getString(1);
  const alias = metric.getInteger(2);
  if (name === undefined && alias === undefined) {
    throw new DecodeError('invalid', 'a metric has neither a name nor an alias');
  }
  const type = mapOptional(metric.getInteger(4), getDataTypeName);
  const fields = {
    value: readMetricValue(metric, type),
    type,
    alias: name ? alias : undefined,
    timestamp: mapOptional(metric.getInteger(3), formatTimestamp),
    isHistorical: metric.getBoolean(5) || undefined,
    isTransient: metric.getBoolean(6) || undefined,
    metadata: mapOptional(metric.getMessage(8), readMetadata),
    properties: mapOptional(metric.getMessage(9), readPropertySet),
  };
  return [name || (alias === undefined ? '' : `alias ${alias}`), fields];
}

/**
 * Keys the metrics by name. A node reports only the metrics that changed, so an array index would
 * name a different metric in each message.
 */
function readMetrics(parent: ProtobufMessage): DecodedMap {
  return new DecodedMap(parent.getMessages(2).map(readMetric));
}

export function decodeSparkplug(bytes: Uint8Array): DecodedValue {
  const payload = new ProtobufMessage(bytes);
  const metrics = readMetrics(payload);
  const seq = payload.getInteger(3);
  const body = payload.getBytes(5);
  if (metrics.entries.length === 0 && seq === undefined && body === undefined) {
    throw new DecodeError('invalid', 'the payload has no metrics, seq or body');
  }
  return {
    timestamp: mapOptional(payload.getInteger(1), formatTimestamp),
    metrics,
    seq,
    uuid: payload.getString(4),
    body,
  };
}
