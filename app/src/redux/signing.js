import {
  canonicalJson,
  contentToSign,
  declarationRefusal,
  deviceRefusal,
  enforce,
  signatureRefusal,
  signedPart,
  strokesRefusal,
  toIso,
} from '@work-permit/rules';
import { NoAnswer } from '../api/errors';
import { SIGNING_STEPS } from '../constants/signing';
import { serverNow } from '../libs/clock';
import { newId, sha256 } from '../libs/crypto';
import { deviceId, isRooted } from '../libs/device';
import deviceLabel from '../libs/deviceLabel';
import position from '../libs/position';
import signer from '../libs/signer';
import simulatedSigner from '../libs/simulatedSigner';
import { locate } from './locate';
import { sendQueue, submit } from './outbox';
import { asExpected } from './overlay';
import { selectWaiting } from './queueSlice';
import { keyDropped, keyEnrolled, selectOwner, selectSimulation } from './sessionSlice';
import { sharingTurns } from './turns';

const NO_FIX = { lat: null, lng: null };

const inSharedTurn = sharingTurns();

export const selectSigner = (state) => (selectSimulation(state).biometrics ? simulatedSigner : signer);
export const selectKey = (state) => state.session.keys[selectSigner(state).method];

export const enrolKey = () => async (dispatch, getState) => {
  enforce(deviceRefusal({ rooted: await isRooted() }));
  const owner = selectOwner(getState());
  const { method, enrol } = selectSigner(getState());
  // A new key replaces this device's old one, which queued signatures still need.
  await dispatch(sendQueue());
  if (selectWaiting(getState()).some((item) => item.method === method)) throw new NoAnswer();
  const key = await enrol({
    slot: owner.replace('/', '.'),
    deviceId: await deviceId(),
    label: deviceLabel(),
  });
  if (selectOwner(getState()) === owner) dispatch(keyEnrolled({ method, key }));
};

/** The demo's key asks nothing of the person, so it is made ahead and is there when the signal is not. */
export const keepSimulatedKey = () => (dispatch, getState) =>
  inSharedTurn(async () => {
    const state = getState();
    const isMissing = selectOwner(state) && selectSigner(state) === simulatedSigner && !selectKey(state);
    // After a failure, the next poll tries again and the signature sheet offers to.
    if (isMissing) await dispatch(enrolKey()).catch(() => {});
  });

const fixForSigning = (place, withoutPosition) => async (dispatch) => {
  if (withoutPosition) return position.askPermission().then(() => NO_FIX);
  try {
    return await dispatch(locate(place));
  } catch (error) {
    // An office computer may never get a fix, and signing is not fenced.
    if (error.code === 'position_unavailable') return NO_FIX;
    throw error;
  }
};

/**
 * Signs one step and resolves to 'confirmed' or 'queued'. `seen` is the permit as the signer read it.
 * Everything that can be checked is checked before the biometric prompt.
 */
export const signStep =
  ({ permit, seen = permit, step, strokes, declared = {}, withoutPosition = false }) =>
  async (dispatch, getState) => {
    const rooted = await isRooted();
    enforce(
      deviceRefusal({ rooted }) ?? strokesRefusal(strokes) ?? declarationRefusal(permit, { step, declared }),
    );
    const { user, plant } = getState().session;
    const { method, sign } = selectSigner(getState());
    const key = selectKey(getState());
    const { lat, lng } = await dispatch(fixForSigning(permit.place, withoutPosition));

    const request = {
      id: newId(),
      epoch: seen.epoch,
      // Hashed here, so that the signature covers what this device showed and not what it was told.
      contentHash: await sha256(canonicalJson(contentToSign(seen, step).content)),
      step,
      statement: permit.statements[step],
      declared,
      userId: user.id,
      signedAt: toIso(serverNow()),
      strokes,
      lat,
      lng,
      deviceId: key.deviceId,
      biometricOk: true,
      rooted,
    };
    enforce(signatureRefusal({ permit: asExpected(permit), user, plant, now: serverNow(), request }));

    const hash = await sha256(canonicalJson(signedPart(request)));
    const proof = await sign(key, hash, `Sign ${permit.number}`).catch((error) => {
      if (error.code === 'key_lost') dispatch(keyDropped(method));
      throw error;
    });
    const person = permit.content.performers.find(({ id }) => id === declared.witnessFor);
    const body = { ...request, hash, ...proof };
    return dispatch(
      submit({ kind: 'signature', title: SIGNING_STEPS[step].record, method, permit, user, person, body }),
    );
  };
