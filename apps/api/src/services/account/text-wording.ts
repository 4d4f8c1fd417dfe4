import { limits } from '@dos/core/limits';

// Each fits one text of 160 characters, with a public address of up to 45.

/** The last line lets a browser on that host fill the code in. */
export function codeText(code: string, publicUrl: string | undefined): string {
  const text = `${code} is your Dog Owner Social code. It lasts ${limits.codeLifetimeMinutes} minutes.`;
  return publicUrl ? `${text}\n\n@${new URL(publicUrl).hostname} #${code}` : text;
}

/** No names: nobody can send their own words to a stranger, and a wrong number learns nothing. */
export function inviteText(inviteId: string, linkOrigin: string | undefined): string {
  const invitation = 'Help look after a dog on Dog Owner Social.';
  return linkOrigin
    ? `${invitation} Sign in within ${limits.inviteDays} days: ${linkOrigin}/app/invites/${inviteId}`
    : `${invitation} Sign in to the app with this number within ${limits.inviteDays} days.`;
}
