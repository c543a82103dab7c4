export interface DeviceAuthentication {}

export const expoDeviceAuthentication: DeviceAuthentication = {};
