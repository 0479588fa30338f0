/** This is the installed app, so there is no other to hand a scanned label over to. */
export default { scannedId: null };
