/** The days of a plan that aren't over, each with its permits. Started work runs on until it is handed back. */
export function daysOf({ from, midnight, to, permits }, now) {
  const day = (...bounds) => {
    const [start, end] = bounds.map(Date.parse);
    const isOn = ({ plannedStart, plannedEnd, startedAt }) =>
      Date.parse(startedAt ?? plannedStart) < end &&
      Math.max(Date.parse(plannedEnd), startedAt ? now : 0) > start;
    return { from: start, to: end, permits: permits.filter(isOn) };
  };
  return [day(from, midnight), day(midnight, to)].filter((each) => each.to > now);
}
