import { inspect } from 'node:util';
import { id as idSchema } from '@dos/core/api/common';
import { parsePhotoUrl } from '@dos/core/photos';
import { Command, InvalidArgumentError } from 'commander';
import type { Context } from '../context';
import { OperatorError } from '../operator-error';
import {
  listOpenReports,
  resolveReports,
  type OpenReport,
} from '../services/safety/moderation/open-reports';
import { reinstateDog, removeReportedContent } from '../services/safety/moderation/remove-content';
import { reinstateAccount, suspendAccount } from '../services/safety/moderation/suspension';
import { withContext } from './with-context';

function parseId(typed: string): string {
  const id = idSchema.safeParse(typed.trim()).data;
  if (!id) throw new InvalidArgumentError('Copy it from `reports list`.');
  return id;
}

/** Escapes control characters, so that a user's text cannot drive the terminal. */
const quote = (text: string): string => inspect(text, { breakLength: Infinity });

function describe({ mediaStore }: Context, report: OpenReport): string {
  const { id, createdAt, targetType, targetId, reason, authorId, copy } = report;
  const copied = (copy ?? []).flatMap((item) => {
    const writer = item.authorId === authorId ? 'the author' : 'the reporter';
    const photoIds = item.photoUrls.flatMap((url) => parsePhotoUrl(url)?.id ?? []);
    return [
      ...(item.sentAt ? [`message from ${writer}, ${new Date(item.sentAt).toISOString()}`] : []),
      ...item.words.map((words) => `text    ${quote(words)}`),
      ...photoIds.map((photoId) => `photo   ${mediaStore.pathOf(photoId, 'full')}`),
    ];
  });
  return [
    `Report ${id}, about a ${targetType}, ${createdAt.toISOString()}`,
    `reason  ${quote(reason)}`,
    ...(targetType === 'dog' ? [`dog     ${targetId}`] : []),
    ...(authorId ? [`author  ${authorId}`] : []),
    ...(copied.length > 0 ? copied : ['The content was already gone.']),
  ].join('\n  ');
}

async function openReport({ db }: Context, id: string): Promise<OpenReport> {
  const [report] = await listOpenReports(db, id);
  if (!report) throw new OperatorError(`No open report has the id ${id}.`);
  return report;
}

export const reportsCommand = new Command('reports').description(
  'list reports, remove content and suspend accounts',
);

reportsCommand
  .command('list', { isDefault: true })
  .description('list open reports, oldest first')
  .action(() =>
    withContext(async (context) => {
      const open = await listOpenReports(context.db);
      console.log(
        open.map((report) => describe(context, report)).join('\n\n') || 'No open reports.',
      );
    }),
  );

function addAction(
  usage: [name: string, argument: string, description: string],
  done: string,
  act: (context: Context, id: string) => Promise<void>,
): void {
  const [name, argument, description] = usage;
  reportsCommand
    .command(name)
    .description(description)
    .argument(argument, 'as `reports list` prints it', parseId)
    .action(async (id: string) => {
      await withContext((context) => act(context, id));
      console.log(done);
    });
}

addAction(
  ['remove', '<report-id>', 'remove the reported content and close its reports'],
  'Removed.',
  async (context, id) => removeReportedContent(context, await openReport(context, id)),
);
addAction(
  ['dismiss', '<report-id>', 'keep the content and close its reports'],
  'Dismissed.',
  async (context, id) =>
    resolveReports(context.db, await openReport(context, id), context.clock.now()),
);
addAction(
  ['suspend', '<author-id>', 'hide an account and keep it from signing in'],
  'Suspended.',
  suspendAccount,
);
addAction(
  ['reinstate', '<author-or-dog-id>', 'undo a suspension, or let a removed dog be shown again'],
  'Reinstated.',
  async (context, id) => {
    if (!(await reinstateDog(context, id))) await reinstateAccount(context, id);
  },
);
