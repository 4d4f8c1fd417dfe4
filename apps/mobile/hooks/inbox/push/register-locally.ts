import { inboxApi, type Device } from '@dos/core/api/inbox';
import { Platform } from 'react-native';
import { request } from '@/lib/api/client';
import { newClientId } from '@/lib/ids';

/** With no vendor to issue a token, the device makes its own. */
export function registerLocally(): Promise<void> {
  const platform = Platform.OS as Device['platform'];
  return request(inboxApi.registerDevice, {
    body: { platform, token: `local:${newClientId()}` },
  });
}
