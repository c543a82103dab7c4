import type { DeviceAuthentication } from '@/platform/deviceAuthentication';

export const previewDeviceAuthentication: DeviceAuthentication = {};
