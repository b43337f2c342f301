import { eventually } from './eventually';

/** The newest code that the local SMTP server has received for this address. */
export const codeMailedTo = (mailUrl: string, to: string) =>
  eventually(async () => {
    const [newest] = await (await fetch(`${mailUrl}/messages?${new URLSearchParams({ to })}`)).json();
    return /\b\d{6}\b/.exec(newest.text)![0];
  });
