export default function emergencyInWords({ emergencyInstructions, musterPoint }) {
  return musterPoint ? `${emergencyInstructions}\nMuster point: ${musterPoint}` : emergencyInstructions;
}
