import {useContext, useState} from 'react';
import {useStore} from 'zustand';

import type {Client} from '../data/client';
import type {OpenAccount} from '../data/session/openAccount';
import type {Session} from '../data/session/SessionStore';
import type {Language} from '../domain/records/records';
import {ClientContext} from './ClientProvider';

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider above it');
  return client;
}

export function useSession(): Session {
  return useStore(useClient().session);
}

/** For signed-in screens. They keep their account until they unmount, also while signing out. */
export function useAccount(): OpenAccount {
  const [session] = useState(useClient().session.getState);
  if (session.status !== 'signedIn')
    throw new Error('useAccount needs a signed-in session');
  return session.account;
}

export function useLanguage(): Language {
  return useStore(useClient().language);
}
