import type { Person } from '@dos/core/api/common';
import { safetyApi, type ReportTarget } from '@dos/core/api/safety';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/api/use-api';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { dropMentionsOf } from '@/lib/api/cached-records';
import { confirm } from '@/lib/device/confirm/confirm';
import { showToast } from '@/lib/toast';

export interface SafetySubject {
  /** Who would be blocked. Without one, the menu only reports. */
  person?: Person;
  /** What would be reported. */
  target: { type: ReportTarget; id: string };
  /** Leaves a screen that shows the blocked person. */
  onBlocked?: () => void;
}

/** "Report" and "Block", for a `MenuSheet`. */
export function useSafetyMenu({ person, target, onBlocked }: SafetySubject): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = person?.displayName;
  const block = useApiMutation(safetyApi.block, {
    onSuccess: (_reply, { params }) => {
      onBlocked?.();
      dropMentionsOf(params.userId);
      showToast(t('safety.blocked', { name }));
    },
  });

  async function askAndBlock(userId: string): Promise<void> {
    const isSure = await confirm({
      title: t('safety.blockTitle', { name }),
      message: t('safety.blockHint'),
      confirmLabel: t('safety.blockConfirm'),
    });
    if (isSure) block.mutate({ params: { userId } });
  }

  const report: MenuItem = {
    label: t(`safety.report.${target.type}`),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { targetType: target.type, targetId: target.id }),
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
