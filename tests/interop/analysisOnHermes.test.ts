import { runOnHermes } from '../../bench/hermes/runOnHermes';

const runTask = (taskName, ...texts) =>
  runOnHermes(require.resolve('./hermesEntries/analysis'), { taskName, texts });

test('diff compares lines on Hermes', async () => {
  expect(await runTask('compare', 'a\nc', 'a\nb\nc')).toMatchObject([{ type: 'added', excerpt: 'b' }]);
});

test('d3 plots a series on Hermes', async () => {
  expect(await runTask('plot', '1 °C', '3 °C', '2 °C')).toBe('M0,50L50,0L100,25');
});

test('date-fns names a file on Hermes', async () => {
  expect(await runTask('nameFile', 'ON')).toMatch(/^Küche-lamp-\d{8}-\d{6}\.txt$/);
});

test('Papa Parse writes CSV on Hermes', async () => {
  expect(await runTask('exportCsv', '=1', '\0')).toMatch(
    /^\ufeffreceived_at.*\r\n.*,utf8,"'=1"\r\n.*,base64,AA==\r\n$/,
  );
});
