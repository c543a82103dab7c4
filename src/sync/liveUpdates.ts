import { computeRetryDelay } from '@/api/errors';
import type { Runtime } from '@/runtime';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Calls `requestSync` whenever the server reports a change. Returns the function that closes the connection. */
export function startLiveUpdates({ services, account }: Runtime, requestSync: () => Promise<void>): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openConnection(): void {
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/sync/live`);
    // The token is the first message, because a URL ends up in proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: account.getState().credentials?.accessToken }));
    socket.onmessage = () => {
      failureCount = 0;
      void requestSync();
    };
    socket.onclose = ({ code }) => {
      // A sync refreshes an expired token, and signs out of a deleted account.
      if (code === TOKEN_REFUSED_CLOSE_CODE) void requestSync();
      failureCount += 1;
      reconnectTimer = setTimeout(openConnection, computeRetryDelay(failureCount));
    };
  }
  openConnection();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
