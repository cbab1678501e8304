import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { FakeClock } from '@/dev/fakes/FakeClock';

import { expandUuid } from '../gattTransport';
import { PacketLink } from '../kbeacon/PacketLink';

export const parseHex = (text) => hexToBytes(text.replaceAll(' ', ''));
export const formatHex = (bytes) =>
  bytesToHex(bytes)
    .toUpperCase()
    .replace(/..(?=.)/g, '$& ');

/**
 * Opens a link to a device that replays `script`, a list of `['>', hex]` writes and `['<', hex]`
 * notifications. Each write releases the notifications up to the next write. `transcript` records
 * what really passed.
 */
export async function openScriptedLink(script, { mtu = 247 } = {}) {
  const clock = new FakeClock();
  const remainingLines = [...script];
  const transcript = [];
  let notify;

  const connection = {
    mtu,
    serviceUuids: [expandUuid('fea0')],
    subscribe(_address, listener) {
      notify = listener;
    },
    async write(_address, bytes) {
      transcript.push(['>', formatHex(bytes)]);
      remainingLines.shift();
      while (remainingLines[0]?.[0] === '<') {
        const line = remainingLines.shift();
        transcript.push(line);
        notify(parseHex(line[1]));
      }
    },
    async disconnect() {
      remainingLines.length = 0;
    },
  };
  const gatt = { connect: async () => connection };
  const { signal } = new AbortController();
  const link = await PacketLink.open({ gatt, clock }, 'device', { timeoutMs: 1000, signal });
  return { link, clock, transcript };
}
