import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';

import type { Transport } from '../../src/ports/transport';
import { isLocalHost } from '../../src/transfer/transferCode';
import { createTcpTransport } from './tcpTransport';

const CONNECT_TIMEOUT_MS = 15_000;

export function createPhoneTransport(): Transport {
  // By default NetInfo requests a Google URL to test whether the Internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    ...createTcpTransport({
      createServer: (onConnection) => TcpSocket.createServer(onConnection),
      // Android otherwise routes over mobile data when the Wi-Fi network has no Internet.
      createConnection: (address, onConnect) =>
        TcpSocket.createConnection(
          { ...address, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS },
          onConnect,
        ),
    }),
    async getLocalHost() {
      const state = await NetInfo.fetch(NetInfoStateType.wifi);
      const host = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
      return host && isLocalHost(host) ? host : null;
    },
  };
}
