export const PREVIEW_PORT = 8081;
export const SOCKET_PROXY_PORT = 18840;
export const SAMPLE_BROKER_PORTS = { tcp: 18830, tls: 18831, ws: 18832, wss: 18833 };
