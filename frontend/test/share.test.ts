import { File } from 'expo-file-system';
import { saveSession } from '@/services/session/sessionStore';
import { shareDownload } from '@/services/share';
import { refusal, serve, sessionOf } from './support/network';
import { phone, wipePhone } from './support/phone';

/** What another app reads from each file that it is handed. */
const mockHandedOver = [];
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri) => {
    const { files } = require('./support/phone').phone;
    mockHandedOver.push({ uri, content: files.get(uri) });
  },
}));

File.prototype.write = function (bytes) {
  phone.files.set(this.uri, Buffer.from(bytes).toString());
};

const session = sessionOf('asha', 'supervisor');

beforeEach(async () => {
  wipePhone();
  mockHandedOver.length = 0;
  await saveSession(session);
});

it('hands the server’s bytes to the share sheet, under the file’s name', async () => {
  globalThis.fetch = async (url, { headers }) =>
    headers.Authorization === `Bearer ${session.token}`
      ? new Response(`ગૌશાળા ${new URL(url).search}`)
      : new Response(null, { status: 401 });

  await shareDownload(
    '/analytics/ledger.csv',
    { from: '2027-03-01' },
    'ledger.csv',
  );

  expect(mockHandedOver).toEqual([
    { uri: 'file:///cache/ledger.csv', content: 'ગૌશાળા ?from=2027-03-01' },
  ]);
});

it('shares nothing when the server refuses', async () => {
  serve(() => refusal('forbidden'));
  await expect(
    shareDownload('/analytics/ledger.csv', {}, 'ledger.csv'),
  ).rejects.toMatchObject({ code: 'forbidden' });
  expect([mockHandedOver, [...phone.files]]).toEqual([[], []]);
});
