// The log names routes and faults, and never a URL, header or body, which hold tokens and shops' data.
export const loggerOptions = ({ logLevel, logStream }) => ({
  level: logLevel,
  stream: logStream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    // A database error's other fields quote the row.
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  },
});
