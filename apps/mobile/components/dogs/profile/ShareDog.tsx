import { isCaredFor, type Dog } from '@dos/core/api/dogs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { serverUrl } from '@/lib/api/server-url';
import { shareLink } from '@/lib/device/share-link';
import { showFailure } from '@/lib/toast';

interface Props {
  dog: Dog;
}

/** The header's Share button. The link is the profile's own, so it grants nothing. */
export function ShareDog({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = dog;
  const title = t('friends.share.title', { name });
  const link = serverUrl(`/app/dogs/${dog.id}`);
  const isHidden = isCaredFor(dog) && dog.isHidden;
  const share = (): void =>
    void shareLink(t('friends.share.message', { name }), link).catch(showFailure);

  return (
    <>
      <HeaderOptions>
        {!(isCaredFor(dog) && dog.hasDied) && (
          <IconButton
            icon="share-outline"
            label={title}
            colour="white"
            ground="scrim"
            onPress={() => setIsOpen(true)}
          />
        )}
      </HeaderOptions>
      <Sheet
        title={title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          !isHidden && (
            <Button icon="share-outline" label={t('friends.share.link')} onPress={share} />
          )
        }
      >
        {isHidden ? (
          <Notice
            icon="eye-off-outline"
            title={t('friends.share.hidden', { name })}
            message={t('friends.share.hiddenHint')}
          />
        ) : (
          <>
            <QrCode text={link} label={t('friends.share.code', { name })} />
            <Text variant="detail" colour="secondary" centred>
              {t('friends.share.hint', { name })}
            </Text>
          </>
        )}
      </Sheet>
    </>
  );
}
