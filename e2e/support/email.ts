import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

export function createEmailAddress() {
  return `maya.${randomUUID().slice(0, 8)}@example.com`;
}

async function listEmails(address: string): Promise<{ text: string }[]> {
  return (await fetch(`${API_URL}/dev/emails?to=${encodeURIComponent(address)}`)).json();
}

/** Runs `requestCode` and returns the code in the email that the development SMTP server then receives. */
export async function receiveSignInCode(address: string, requestCode: () => Promise<unknown>) {
  const initialCount = (await listEmails(address)).length;
  await requestCode();
  await expect.poll(() => listEmails(address), { intervals: [50, 100] }).toHaveLength(initialCount + 1);
  return /\b\d{6}\b/.exec((await listEmails(address))[initialCount].text)![0];
}
