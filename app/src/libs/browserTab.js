/** A phone runs one copy of the app. */
export default { id: 'app', onReturn: () => undefined };
