import { comparePayloads } from '../../../src/services/changes/comparePayloads';
import { getPlotGeometry } from '../../../src/services/charts/chartGeometry';
import { buildChart } from '../../../src/services/charts/chartSeries';
import { createHistoryFile } from '../../../src/services/export/historyFile';
import { createPayloadFile } from '../../../src/services/export/payloadFile';
import { decodeText, encodeText } from '../../../src/services/payloads/textEncoding';

function createMessage(text, index) {
  const payload = encodeText(text);
  return {
    id: index,
    topic: 'Küche/lamp',
    payload,
    size: payload.length,
    qos: 0,
    retain: false,
    receivedAt: index * 1_000,
  };
}

const tasks = {
  compare: ([previous, current]) => comparePayloads(previous.payload, current.payload).changes,
  plot: (messages) =>
    getPlotGeometry(buildChart(messages, undefined).series[0].points, { width: 100, height: 50, inset: 0 })
      .linePath,
  nameFile: ([message]) => createPayloadFile(message).name,
  async exportCsv(messages) {
    let text = '';
    for await (const chunk of createHistoryFile(messages, null, 'csv').chunks) {
      text += decodeText(chunk);
    }
    return text;
  },
};

export default ({ taskName, texts }) => tasks[taskName](texts.map(createMessage));
