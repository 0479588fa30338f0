/** This is the installed app, so there is no other to hand over to. */
export default { isOffered: false };
