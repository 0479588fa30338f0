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
