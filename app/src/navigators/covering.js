/** Navigator props for screens that lie under another. On a phone the native containers see to those. */
export default { stackOptions: {} };
