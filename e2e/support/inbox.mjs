import { expect } from '@playwright/test';

import { inboxUrl } from './environment.mjs';

export async function listEmails(address, subjectPattern = /./) {
  const response = await fetch(`${inboxUrl}/api/email?to.address=${encodeURIComponent(address)}`);
  return (await response.json()).filter((email) => subjectPattern.test(email.subject));
}

/** Returns the newest email to `address` whose subject matches, once one has arrived over SMTP. */
export async function waitForEmail(address, subjectPattern) {
  await expect.poll(() => listEmails(address, subjectPattern)).not.toHaveLength(0);
  const emails = await listEmails(address, subjectPattern);
  return emails.sort((first, second) => Date.parse(second.time) - Date.parse(first.time))[0];
}

export function findLink(email) {
  return /http:\/\/\S+/.exec(email.text)[0];
}
