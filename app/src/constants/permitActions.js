/**
 * How each action on a permit is offered, in the order of the menu. One with a `step` opens the signature
 * sheet, and one with a `question` asks it first.
 */
export const ACTION_LOOK = {
  sign_issue: { label: 'Sign', icon: 'create', step: 'issue', description: 'As the issuer' },
  sign_area: { label: 'Sign', icon: 'create', step: 'area', description: 'As the area authority' },
  sign_safety: { label: 'Sign', icon: 'create', step: 'safety', description: 'As the safety officer' },
  sign_handback: {
    label: 'Sign handback',
    icon: 'create',
    step: 'handback',
    description: 'Take the location back, which closes the permit',
  },
  sign_accept: {
    label: 'Accept',
    icon: 'hand-right',
    step: 'accept',
    description: 'Sign that you have read the permit',
  },
  check_in: { label: 'Check in', icon: 'log-in', description: 'Start work at the location' },
  check_out: { label: 'Check out', icon: 'log-out', description: 'Record that you have left' },
  take: { label: 'Take', icon: 'hand-left', description: 'Become the issuer of this draft' },
  submit: { label: 'Submit', icon: 'send', description: 'Lock the draft and send it for signatures' },
  edit: { label: 'Edit', icon: 'pencil', description: 'Change the draft' },
  gas_test: { label: 'Record gas test', icon: 'speedometer', description: 'Oxygen, LEL, H2S and CO' },
  resume: { label: 'Resume', icon: 'play', description: 'Let the work go on' },
  suspend: {
    label: 'Suspend',
    icon: 'pause',
    danger: true,
    description: 'Stop the work',
    question: {
      title: 'Suspend the work?',
      message:
        'Everyone inside is told to leave. You can then resume the permit, close it, or make a new version to change its times or crew.',
    },
  },
  new_version: {
    label: 'New version',
    icon: 'copy',
    description: 'Change the permit, and have it signed again',
    question: {
      title: 'Make a new version?',
      message:
        'The permit becomes a draft with no signatures, and you become its issuer. This version stays readable.',
      confirmLabel: 'Make new version',
    },
  },
  sign_close: {
    label: 'Close permit',
    icon: 'flag',
    step: 'close',
    description: 'End the work, and ask for the handback',
  },
  reject: {
    label: 'Reject',
    icon: 'arrow-undo',
    danger: true,
    description: 'Send it back to the issuer, with your reason',
    question: {
      title: 'Reject this permit?',
      message: 'It goes back to its issuer as a new draft, and everyone must sign again.',
    },
  },
  decline: {
    label: 'Decline',
    icon: 'close-circle',
    danger: true,
    description: 'Turn the request down',
    question: { title: 'Decline this request?', message: 'The contractor is told your reason.' },
  },
  cancel: {
    label: 'Cancel permit',
    icon: 'close-circle',
    danger: true,
    description: 'End it without any work',
    question: {
      title: 'Cancel this permit?',
      message: 'It stays on record, and cannot be used again.',
      cancelLabel: 'Keep permit',
    },
  },
};

/** What a list says of a permit that waits for this person. */
export const AWAITED_TASKS = {
  take: 'Take or decline this request',
  submit: 'Finish and submit your draft',
  new_version: 'Give it new times, or end it',
  resume: 'It was stopped. Look into it',
  sign_issue: 'Sign as issuer',
  sign_area: 'Sign as area authority',
  sign_safety: 'Sign as safety officer',
  sign_accept: 'Read and accept',
  sign_handback: 'Sign the handback',
};

export const DRAFTER_ROLES = ['issuer', 'contractor_supervisor'];
