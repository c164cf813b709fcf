export { Client } from './client';
export { Unreachable } from './connectivity';
export { ClientProvider, defineStore, useAccount, useClient, useUser } from './context';
export { useNow, useRoom } from './live';
export { type Pages, putAnswer, usePages, useRead } from './reading';
export { every, POLL_INTERVAL } from './timing';
export { outlivesSession } from './unsent';
export { type Attempt, useAction } from './useAction';
export { useShown } from './useShown';
