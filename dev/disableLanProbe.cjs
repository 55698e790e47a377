// Even with --localhost, `expo start` probes a public address to find the LAN route, unless it sees no interface.
require('node:os').networkInterfaces = () => ({});
