import { limits } from '@dos/core/limits';
import { foldName } from '@dos/core/nearby/names';
import { textLength } from '@dos/core/text';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useInputStyles } from '@/components/forms/input-styles';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/ui/use-android-back';
import { useSettled } from '@/hooks/ui/use-settled';
import { setSoughtName } from '@/stores/nearby/search';
import { usePalette } from '@/theme/styles';
import { size, space } from '@/theme/tokens';

const TYPING_PAUSE_MS = 150;

interface Props {
  onClose: () => void;
}

/** Narrows the list, counts and map to a name for as long as it is mounted. */
export function NameSearch({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const [typed, setTyped] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const name = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const isTooLong = textLength(name) > limits.name;
  useAndroidBack(onClose, useIsFocused());

  useEffect(() => {
    if (!isTooLong) setSoughtName(foldName(name) ? name : '');
  }, [name, isTooLong]);
  useEffect(() => () => setSoughtName(''), []);

  return (
    <View style={styles.search}>
      <Inline>
        <TextInput
          autoFocus
          aria-label={t('nearby.name.label')}
          placeholder={t('nearby.name.placeholder')}
          placeholderTextColor={palette.secondary}
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          maxFontSizeMultiplier={2}
          style={[
            inputStyles.box,
            inputStyles.text,
            styles.input,
            isFocused && inputStyles.focused,
            isTooLong && inputStyles.invalid,
          ]}
        />
        <Button compact variant="plain" label={t('common.cancel')} onPress={onClose} />
      </Inline>
      {isTooLong && (
        <Text role="alert" variant="footnote" colour="red">
          {t('nearby.name.tooLong', { max: limits.name })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs },
  input: { flex: 1, minWidth: 0, minHeight: size.touch },
});
