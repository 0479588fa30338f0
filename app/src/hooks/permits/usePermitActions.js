import { useNavigation, useRoute } from '@react-navigation/native';
import { gasTestRefusal, isLapsed } from '@work-permit/rules';
import { useState } from 'react';
import permits from '../../api/permits';
import actionOffers from '../../helpers/actionOffers';
import { toastSuccess } from '../../helpers/toast';
import useServerAction from '../server/useServerAction';
import useCurrentUser from '../session/useCurrentUser';
import usePlant from '../session/usePlant';
import useDialogs from '../ui/useDialogs';
import useStopWork from './useStopWork';

const RESUME = {
  title: 'Resume the work?',
  message: 'The crew is told that work may go on. Make sure that the reason for stopping is gone.',
  confirmLabel: 'Resume',
};

/** What this person may do on the Permit screen, and `perform(offer)` to do it. */
export default function usePermitActions({ permit, presence, now }) {
  const navigation = useNavigation();
  const { sign } = useRoute().params;
  const user = useCurrentUser();
  const plant = usePlant();
  const { confirm, askReason } = useDialogs();
  const stop = useStopWork(permit);
  const [testingGas, setTestingGas] = useState(false);
  const { id, number, version } = permit;

  // The open sheet is part of the route, so that the editor can lead straight into the issuer's signature.
  const openSheet = (step) => navigation.setParams({ sign: step });
  // An address alone opens no sheet. Once open it stays, so that no drawing is lost if the permit moves on.
  const [signingStep, setSigningStep] = useState(null);
  const allowedStep = sign === signingStep || permit.actions.includes(`sign_${sign}`) ? sign : null;
  if (allowedStep !== signingStep) setSigningStep(allowedStep);

  const openEditor = () => navigation.navigate('PermitEditor', { id });

  const submit = useServerAction(() => permits.submit(id), { onSuccess: () => openSheet('issue') });
  const take = useServerAction(() => permits.take(id), {
    success: `You are now the issuer of ${number}`,
    onSuccess: openEditor,
  });
  const resume = useServerAction(() => permits.resume(id), { success: 'Work resumed' });

  const withReason =
    (call, afterwards) =>
    async ({ label, danger, question }) => {
      const onSubmit = (reason) => call(id, reason, version);
      if (await askReason({ confirmLabel: label, danger, ...question, onSubmit })) afterwards();
    };

  const handlers = {
    edit: openEditor,
    take: () => take.run(),
    submit: () => submit.run(),
    resume: async () => (await confirm(RESUME)) && resume.run(),
    check_in: presence.checkIn,
    check_out: presence.checkOut,
    gas_test: () => setTestingGas(true),
    new_version: withReason(permits.newVersion, openEditor),
    suspend: ({ label, question }) => stop({ ...question, confirmLabel: label, done: 'Work suspended' }),
    reject: withReason(permits.reject, () => toastSuccess(`${number} is back with its issuer`)),
    decline: withReason(permits.decline, () => toastSuccess('Request declined')),
    cancel: withReason(permits.cancel, () => toastSuccess(`${number} is cancelled`)),
  };
  const busy = {
    take: take.busy,
    submit: submit.busy,
    resume: resume.busy,
    check_in: presence.busy === 'in',
    check_out: presence.busy === 'out',
  };

  const gasTestDue = !isLapsed(permit, now) && Boolean(gasTestRefusal({ permit, plant, at: now }));
  return {
    ...actionOffers(permit, user, { gasTestDue }),
    perform: (offer) => (offer.step ? openSheet(offer.step) : handlers[offer.action](offer)),
    isBusy: (offer) => busy[offer.action],
    signingStep,
    stopSigning: () => openSheet(undefined),
    testingGas,
    setTestingGas,
  };
}
