/** What `last_error()` holds after a function of the package has answered `None` or `False`. */
export class LastError extends Error {
  constructor(
    readonly code: number,
    message: string,
  ) {
    super(message);
  }
}

export const callFailed = () => new LastError(-1, 'Terminal: Call failed');
export const invalidParams = () => new LastError(-2, 'Terminal: Invalid params');
export const notFound = () => new LastError(-4, 'Terminal: Not found');
export const authorizationFailed = () => new LastError(-6, 'Terminal: Authorization failed');
export const noLink = () => new LastError(-10004, 'No IPC connection');
export const linkTimeout = () => new LastError(-10005, 'IPC timeout');
