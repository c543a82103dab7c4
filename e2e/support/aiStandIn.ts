import { expect } from '@playwright/test';

import type { Device } from './device';
import { API_URL } from './environment';

const STAND_IN_URL = `${API_URL}/dev/ai-stand-in`;

/** Turns the server's AI stand-in on for this device alone, replacing its earlier switches. */
export async function setAiStandIn(
  device: Device,
  switches: { enabled?: boolean; delayMs?: number; failureStatus?: 401 | 503 } = {},
) {
  const response = await device.page.request.put(STAND_IN_URL, { data: { enabled: true, ...switches } });
  await expect(response).toBeOK();
}

/** Returns the inputs that the model has received from this device, oldest first. */
export async function listModelInputs(device: Device) {
  return (await device.page.request.get(`${STAND_IN_URL}/inputs`)).json();
}
