import type { Person } from '@dos/core/api/common';
import { safetyApi, type ReportTarget } from '@dos/core/api/safety';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/api/use-api';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { useIfStillShown } from '@/hooks/ui/use-if-still-shown';
import { dropMentionsOf } from '@/lib/api/cached-records';
import { confirm } from '@/lib/device/confirm/confirm';
import { navigationRef } from '@/lib/navigation-ref';
import { showToast } from '@/lib/toast';

export interface SafetySubject {
  /** Who would be blocked. Without one, the menu only reports. */
  person?: Person;
  /** What would be reported. */
  target: { type: ReportTarget; id: string };
  /** Leaves a screen that shows the blocked person. */
  onBlocked?: () => void;
}

/** Not through the screen's own navigation, since a block may have closed that screen. */
export function openReport({ type, id }: SafetySubject['target']): void {
  navigationRef.navigate('Report', { targetType: type, targetId: id });
}

/** "Report" and "Block", for a `MenuSheet`. */
export function useSafetyMenu({ person, target, onBlocked }: SafetySubject): MenuItem[] {
  const { t } = useTranslation();
  const name = person?.displayName;
  const leaveScreen = useIfStillShown(() => onBlocked?.());
  const block = useApiMutation(safetyApi.block, {
    onSuccess: (_reply, { params }) => {
      leaveScreen();
      dropMentionsOf(params.userId);
      showToast(t('safety.blocked', { name }));
    },
  });

  async function askAndBlock(userId: string): Promise<void> {
    let isReportingToo = false;
    const isSure = await confirm({
      title: t('safety.blockTitle', { name }),
      message: t('safety.blockHint'),
      confirmLabel: t('safety.blockConfirm'),
      also: { label: t('safety.blockAndReport'), onChoose: () => (isReportingToo = true) },
    });
    if (!isSure) return;
    // A failure has had its toast.
    const isBlocked = await block.mutateAsync({ params: { userId } }).then(
      () => true,
      () => false,
    );
    if (isBlocked && isReportingToo) openReport(target);
  }

  const report: MenuItem = {
    label: t(`safety.report.${target.type}`),
    icon: 'flag-outline',
    onPress: () => openReport(target),
  };
  if (!person) return [report];
  return [
    report,
    {
      label: t('safety.block', { name }),
      icon: 'ban-outline',
      danger: true,
      onPress: () => void askAndBlock(person.id),
    },
  ];
}
