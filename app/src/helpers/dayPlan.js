/** Today and tomorrow, each with its permits. Started work runs on until it is handed back. */
export function daysOf({ from, midnight, to, permits }, now) {
  const day = (key, label, ...bounds) => {
    const [start, end] = bounds.map(Date.parse);
    const isOn = ({ plannedStart, plannedEnd, startedAt }) =>
      Date.parse(startedAt ?? plannedStart) < end &&
      Math.max(Date.parse(plannedEnd), startedAt ? now : 0) > start;
    return { key, label, from: start, to: end, permits: permits.filter(isOn) };
  };
  return [day('today', 'Today', from, midnight), day('tomorrow', 'Tomorrow', midnight, to)];
}
