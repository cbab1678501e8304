import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/src/domain/errors';

import { createMalformedReplyError } from '../loggerErrors';
import { encodeMac, encodeUint32 } from './bytes';
import type { PacketLink } from './PacketLink';

export const DEFAULT_PASSWORD = '0000000000000000';
export const NONCE_BYTES = 4;

const AUTHENTICATION_CHANNEL = 1;
const HEADER = 0x13;
const Subtype = {
  challenge: 0x01,
  proof: 0x02,
  shortChallenge: 0x0b,
  shortProof: 0x0c,
  failure: 0xf1,
} as const;
const PROOF_SEPARATOR = Uint8Array.of(0xa9, 0xb1);
const MIN_MTU = 23;
/** The phone does not report when a subscription takes effect, so the first replies can be lost. */
const MAX_ATTEMPTS = 4;
const REPLY_TIMEOUT_MS = 2000;
const MAX_IGNORED_PACKETS = 100;

interface Credentials {
  mac: string;
  password: string;
}

interface AuthenticationOptions extends Credentials {
  appNonce: Uint8Array;
  /** If given, the logger sets its clock to the returned Unix time. */
  getTimeSec?: () => number;
}

export function computeProof({ mac, password }: Credentials, nonce: Uint8Array): Uint8Array {
  return md5(concatBytes(encodeMac(mac).reverse(), PROOF_SEPARATOR, nonce, utf8ToBytes(password)));
}

export function foldDigest(digest: Uint8Array): Uint8Array {
  return digest.subarray(0, 8).map((byte, index) => byte ^ (digest[index + 8] ?? 0));
}

/** Runs the mutual MD5 handshake. Returns the ATT MTU that both sides support. */
export async function authenticate(
  link: PacketLink,
  options: AuthenticationOptions,
): Promise<number> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount += 1) {
    const deviceMtu = await attemptHandshake(link, options);
    if (deviceMtu !== null) {
      return Math.max(MIN_MTU, Math.min(deviceMtu, link.mtu));
    }
  }
  return link.failWithTimeout(MAX_ATTEMPTS * REPLY_TIMEOUT_MS);
}

/** Returns the device's MTU, or null if a step went unanswered. */
async function attemptHandshake(
  link: PacketLink,
  options: AuthenticationOptions,
): Promise<number | null> {
  const time = options.getTimeSec ? encodeUint32(options.getTimeSec()) : [];
  link.sendPacket(Uint8Array.of(HEADER, Subtype.challenge, ...options.appNonce, ...time));
  const challenge = await receiveStep(link, [Subtype.challenge, Subtype.shortChallenge]);
  if (challenge === null) {
    return null;
  }

  link.sendPacket(answerChallenge(challenge, options));
  const result = await receiveStep(link, [Subtype.proof]);
  if (result === null) {
    return null;
  }
  if (result[1] === Subtype.failure) {
    // The device has proved that it shares the password, so the link is at fault.
    throw createMalformedReplyError('Device rejected the app proof after its own was verified');
  }
  return result[2] ?? MIN_MTU;
}

function answerChallenge(challenge: Uint8Array, options: AuthenticationOptions): Uint8Array {
  if (challenge[1] === Subtype.failure) {
    throw new AppError('loggerPasswordWrong', `Device ${options.mac} refused to authenticate`);
  }
  const isShortForm = challenge[1] === Subtype.shortChallenge;
  const createProof = (nonce: Uint8Array): Uint8Array =>
    isShortForm ? foldDigest(computeProof(options, nonce)) : computeProof(options, nonce);

  const expectedProof = createProof(options.appNonce);
  const proofOffset = 2 + NONCE_BYTES;
  const deviceProof = challenge.subarray(proofOffset, proofOffset + expectedProof.length);
  if (deviceProof.length < expectedProof.length) {
    throw createMalformedReplyError(`Authentication challenge has only ${challenge.length} bytes`);
  }
  if (bytesToHex(deviceProof) !== bytesToHex(expectedProof)) {
    throw new AppError('loggerPasswordWrong', `Proof of device ${options.mac} does not match`);
  }
  const appProof = createProof(challenge.subarray(2, proofOffset));
  return Uint8Array.of(HEADER, isShortForm ? Subtype.shortProof : Subtype.proof, ...appProof);
}

/** Returns the next packet of one of `subtypes` or a failure, or null after the timeout. */
async function receiveStep(link: PacketLink, subtypes: number[]): Promise<Uint8Array | null> {
  for (let packetCount = 0; packetCount < MAX_IGNORED_PACKETS; packetCount += 1) {
    const packet = await link.receivePacket(REPLY_TIMEOUT_MS);
    if (packet === null) {
      return null;
    }
    const [header = 0, subtype = 0] = packet;
    const isExpected = subtype === Subtype.failure || subtypes.includes(subtype);
    if (header >> 4 === AUTHENTICATION_CHANNEL && isExpected) {
      return packet;
    }
  }
  throw createMalformedReplyError(`No authentication reply in ${MAX_IGNORED_PACKETS} packets`);
}
