import mostPressing from '../src/helpers/mostPressing';

const at = (time, push) => ({ createdAt: `2027-06-14T${time}:00.000Z`, ...push });

test('the banner shows the latest order or critical alert, in whatever order they arrived', () => {
  const endWarning = at('10:00', { urgent: true });
  const gasAlert = at('10:05', { severity: 'critical' });
  const orderToLeave = at('10:05', { urgent: true });
  const warning = at('10:10', { severity: 'warning' });

  expect(mostPressing([warning, endWarning, gasAlert, orderToLeave])).toBe(orderToLeave);
  expect(mostPressing([warning, endWarning, gasAlert])).toBe(gasAlert);
  expect(mostPressing([warning])).toBe(warning);
});

test('an order to get out outranks whatever came later, and that for one’s own place comes first', () => {
  const refusal = { urgent: true };
  const leave = at('10:02', { urgent: true, kind: 'leave', permitId: 'mine' });
  const ownMuster = at('10:00', { urgent: true, kind: 'muster', permitId: 'mine' });
  const otherMuster = at('10:01', { urgent: true, kind: 'muster' });

  expect(mostPressing([refusal, leave, otherMuster, ownMuster])).toBe(ownMuster);
  expect(mostPressing([refusal, at('10:09', { severity: 'critical' }), leave])).toBe(leave);
});
