export const plural = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const formatDistance = (metres) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(metres < 10_000 ? 1 : 0)} km`;

export function initials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}
