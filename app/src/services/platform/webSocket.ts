import { BEARER_PROTOCOL, SOCKET_PATH } from "@shelfpark/contract";
import { Platform } from "react-native";

type PhoneWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

/** A phone's handshake takes a header. A browser's takes only subprotocols. */
export function openWebSocket(serverUrl: string, accessToken: string): WebSocket {
  const url = serverUrl.replace(/^http/, "ws") + SOCKET_PATH;
  if (Platform.OS === "web") return new WebSocket(url, [BEARER_PROTOCOL, accessToken]);
  const headers = { Authorization: `Bearer ${accessToken}` };
  return new (WebSocket as PhoneWebSocket)(url, undefined, { headers });
}
