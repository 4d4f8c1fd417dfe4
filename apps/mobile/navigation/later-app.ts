// All that sign-in does not need. In a browser this is the second download.
import '@/lib/i18n/all-strings';
import { lendSessionToClient } from '@/stores/account/session-lifecycle';

export { ConfirmHost } from '@/components/ui/ConfirmHost';
export { Toasts } from '@/components/ui/Toasts';
export { enterAccount } from '@/hooks/account/enter-account';
export { resumeSession } from '@/stores/account/session-lifecycle';
export { AppUpkeep } from './AppUpkeep';
export { SignedInApp } from './SignedInApp';

lendSessionToClient();
