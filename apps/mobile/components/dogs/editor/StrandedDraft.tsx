import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Page } from '@/components/layout/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeAnswer, hasWording } from '@/hooks/dogs/answer-wording';
import { confirmDiscard } from '@/hooks/forms/use-discard-guard';
import { answersIn, draftValues, type DogDraft } from '@/stores/dogs/draft';
import { discardDraft } from '@/stores/dogs/drafts';
import { toFields } from '@/stores/dogs/form-values';

interface Props {
  id: string;
  draft: DogDraft;
  onDiscarded: () => void;
}

/** What was typed for a dog that the user no longer cares for. It stays until they discard it. */
export function StrandedDraft({ id, draft, onDiscarded }: Props): ReactNode {
  const { t } = useTranslation();
  const fields = toFields(draftValues(undefined, draft));
  const answers = answersIn(draft)
    .filter(hasWording)
    .map((field) => describeAnswer(field, fields));

  async function askAndDiscard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    discardDraft(id);
    onDiscarded();
  }

  return (
    <Page>
      <HeaderOptions title={t('saving.unsaved.title')} />
      <Banner icon="lock-closed-outline" tone="amber" message={t('saving.unsaved.hint')} />
      {answers.map(({ label, value }) => (
        <Section key={label} title={label}>
          <Card>
            <Text selectable>{value || t('saving.conflict.nothing')}</Text>
          </Card>
        </Section>
      ))}
      <Button
        variant="plainDanger"
        label={t('dogs.editor.discard')}
        onPress={() => void askAndDiscard()}
      />
    </Page>
  );
}
