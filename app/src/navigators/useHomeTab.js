import { hasRole } from '@work-permit/rules';
import { useState } from 'react';
import { useStore } from 'react-redux';

const homeOf = ({ user, inbox }) =>
  inbox.work.length > 0 && hasRole(user, 'performer') ? 'MyWork' : 'Board';

/** The tab that the app opened on. Someone with a permit to work under opens it to check in or out. */
export default function useHomeTab() {
  const store = useStore();
  return useState(() => homeOf(store.getState().session))[0];
}
