import {
  blockRefusal,
  eligibilityRefusal,
  gasTestRefusal,
  ownGasTests,
  shortfallsBarring,
} from '@work-permit/rules';
import { QUEUED } from '../constants/signing';

const done = (key, text) => ({ key, text, icon: 'checkmark', tone: 'success' });
const pending = (key, text) => ({ key, text, icon: 'hourglass', tone: 'warning' });
const barred = (key, text) => ({ key, text, icon: 'close', tone: 'danger' });

function approval({ permit, time }) {
  if (permit.state === 'draft') return pending('approval', 'A new version is being drafted');
  if (permit.state === 'pending_signatures') return pending('approval', 'Waiting for approval');
  return done('approval', `Permit approved at ${time.clock(permit.approvedAt)}`);
}

function eligibility({ permit, user }) {
  const refusal = eligibilityRefusal(shortfallsBarring(permit, user.id));
  return refusal
    ? barred('eligibility', refusal.message)
    : done('eligibility', 'You are cleared for this work');
}

function gas({ permit, plant, now, time }) {
  const refusal = gasTestRefusal({ permit, plant, at: now });
  if (refusal) return barred('gas', refusal.message);
  return (
    permit.demands.gasTestRequired &&
    done('gas', `Gas test passed at ${time.clock(ownGasTests(permit)[0].testedAt)}`)
  );
}

function otherWork({ permit }) {
  const refusal = blockRefusal({ permit });
  return refusal && barred('conflict', refusal.message);
}

function acceptance({ permit, user, time }) {
  const signature = permit.signatures.find(
    ({ step, forUserId }) => step === 'accept' && forUserId === user.id,
  );
  if (!signature) return pending('acceptance', 'Your acceptance is not signed yet');
  return signature.unconfirmed
    ? pending('acceptance', `Your acceptance: ${QUEUED.toLowerCase()}`)
    : done('acceptance', `You accepted at ${time.clock(signature.at)}`);
}

/** What must hold before this performer starts, each line with its icon and tone. */
export default function startChecklist(context) {
  return [approval, eligibility, gas, otherWork, acceptance].map((line) => line(context)).filter(Boolean);
}
